import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, Pressable, useWindowDimensions, View, type ViewToken } from 'react-native';

import { type Ad, AdCover, getAdPath, type Media, MediaImage } from '@/features/ads';
import { galleryStrings } from '@/i18n/adDetail';
import { Badge } from '@/ui';

import { HERO_CONTROLS_OFFSET, useHeroHeight } from '../heroLayout';
import { VideoSlide } from './VideoSlide';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

function PageIndicator({ media, activeIndex }: { media: Media[]; activeIndex: number }) {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-4 flex-row items-center justify-center"
      style={{ bottom: HERO_CONTROLS_OFFSET }}
    >
      <View className="my-1.5 flex-row gap-1 rounded-full bg-scrim p-[5px]">
        {media.map(({ id }, index) => (
          <View
            key={id}
            className={`h-[5px] rounded-full bg-white ${index === activeIndex ? 'w-4 opacity-100' : 'w-[5px] opacity-50'}`}
          />
        ))}
      </View>
      <Badge
        tone="onPhoto"
        label={galleryStrings.position(activeIndex + 1, media.length)}
        className="absolute end-0"
      />
    </View>
  );
}

interface MediaHeroProps {
  ad: Ad;
  /** False when the hero has scrolled away or another screen covers it. */
  isVisible: boolean;
}

export function MediaHero({ ad, isVisible }: MediaHeroProps) {
  const height = useHeroHeight();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [activeIndex, setActiveIndex] = useState(0);

  // Viewability gives the same index in both layout directions, unlike the scroll offset.
  const updateActiveIndex = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const index = viewableItems[0]?.index;
    if (typeof index === 'number') setActiveIndex(index);
  }, []);

  function renderSlide(media: Media, index: number) {
    if (media.kind === 'video') {
      return <VideoSlide media={media} isVisible={isVisible && index === activeIndex} />;
    }
    return (
      <Pressable
        role="button"
        aria-label={galleryStrings.openPhoto(index + 1)}
        onPress={() => router.push(`${getAdPath(ad.id)}/gallery?mediaId=${media.id}`)}
        className="flex-1"
      >
        <MediaImage media={media} isFullSize />
      </Pressable>
    );
  }

  return (
    <View
      className="bg-inset"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {ad.media.length === 0 ? (
        <AdCover ad={ad} className="flex-1" />
      ) : (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={ad.media}
          keyExtractor={(media) => media.id}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>{renderSlide(item, index)}</View>
          )}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={updateActiveIndex}
        />
      )}
      {ad.media.length > 1 && <PageIndicator media={ad.media} activeIndex={activeIndex} />}
    </View>
  );
}
