export { ApiError, type ApiErrorCode, hasErrorCode, isNotFoundError } from './ApiError';
export { apiClient } from './client';
export { getLatestModelYear, limits } from './limits';
export type { Page, Schemas } from './types';
export { useIsOnline } from './useIsOnline';
export { type PagedQuery, usePagedQuery } from './usePagedQuery';
