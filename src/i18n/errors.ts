import { ApiError, type ApiErrorCode } from '@/api';

const UNEXPECTED_ERROR = 'حدث خلل عندنا. حاول مرة أخرى بعد قليل.';

const errorMessages: Partial<Record<ApiErrorCode, string>> = {
  network_unavailable: 'لا يوجد اتصال. تأكد من الإنترنت وحاول مرة أخرى.',
};

/** The Arabic message for a failed request. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && errorMessages[error.code]) || UNEXPECTED_ERROR;
}

/** The Arabic message for the server's refusal of the request field `fieldName`, if any. */
export function getFieldErrorMessage(error: unknown, fieldName: string): string | undefined {
  return error instanceof ApiError ? error.fieldErrors[fieldName]?.[0] : undefined;
}
