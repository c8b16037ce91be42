import { type ApiErrorCode, hasErrorCode } from '@/api';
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

/** These errors concern the file itself, so a retry would get the same one. */
const INVALID_FILE_CODES: ApiErrorCode[] = [
  'image_too_large',
  'media_damaged',
  'media_too_large',
  'media_unsupported',
  'payload_too_large',
  'video_too_long',
];

export function toUploadFailure(error: unknown): UploadFailure {
  if (error instanceof UploadError) return error.failure;
  const isFileInvalid = INVALID_FILE_CODES.some((code) => hasErrorCode(error, code));
  return { message: getErrorMessage(error), canRetry: !isFileInvalid };
}
