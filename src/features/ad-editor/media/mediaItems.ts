import { randomUUID } from 'expo-crypto';

import { limits, type Schemas } from '@/api';
import { mediaStrings } from '@/i18n/adEditor';
import type { PickedMedia } from '@/services/MediaServices';

type MediaKind = PickedMedia['kind'];

/** A photo or video in the editor. It is plain data, because it is stored with the draft. */
export interface MediaItem extends PickedMedia {
  key: string;
  status: 'preparing' | 'uploading' | 'ready' | 'failed';
  /** The completed fraction of the current status. */
  progress: number;
  /** Set once the server has reserved a slot. */
  mediaId: string | null;
  previewUri: string | null;
  failure: { message: string; canRetry: boolean } | null;
}

const MAX_COUNTS = { photo: limits.maxPhotosPerAd, video: limits.maxVideosPerAd };
const MAX_DURATION_SEC = limits.maxVideoDurationSec + limits.videoDurationToleranceSec;

export function isReady(item: MediaItem): boolean {
  return item.status === 'ready';
}

export function isFailed(item: MediaItem): boolean {
  return item.status === 'failed';
}

export function isInProgress(item: MediaItem): boolean {
  return item.status === 'preparing' || item.status === 'uploading';
}

export function countFreeSlots(items: PickedMedia[], kind: MediaKind): number {
  return MAX_COUNTS[kind] - items.filter((item) => item.kind === kind).length;
}

export function createPickedItem(picked: PickedMedia): MediaItem {
  return {
    ...picked,
    key: randomUUID(),
    status: 'preparing',
    progress: 0,
    mediaId: null,
    previewUri: picked.kind === 'photo' ? picked.uri : null,
    failure: null,
  };
}

export function createReadyItem(media: Schemas['Media']): MediaItem {
  return {
    key: media.id,
    kind: media.kind,
    uri: media.url ?? '',
    durationSec: media.durationSec,
    status: 'ready',
    progress: 1,
    mediaId: media.id,
    previewUri: media.thumbnailUrl,
    failure: null,
  };
}

function getRefusal(picked: PickedMedia, items: PickedMedia[]): string | null {
  if (picked.durationSec !== null && picked.durationSec > MAX_DURATION_SEC) {
    return mediaStrings.videoTooLong(picked.durationSec);
  }
  if (countFreeSlots(items, picked.kind) > 0) return null;
  return picked.kind === 'video'
    ? mediaStrings.tooManyVideos
    : mediaStrings.tooManyPhotos(limits.maxPhotosPerAd);
}

/** Splits a selection into what fits beside `items`, and one message per cause of refusal. */
export function checkSelection(selection: PickedMedia[], items: PickedMedia[]) {
  const accepted: PickedMedia[] = [];
  const refusals = new Set<string>();
  for (const picked of selection) {
    const refusal = getRefusal(picked, [...items, ...accepted]);
    if (refusal === null) accepted.push(picked);
    else refusals.add(refusal);
  }
  return { accepted, refusals: [...refusals] };
}

/** The server decides which items are ready. The stored list gives the order and the rest. */
export function mergeWithServerMedia(
  storedItems: MediaItem[],
  serverMedia: Schemas['Media'][],
): MediaItem[] {
  const readyItems = serverMedia.map(createReadyItem);
  const knownItems = storedItems.flatMap((item) => {
    const readyItem = readyItems.find(({ mediaId }) => mediaId === item.mediaId);
    return readyItem ?? (isReady(item) ? [] : item);
  });
  return [...new Set([...knownItems, ...readyItems])];
}
