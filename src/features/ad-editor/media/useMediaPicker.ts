import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { mediaStrings } from '@/i18n/adEditor';
import { playErrorHaptic } from '@/lib/haptics';
import type { MediaSource } from '@/services/MediaServices';
import { useServices } from '@/services/ServicesContext';

import { countFreeSlots, type MediaItem } from './mediaItems';
import type { MediaList } from './MediaList';

/** How many more items `source` can add. */
export function countPickableItems(items: MediaItem[], source: MediaSource): number {
  const photoCount = source === 'videoCamera' ? 0 : countFreeSlots(items, 'photo');
  const videoCount = source === 'photoCamera' ? 0 : countFreeSlots(items, 'video');
  return photoCount + videoCount;
}

/** Adds what the user picks to `list`, and reports what was denied or refused. */
export function useMediaPicker(list: MediaList) {
  const { media } = useServices();
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);

  const { mutate, data, isError, isPending } = useMutation({
    async mutationFn(source: MediaSource): Promise<string[]> {
      const isGranted = await media.requestPermission(source);
      setDeniedSource(isGranted ? null : source);
      if (!isGranted) return [];
      const selection = await media.pickMedia(source, countPickableItems(list.getItems(), source));
      return list.addSelection(selection);
    },
    onSuccess(refusals) {
      if (refusals.length > 0) playErrorHaptic();
    },
  });

  return {
    pickMedia: mutate,
    /** The picker stays open, or copies the files, until this is false. */
    isPicking: isPending,
    deniedSource,
    refusals: isError ? [mediaStrings.pickFailed] : (data ?? []),
  };
}
