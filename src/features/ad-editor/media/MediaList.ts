import type { PickedMedia } from '@/services/MediaServices';

import {
  checkSelection,
  createPickedItem,
  createReadyItem,
  isInProgress,
  isReady,
  type MediaItem,
} from './mediaItems';
import type { MediaUploader } from './MediaUploader';
import { toUploadFailure } from './uploadFailure';

interface RunningUpload {
  controller: AbortController;
  completion: Promise<void>;
}

/** An ad's photos and video in order, with their uploads. It is a useSyncExternalStore store. */
export class MediaList {
  private readonly listeners = new Set<() => void>();
  private readonly uploadsByKey = new Map<string, RunningUpload>();

  constructor(
    private items: MediaItem[],
    private readonly uploader: MediaUploader,
  ) {}

  getItems = (): MediaItem[] => this.items;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts an upload for each item that fits. Returns the messages for those that do not. */
  addSelection(selection: PickedMedia[]): string[] {
    const { accepted, refusals } = checkSelection(selection, this.items);
    const newItems = accepted.map(createPickedItem);
    this.setItems([...this.items, ...newItems]);
    newItems.forEach((item) => this.startUpload(item));
    return refusals;
  }

  startUpload(item: MediaItem): void {
    if (this.uploadsByKey.has(item.key)) return;
    const controller = new AbortController();
    const completion = this.runUpload(item, controller.signal).finally(() =>
      this.uploadsByKey.delete(item.key),
    );
    this.uploadsByKey.set(item.key, { controller, completion });
  }

  /** Restarts the uploads that were running when the editor was closed or the app was killed. */
  resumeUploads(): void {
    this.items.filter(isInProgress).forEach((item) => this.startUpload(item));
  }

  abortUploads(): void {
    this.uploadsByKey.forEach(({ controller }) => controller.abort());
  }

  /** Resolves when no upload is running, including those that start in the meantime. */
  async waitForUploads(): Promise<void> {
    while (this.uploadsByKey.size > 0) {
      await Promise.all([...this.uploadsByKey.values()].map(({ completion }) => completion));
    }
  }

  moveItem(item: MediaItem, targetIndex: number): void {
    const items = this.items.filter(({ key }) => key !== item.key);
    items.splice(targetIndex, 0, item);
    this.setItems(items);
  }

  /** Rejects, and keeps the item, when the server does not delete it. */
  async removeItem(key: string): Promise<void> {
    const upload = this.uploadsByKey.get(key);
    upload?.controller.abort();
    await upload?.completion;
    const item = this.items.find((candidate) => candidate.key === key);
    if (!item) return;
    await this.uploader.deleteItem(item).catch((error) => {
      if (!isReady(item)) this.markFailed(key, error);
      throw error;
    });
    this.setItems(this.items.filter((candidate) => candidate.key !== key));
  }

  /** Frees the slots of the items that will not be part of the ad. */
  async removeUnfinishedItems(): Promise<void> {
    const unfinishedItems = this.items.filter((item) => !isReady(item));
    await Promise.allSettled(unfinishedItems.map(({ key }) => this.removeItem(key)));
  }

  private async runUpload(item: MediaItem, signal: AbortSignal): Promise<void> {
    const onChange = (changes: Partial<MediaItem>) => this.updateItem(item.key, changes);
    onChange({ status: 'preparing', progress: 0, failure: null });
    try {
      const readyItem = createReadyItem(await this.uploader.uploadItem(item, { onChange, signal }));
      onChange({ ...readyItem, key: item.key });
    } catch (error) {
      if (!signal.aborted) this.markFailed(item.key, error);
    }
  }

  private markFailed(key: string, error: unknown): void {
    this.updateItem(key, { status: 'failed', failure: toUploadFailure(error) });
  }

  private updateItem(key: string, changes: Partial<MediaItem>): void {
    this.setItems(this.items.map((item) => (item.key === key ? { ...item, ...changes } : item)));
  }

  private setItems(items: MediaItem[]): void {
    this.items = items;
    this.listeners.forEach((listener) => listener());
  }
}
