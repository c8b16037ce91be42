import { Image } from 'expo-image';
import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';

import { mediaStrings } from '@/i18n/adEditor';
import { formatDuration } from '@/i18n/format';
import { Icon, type IconName, Text, Touchable } from '@/ui';

import { isInProgress, isReady, type MediaItem } from '../media/mediaItems';

/** The tile has a fixed size, so its captions grow less than other text. */
const MAX_CAPTION_SCALE = 1.3;

function TileLabel({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-scrim px-2 py-0.5">
      <Icon name={icon} size={12} color="white" />
      <Text variant="captionStrong" color="white" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
        {label}
      </Text>
    </View>
  );
}

function StatusOverlay({ item }: { item: MediaItem }) {
  const { status, progress } = item;
  const percentage = isInProgress(item) && progress > 0 && mediaStrings.percentage(progress);
  return (
    <View className="absolute inset-0 items-center justify-center gap-1.5 bg-scrim px-3">
      {status === 'failed' && (
        <View className="size-8 items-center justify-center rounded-full bg-danger">
          <Icon name="alert" color="onDanger" />
        </View>
      )}
      <Text
        variant="captionStrong"
        color="white"
        align="center"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {compact([mediaStrings.statuses[status], percentage]).join(' ')}
      </Text>
      {isInProgress(item) && (
        <View className="h-1.5 w-full overflow-hidden rounded-full">
          <View className="absolute inset-0 bg-white opacity-30" />
          <View className="h-full rounded-full bg-white" style={{ width: `${progress * 100}%` }} />
        </View>
      )}
    </View>
  );
}

interface MediaTileProps {
  item: MediaItem;
  index: number;
  onPress: () => void;
}

export function MediaTile({ item, index, onPress }: MediaTileProps) {
  const isCover = index === 0;
  const label = compact([
    mediaStrings.itemName(item.kind, index + 1),
    isCover && mediaStrings.cover,
    mediaStrings.statuses[item.status],
  ]).join('، ');

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="aspect-square overflow-hidden rounded-lg bg-inset"
    >
      <Image
        source={item.previewUri}
        contentFit="cover"
        accessibilityLabel=""
        aria-hidden
        style={StyleSheet.absoluteFill}
      />
      {isReady(item) ? (
        <View className="absolute inset-1.5 items-start justify-between">
          <View className="w-full flex-row">
            {item.durationSec !== null && (
              <TileLabel icon="play" label={formatDuration(item.durationSec)} />
            )}
          </View>
          {isCover && <TileLabel icon="star" label={mediaStrings.cover} />}
        </View>
      ) : (
        <StatusOverlay item={item} />
      )}
      {isReady(item) && item.kind === 'photo' && (
        <View className="absolute end-1.5 top-1.5 size-6 items-center justify-center rounded-full bg-scrim">
          <Icon name="ellipsis-horizontal" size={14} color="white" />
        </View>
      )}
    </Touchable>
  );
}
