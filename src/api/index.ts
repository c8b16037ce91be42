export { ApiError, type ApiErrorCode, hasErrorCode, isNotFoundError } from './ApiError';
export { apiClient } from './client';
export { deleteIfExists } from './deleteIfExists';
export { getLatestModelYear, limits } from './limits';
export { restartQueries } from './restartQueries';
export type { Page, Schemas } from './types';
export { useIsOnline } from './useIsOnline';
export { type PagedQuery, usePagedQuery } from './usePagedQuery';
