import compact from 'lodash/compact';

import { mediaStrings } from '@/i18n/adEditor';
import { type MenuAction, MenuSheet, type SheetProps, useToast } from '@/ui';

import type { MediaItem } from '../media/mediaItems';
import type { MediaList } from '../media/MediaList';

interface MediaMenuProps extends Omit<SheetProps, 'title'> {
  list: MediaList;
  items: MediaItem[];
  itemKey: string;
}

export function MediaMenu({ list, items, itemKey, ...sheet }: MediaMenuProps) {
  const toast = useToast();
  const index = items.findIndex(({ key }) => key === itemKey);
  const item = items[index];
  if (!item) return null;

  const actions = compact<MenuAction>([
    item.failure?.canRetry && {
      label: mediaStrings.retryUpload,
      icon: 'refresh',
      onPress: () => list.startUpload(item),
    },
    index > 0 && {
      label: mediaStrings.makeCover,
      icon: 'star-outline',
      onPress: () => list.moveItem(item, 0),
    },
    index > 0 && {
      label: mediaStrings.moveEarlier,
      icon: 'arrow-forward',
      onPress: () => list.moveItem(item, index - 1),
    },
    index < items.length - 1 && {
      label: mediaStrings.moveLater,
      icon: 'arrow-back',
      onPress: () => list.moveItem(item, index + 1),
    },
    {
      label: mediaStrings.remove,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => list.removeItem(item.key).catch(toast.showError),
    },
  ]);
  return (
    <MenuSheet {...sheet} title={mediaStrings.itemName(item.kind, index + 1)} actions={actions} />
  );
}
