import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { durations } from '@/theme';
import { Icon } from '@/ui';

import type { Ad, Media } from '../types';

interface MediaImageProps extends Pick<ImageProps, 'contentFit'> {
  media: Media;
  /** Loads a photo at full size, and shows the card's cached image until it arrives. */
  isFullSize?: boolean;
}

/** A photo or a video's poster. It fills its parent. */
export function MediaImage({ media, isFullSize = false, contentFit = 'cover' }: MediaImageProps) {
  const { id, kind, url, thumbnailUrl, blurhash } = media;
  const isFullPhoto = isFullSize && kind === 'photo';
  const blurredPlaceholder = blurhash ? { blurhash } : null;
  return (
    <Image
      source={isFullPhoto ? url : thumbnailUrl}
      placeholder={isFullPhoto ? thumbnailUrl : blurredPlaceholder}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={id}
      transition={durations.short}
      accessibilityLabel=""
      aria-hidden
      style={StyleSheet.absoluteFill}
    />
  );
}

interface AdCoverProps {
  ad: Pick<Ad, 'category' | 'media'>;
  /** Gives the size and the radius. */
  className: string;
}

/** The ad's first media item, or its category's icon when it has none. */
export function AdCover({ ad, className }: AdCoverProps) {
  const [cover] = ad.media;
  const categoryIcon = ad.category === 'car' ? 'car-sport-outline' : 'home-outline';
  return (
    <View className={`items-center justify-center overflow-hidden bg-inset ${className}`}>
      {cover ? <MediaImage media={cover} /> : <Icon name={categoryIcon} size={30} color="muted" />}
      {cover?.kind === 'video' && (
        <View className="size-11 items-center justify-center rounded-full bg-scrim">
          <Icon name="play" color="white" />
        </View>
      )}
    </View>
  );
}
