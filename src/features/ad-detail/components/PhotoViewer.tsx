import { useRef, useState } from 'react';
import { I18nManager, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { type Media, MediaImage } from '@/features/ads';
import { galleryStrings } from '@/i18n/adDetail';
import { commonStrings } from '@/i18n/common';
import { goBack } from '@/lib/navigation';
import { GUTTER } from '@/theme';
import { IconButton, Text, Touchable, useBottomInset } from '@/ui';

const MAX_ZOOM_SCALE = 4;

interface ThumbnailStripProps {
  photos: Media[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

/** The thumbnails wrap, so that the active one is always in view. */
function ThumbnailStrip({ photos, activeIndex, onSelect }: ThumbnailStripProps) {
  return (
    <View className="flex-row flex-wrap justify-center gap-2 px-4 pt-3">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={galleryStrings.showPhoto(index + 1)}
          onPress={() => onSelect(index)}
          className={`size-[50px] overflow-hidden rounded-md border-2 ${index === activeIndex ? 'border-white opacity-100' : 'border-transparent opacity-50'}`}
        >
          <MediaImage media={photo} />
        </Touchable>
      ))}
    </View>
  );
}

export function PhotoViewer({ photos, initialIndex }: { photos: Media[]; initialIndex: number }) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const { width, height } = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState({ width, height });
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };

  function renderPhoto(photo: Media) {
    // Panning stops at the edges of this view, so it has the photo's own aspect ratio.
    const size = fitContainer((photo.width ?? 1) / (photo.height ?? 1), viewportSize);
    return (
      <View testID="gallery-photo" style={size}>
        <MediaImage media={photo} isFullSize contentFit="contain" />
      </View>
    );
  }

  return (
    <View className="flex-1 bg-black" style={padding}>
      <View className="min-h-14 flex-row items-center px-2.5">
        <IconButton icon="close" color="white" label={commonStrings.close} onPress={goBack} />
        <Text
          variant="label"
          color="white"
          align="center"
          aria-live="polite"
          className="me-11 flex-1"
        >
          {galleryStrings.position(activeIndex + 1, photos.length)}
        </Text>
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          onIndexChange={setActiveIndex}
          rtl={I18nManager.isRTL}
          gap={GUTTER}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
        />
      </View>
      {photos.length > 1 && (
        <ThumbnailStrip
          photos={photos}
          activeIndex={activeIndex}
          onSelect={(index) => galleryRef.current?.setIndex(index)}
        />
      )}
    </View>
  );
}
