import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import { apiClient, deleteIfExists } from '@/api';
import { type Ad, getAdPath } from '@/features/ads';
import type { Services } from '@/services/Services';

import { type AdFormValues, EMPTY_FORM_VALUES, toAdFields, toFormValues } from './adForm';
import {
  readDraft,
  releaseNewAdEntry,
  removeDraft,
  type StoredDraft,
  writeDraft,
} from './draftStorage';
import { isReady, mergeWithServerMedia } from './media/mediaItems';
import { MediaList } from './media/MediaList';
import { MediaUploader } from './media/MediaUploader';

function restoreDraft(storedDraft: StoredDraft | null, ad: Ad | null): StoredDraft {
  const storedItems = storedDraft?.mediaItems ?? [];
  return {
    idempotencyKey: storedDraft?.idempotencyKey ?? randomUUID(),
    adId: ad?.id ?? storedDraft?.adId ?? null,
    values: storedDraft?.values ?? (ad ? toFormValues(ad) : EMPTY_FORM_VALUES),
    mediaItems: ad ? mergeWithServerMedia(storedItems, ad.media) : storedItems,
  };
}

function hasContent({ adId, values, mediaItems }: StoredDraft): boolean {
  const emptyValues = { ...EMPTY_FORM_VALUES, category: values.category };
  return adId !== null || mediaItems.length > 0 || !isEqual(values, emptyValues);
}

/** The ad being edited. Each change is written to the phone, so that it outlives the process. */
export class AdDraft {
  readonly media: MediaList;
  readonly initialValues: AdFormValues;
  /** Whether the phone held input from an earlier visit. */
  readonly isRestored: boolean;
  /** An active or paused ad, whose fields change on the server only when the user saves. */
  readonly isPublished: boolean;

  /** True once the user has left, or the draft is submitted or deleted. */
  isClosed = false;

  private readonly idempotencyKey: string;
  private adId: string | null;
  private values: AdFormValues;
  private submission: Promise<Ad> | null = null;

  /** `ad` is the server's copy, or null when there is none or it could not be loaded. */
  constructor(
    private readonly services: Pick<Services, 'storage' | 'media'>,
    private readonly entryName: string,
    readonly ad: Ad | null,
  ) {
    const storedDraft = readDraft(services.storage.drafts, entryName);
    const { idempotencyKey, adId, values, mediaItems } = restoreDraft(storedDraft, ad);
    this.isRestored = storedDraft !== null && hasContent(storedDraft);
    this.isPublished = ad !== null && ad.state !== 'draft';
    this.idempotencyKey = idempotencyKey;
    this.adId = adId;
    this.values = this.initialValues = values;
    this.media = new MediaList(mediaItems, new MediaUploader(services.media, () => this.getAdId()));
    this.media.subscribe(() => this.storeChange());
  }

  setValues(values: AdFormValues): void {
    if (isEqual(values, this.values)) return;
    this.values = { ...values };
    this.storeChange();
  }

  open(): void {
    this.isClosed = false;
    this.media.resumeUploads();
  }

  /** Publishes a draft, or saves the changes to a published ad. It is safe to repeat. */
  submit(): Promise<Ad> {
    this.submission = this.sendSubmission();
    return this.submission;
  }

  async deleteDraft(): Promise<void> {
    if (this.adId !== null) await deleteIfExists(getAdPath(this.adId));
    this.removeLocalCopy();
  }

  /** Call when the user leaves. Resolves to whether a changed draft was saved to the server. */
  async close(): Promise<boolean> {
    if (this.submission) await Promise.allSettled([this.submission]);
    if (this.isClosed) return false;
    if (this.isPublished) {
      this.removeLocalCopy();
      await this.media.removeUnfinishedItems();
      return false;
    }

    this.isClosed = true;
    this.media.abortUploads();
    if (this.adId === null) return false;

    const { drafts } = this.services.storage;
    releaseNewAdEntry(drafts, this.adId);
    if (!this.hasLocalCopy()) return false;
    await this.saveToServer();
    if (this.media.getItems().every(isReady)) removeDraft(drafts, this.adId);
    return true;
  }

  /** Whether the phone holds input of this draft, once it is closed. */
  hasLocalCopy(): boolean {
    const storedDraft = readDraft(this.services.storage.drafts, this.adId ?? this.entryName);
    return storedDraft !== null && hasContent(storedDraft);
  }

  private async sendSubmission(): Promise<Ad> {
    let ad = await this.saveToServer();
    if (!this.isPublished) ad = (await apiClient.post<Ad>(`${getAdPath(ad.id)}/publish`)).data;
    this.removeLocalCopy();
    await this.media.removeUnfinishedItems();
    return ad;
  }

  private async getAdId(): Promise<string> {
    const body = { category: this.values.category, idempotencyKey: this.idempotencyKey };
    this.adId ??= (await apiClient.post<Ad>('/ads', body)).data.id;
    return this.adId;
  }

  private async saveToServer(): Promise<Ad> {
    const adPath = getAdPath(await this.getAdId());
    const mediaIds = compact(this.media.getItems().map((item) => isReady(item) && item.mediaId));
    if (mediaIds.length > 1) await apiClient.put(`${adPath}/media-order`, { mediaIds });
    return (await apiClient.patch<Ad>(adPath, toAdFields(this.values))).data;
  }

  private storeChange(): void {
    if (this.isClosed) return;
    const { idempotencyKey, adId, values } = this;
    const draft = { idempotencyKey, adId, values, mediaItems: this.media.getItems() };
    writeDraft(this.services.storage.drafts, this.entryName, draft);
  }

  private removeLocalCopy(): void {
    this.isClosed = true;
    this.media.abortUploads();
    removeDraft(this.services.storage.drafts, this.entryName);
  }
}
