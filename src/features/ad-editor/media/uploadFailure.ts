import { ApiError } from '@/api';
import { getErrorMessage } from '@/i18n/errors';

import type { MediaItem } from './mediaItems';

type UploadFailure = NonNullable<MediaItem['failure']>;

/** A failure on the phone's side of an upload. */
export class UploadError extends Error {
  constructor(
    readonly failure: UploadFailure,
    cause?: unknown,
  ) {
    super('The media item could not be prepared or sent.', { cause });
  }
}

/** The server gives these statuses for the file itself, so a retry would be refused again. */
const FILE_REFUSAL_STATUSES = [413, 422];

export function toUploadFailure(error: unknown): UploadFailure {
  if (error instanceof UploadError) return error.failure;
  const isFileRefused =
    error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status ?? 0);
  return { message: getErrorMessage(error), canRetry: !isFileRefused };
}
