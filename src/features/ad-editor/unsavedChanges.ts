import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { Ad } from '@/features/ads';

import { type AdFormValues, toAdFields, toFormValues } from './adForm';
import { isReady, type MediaItem } from './media/mediaItems';

/** Whether leaving would lose something. The server already has added and removed items. */
export function hasUnsavedChanges(ad: Ad, values: AdFormValues, mediaItems: MediaItem[]): boolean {
  const itemsInSavedOrder = sortBy(mediaItems, ({ mediaId }) => {
    const savedIndex = ad.media.findIndex(({ id }) => id === mediaId);
    return savedIndex === -1 ? Infinity : savedIndex;
  });
  return (
    !isEqual(toAdFields(values), toAdFields(toFormValues(ad))) ||
    !isEqual(mediaItems, itemsInSavedOrder) ||
    !mediaItems.every(isReady)
  );
}
