import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { type Ad, AdCover, getAdPath, type Media, MediaImage } from '@/features/ads';
import { galleryStrings } from '@/i18n/adDetail';
import { useServices } from '@/services/ServicesContext';
import { Badge } from '@/ui';

import { HERO_CONTROLS_OFFSET, useHeroHeight } from '../heroLayout';
import { VideoSlide } from './VideoSlide';

/** On each side of the active slide. */
const PRELOADED_SLIDE_COUNT = 1;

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
  const { Pager } = useServices();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // A refetch may return fewer items than the cached ad had.
  const activeIndex = Math.min(selectedIndex, ad.media.length - 1);

  function renderSlide(media: Media, index: number) {
    if (media.kind === 'video') {
      return <VideoSlide media={media} isVisible={isVisible && index === activeIndex} />;
    }
    return (
      <Pressable
        role="button"
        aria-label={galleryStrings.openPhoto(index + 1)}
        onPress={() => router.navigate(`${getAdPath(ad.id)}/gallery?mediaId=${media.id}`)}
        className="flex-1"
      >
        {Math.abs(index - activeIndex) <= PRELOADED_SLIDE_COUNT && (
          <MediaImage media={media} isFullSize />
        )}
      </Pressable>
    );
  }

  return (
    <View className="bg-inset" style={{ height }}>
      {ad.media.length === 0 ? (
        <AdCover ad={ad} className="flex-1" />
      ) : (
        <Pager pageIndex={activeIndex} onPageChange={setSelectedIndex}>
          {ad.media.map((media, index) => (
            <View key={media.id} className="flex-1">
              {renderSlide(media, index)}
            </View>
          ))}
        </Pager>
      )}
      {ad.media.length > 1 && <PageIndicator media={ad.media} activeIndex={activeIndex} />}
    </View>
  );
}
