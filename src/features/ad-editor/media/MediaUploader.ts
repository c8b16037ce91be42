import { apiClient, deleteIfExists, limits, type Schemas } from '@/api';
import { mediaStrings } from '@/i18n/adEditor';
import type { LocalFile, MediaServices, TaskOptions } from '@/services/MediaServices';

import type { MediaItem } from './mediaItems';
import { UploadError } from './uploadFailure';

const BYTES_PER_MEGABYTE = 1_000_000;

interface UploadOptions {
  onChange: (changes: Partial<MediaItem>) => void;
  signal: AbortSignal;
}

function checkVideoSize({ sizeBytes }: LocalFile): void {
  if (sizeBytes <= limits.maxVideoSizeBytes) return;
  const message = mediaStrings.videoTooLarge(
    Math.ceil(sizeBytes / BYTES_PER_MEGABYTE),
    limits.maxVideoSizeBytes / BYTES_PER_MEGABYTE,
  );
  throw new UploadError({ message, canRetry: false });
}

function checkNotAborted(signal: AbortSignal): void {
  // React Native's AbortSignal has no throwIfAborted.
  if (signal.aborted) throw new Error('The upload was aborted.');
}

/** Takes one item from the picker to the server: compress, reserve a slot, send, complete. */
export class MediaUploader {
  private lastDownscale: Promise<unknown> = Promise.resolve();
  private readonly preparedFilesByKey = new Map<string, LocalFile>();

  constructor(
    private readonly services: MediaServices,
    private readonly getAdId: () => Promise<string>,
  ) {}

  async uploadItem(item: MediaItem, { onChange, signal }: UploadOptions) {
    const taskOptions = { onProgress: (progress: number) => onChange({ progress }), signal };
    const file = await this.prepareFile(item, taskOptions);
    if (item.kind === 'video') checkVideoSize(file);
    checkNotAborted(signal);

    onChange({ status: 'uploading', progress: 0 });
    // An earlier attempt still holds one of the ad's slots.
    await this.deleteItem(item);
    const { data: upload } = await apiClient.post<Schemas['MediaUpload']>('/media', {
      adId: await this.getAdId(),
      kind: item.kind,
      sizeBytes: file.sizeBytes,
    });
    onChange({ mediaId: upload.id });
    // A closed editor no longer stores the id, so the next visit could not free this slot.
    if (signal.aborted) await this.deleteItem({ mediaId: upload.id });
    checkNotAborted(signal);

    await this.services.uploadFile(file.uri, upload.uploadUrl, taskOptions).catch((error) => {
      throw new UploadError({ message: mediaStrings.uploadInterrupted, canRetry: true }, error);
    });
    return (await apiClient.post<Schemas['Media']>(`/media/${upload.id}/complete`)).data;
  }

  async deleteItem({ mediaId }: Pick<MediaItem, 'mediaId'>): Promise<void> {
    if (mediaId !== null) await deleteIfExists(`/media/${mediaId}`);
  }

  /** A retry reuses the prepared file, since compressing a video takes up to a minute. */
  private async prepareFile(item: MediaItem, options: TaskOptions): Promise<LocalFile> {
    try {
      const file =
        this.preparedFilesByKey.get(item.key) ??
        (item.kind === 'video'
          ? await this.services.compressVideo(item.uri, options)
          : await this.enqueueDownscale(item.uri));
      this.preparedFilesByKey.set(item.key, file);
      return file;
    } catch (error) {
      throw new UploadError({ message: mediaStrings.unreadableFile, canRetry: true }, error);
    }
  }

  /** Photos are decoded one at a time, because ten at once can exhaust a phone's memory. */
  private enqueueDownscale(uri: string): Promise<LocalFile> {
    const downscale = this.lastDownscale.then(() => this.services.downscalePhoto(uri));
    this.lastDownscale = Promise.allSettled([downscale]);
    return downscale;
  }
}
