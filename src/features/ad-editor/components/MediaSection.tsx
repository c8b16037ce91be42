import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { View } from 'react-native';

import { limits } from '@/api';
import { mediaStrings } from '@/i18n/adEditor';
import { commonStrings } from '@/i18n/common';
import { useServices } from '@/services/ServicesContext';
import { Card, Notice, Text } from '@/ui';

import { isFailed, type MediaItem } from '../media/mediaItems';
import type { MediaList } from '../media/MediaList';
import { useMediaPicker } from '../media/useMediaPicker';
import { MediaMenu } from './MediaMenu';
import { MediaSourceButtons } from './MediaSourceButtons';
import { MediaTile } from './MediaTile';

interface MediaSectionProps {
  list: MediaList;
  items: MediaItem[];
  isPublished: boolean;
}

/** One notice per cause, with a retry of all the items that it stopped. */
function FailureNotices({ list, items }: Omit<MediaSectionProps, 'isPublished'>) {
  const failedItems = items.filter(isFailed);
  const itemsByMessage = groupBy(failedItems, (item) => item.failure?.message);
  return Object.entries(itemsByMessage).map(([message, affectedItems]) => {
    const retryAction = {
      label: mediaStrings.retryUpload,
      onPress: () => affectedItems.forEach((item) => list.startUpload(item)),
    };
    return (
      <Notice
        key={message}
        tone="danger"
        icon="alert-circle"
        message={message}
        action={affectedItems[0]?.failure?.canRetry ? retryAction : undefined}
      />
    );
  });
}

function PermissionNotice({ isLibrary }: { isLibrary: boolean }) {
  const { linkOpener } = useServices();
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={isLibrary ? mediaStrings.libraryDeniedTitle : mediaStrings.cameraDeniedTitle}
      message={mediaStrings.deniedMessage}
      action={{ label: commonStrings.openSettings, onPress: () => linkOpener.openSystemSettings() }}
    />
  );
}

function getHint(items: MediaItem[], isPublished: boolean): string {
  if (items.length === 0) return mediaStrings.emptyHint(limits.maxPhotosPerAd);
  return isPublished
    ? `${mediaStrings.arrangeHint} ${mediaStrings.publishedHint}`
    : mediaStrings.arrangeHint;
}

export function MediaSection({ list, items, isPublished }: MediaSectionProps) {
  const { pickMedia, isPicking, deniedSource, refusals } = useMediaPicker(list);
  const [menu, setMenu] = useState({ itemKey: '', isOpen: false });
  const photoCount = items.filter((item) => item.kind === 'photo').length;

  return (
    <Card className="gap-3 px-4 pb-4 pt-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="heading">
            {mediaStrings.title}
          </Text>
          {photoCount > 0 && (
            <Text variant="caption" color="muted">
              {mediaStrings.photoCount(photoCount, limits.maxPhotosPerAd)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted">
          {getHint(items, isPublished)}
        </Text>
      </View>
      {items.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {items.map((item, index) => (
            <View key={item.key} className="w-1/3 p-1">
              <MediaTile
                item={item}
                index={index}
                onPress={() => setMenu({ itemKey: item.key, isOpen: true })}
              />
            </View>
          ))}
        </View>
      )}
      <FailureNotices list={list} items={items} />
      <MediaSourceButtons items={items} isDisabled={isPicking} onPick={pickMedia} />
      {refusals.map((message) => (
        <Notice key={message} tone="warning" icon="alert-circle" message={message} />
      ))}
      {deniedSource && <PermissionNotice isLibrary={deniedSource === 'library'} />}
      <MediaMenu
        {...menu}
        list={list}
        items={items}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </Card>
  );
}
