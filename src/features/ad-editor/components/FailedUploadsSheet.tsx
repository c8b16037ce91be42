import { useState } from 'react';

import { failedUploadsStrings, mediaStrings } from '@/i18n/adEditor';
import { Button, Sheet, type SheetProps, Text } from '@/ui';

import { isFailed, isReady, type MediaItem } from '../media/mediaItems';
import type { MediaList } from '../media/MediaList';

interface FailedUploadsSheetProps extends Omit<SheetProps, 'title'> {
  list: MediaList;
  items: MediaItem[];
  /** Submits the ad without the failed items. */
  onSkip: () => void;
}

/** Asks before submitting discards the items whose upload failed. */
export function FailedUploadsSheet({ list, items, onSkip, ...sheet }: FailedUploadsSheetProps) {
  // The content stays during the closing animation, when the items have already changed.
  const [shownItems, setShownItems] = useState(items);
  if (sheet.isOpen && items !== shownItems) setShownItems(items);

  const failedItems = shownItems.filter(isFailed);
  const retryableItems = failedItems.filter((item) => item.failure?.canRetry);
  const itemNames = shownItems.flatMap((item, index) =>
    isFailed(item) ? mediaStrings.itemName(item.kind, index + 1) : [],
  );

  function retryUploads() {
    sheet.onClose();
    retryableItems.forEach((item) => list.startUpload(item));
  }

  return (
    <Sheet {...sheet} title={failedUploadsStrings.title}>
      <Text color="secondary" className="mb-2">
        {failedUploadsStrings.message(itemNames)}
      </Text>
      {retryableItems.length > 0 ? (
        <Button label={mediaStrings.retryUpload} icon="refresh" onPress={retryUploads} />
      ) : (
        <Button label={failedUploadsStrings.review} onPress={sheet.onClose} />
      )}
      {shownItems.some(isReady) && (
        <Button label={failedUploadsStrings.skip} variant="secondary" onPress={onSkip} />
      )}
    </Sheet>
  );
}
