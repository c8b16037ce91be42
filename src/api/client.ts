import { create, isAxiosError } from 'axios';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiSettings {
  apiUrl: string;
  deviceId: string;
  getSessionToken: () => string | null;
  onSessionRevoked: () => void;
}

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** Points `apiClient` at the server. Returns the function that removes its interceptors. */
export function configureApiClient(settings: ApiSettings): () => void {
  const getAuthorization = () => {
    const token = settings.getSessionToken();
    return token === null ? null : `Bearer ${token}`;
  };

  apiClient.defaults.baseURL = settings.apiUrl;
  apiClient.interceptors.request.use((request) => {
    request.headers.set('X-Device-Id', settings.deviceId);
    request.headers.set('Authorization', getAuthorization(), false);
    return request;
  });
  apiClient.interceptors.response.use(null, (error: unknown) => {
    // A late 401 for an earlier session's token must not end the current session.
    const isCurrentSessionRejected =
      isAxiosError(error) &&
      error.response?.data?.code === 'unauthenticated' &&
      getAuthorization() !== null &&
      error.config?.headers.get('Authorization') === getAuthorization();
    if (isCurrentSessionRejected) settings.onSessionRevoked();
    throw toApiError(error);
  });

  return () => {
    apiClient.interceptors.request.clear();
    apiClient.interceptors.response.clear();
  };
}
