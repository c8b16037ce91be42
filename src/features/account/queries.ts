import { queryOptions, useMutation } from '@tanstack/react-query';

import { apiClient, type Schemas } from '@/api';

export const appInfoQueryOptions = queryOptions({
  queryKey: ['app-info'],
  queryFn: async () => (await apiClient.get<Schemas['AppInfo']>('/app-info')).data,
  // It is fetched on a tap, so offline it fails at once instead of pausing.
  networkMode: 'always',
  retry: false,
});

/** Needs the network: only the server can stop this device's pushes. */
export function useSignOutMutation() {
  return useMutation({ mutationFn: () => apiClient.post('/auth/sign-out') });
}

export function useDeleteAccountMutation() {
  return useMutation({ mutationFn: () => apiClient.delete('/me') });
}
