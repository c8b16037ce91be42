import type { KeyValueStore } from '@/services/KeyValueStore';

import type { AdFormValues } from './adForm';
import type { MediaItem } from './media/mediaItems';

export interface StoredDraft {
  /** Makes every attempt to create the ad return the same one. */
  idempotencyKey: string;
  /** Null until the first upload creates the ad on the server. */
  adId: string | null;
  values: AdFormValues;
  mediaItems: MediaItem[];
}

/** The entry that the "new ad" screen uses. Every other entry is named by its ad's id. */
export const NEW_AD_ENTRY = 'new';

/** Increase when StoredDraft changes shape. */
const DRAFT_VERSION = 1;

function getStorageKey(entryName: string): string {
  return `ad-draft:v${DRAFT_VERSION}:${entryName}`;
}

export function readDraft(store: KeyValueStore, entryName: string): StoredDraft | null {
  return JSON.parse(store.getItem(getStorageKey(entryName)) ?? 'null');
}

export function writeDraft(store: KeyValueStore, entryName: string, draft: StoredDraft): void {
  store.setItem(getStorageKey(entryName), JSON.stringify(draft));
}

export function removeDraft(store: KeyValueStore, entryName: string): void {
  store.removeItem(getStorageKey(entryName));
}

/** If the "new ad" entry belongs to `adId`, moves it to that ad's entry. */
export function releaseNewAdEntry(store: KeyValueStore, adId: string): void {
  const draft = readDraft(store, NEW_AD_ENTRY);
  if (draft?.adId !== adId) return;
  writeDraft(store, adId, draft);
  removeDraft(store, NEW_AD_ENTRY);
}
