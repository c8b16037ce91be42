import { View } from 'react-native';

import { mediaStrings } from '@/i18n/adEditor';
import type { MediaSource } from '@/services/MediaServices';
import { Icon, type IconName, Text, Touchable } from '@/ui';

import type { MediaItem } from '../media/mediaItems';
import { countPickableItems } from '../media/useMediaPicker';

const SOURCES: { source: MediaSource; icon: IconName }[] = [
  { source: 'library', icon: 'images-outline' },
  { source: 'photoCamera', icon: 'camera-outline' },
  { source: 'videoCamera', icon: 'videocam-outline' },
];

interface MediaSourceButtonsProps {
  items: MediaItem[];
  isDisabled: boolean;
  onPick: (source: MediaSource) => void;
}

/** A button for each source that can still add something. */
export function MediaSourceButtons({ items, isDisabled, onPick }: MediaSourceButtonsProps) {
  const sources = SOURCES.filter(({ source }) => countPickableItems(items, source) > 0);
  if (sources.length === 0) return null;

  const heightClass = items.length === 0 ? 'min-h-24' : 'min-h-16';
  return (
    <View className={`flex-row gap-2 ${isDisabled ? 'opacity-45' : 'opacity-100'}`}>
      {sources.map(({ source, icon }) => (
        <Touchable
          key={source}
          aria-label={mediaStrings.sources[source]}
          disabled={isDisabled}
          onPress={() => onPick(source)}
          className={`flex-1 items-center justify-center gap-1 rounded-lg border border-dashed border-accent bg-accent-tint px-1 py-2 ${heightClass}`}
        >
          <Icon name={icon} size={items.length === 0 ? 28 : 22} color="accent" />
          <Text variant="captionStrong" color="accent" align="center">
            {mediaStrings.sources[source]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
