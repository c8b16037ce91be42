import { isAxiosError } from 'axios';

import type { Schemas } from './types';

type ErrorBody = Schemas['Error'];

export type ApiErrorCode = ErrorBody['code'] | 'network_unavailable' | 'unexpected_response';

/** Every failed request rejects with this class. It keeps no request data, so it is safe to report. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly fieldErrors: NonNullable<ErrorBody['fieldErrors']>;
  readonly retryAfterSec: number | null;

  constructor(status: number | null, body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.retryAfterSec = body.retryAfterSec ?? null;
  }

  /** Whether the same request may succeed when it is repeated. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | undefined>(error)) return error;
  const { response, message } = error;
  if (!response) return new ApiError(null, { code: 'network_unavailable', message });
  // A reverse proxy's error page has no code.
  if (!response.data?.code) {
    return new ApiError(response.status, { code: 'unexpected_response', message });
  }
  return new ApiError(response.status, response.data);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
