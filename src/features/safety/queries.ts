import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, type Schemas } from '@/api';
import { PERSONAL_KEY, useIsSignedIn } from '@/features/session';
import { safetyStrings } from '@/i18n/safety';
import { useToast } from '@/ui';

export function useBlockedAdvertisersQuery() {
  return useQuery({
    queryKey: [...PERSONAL_KEY, 'blocks'],
    queryFn: async () => (await apiClient.get<Schemas['BlockList']>('/me/blocks')).data.items,
    enabled: useIsSignedIn(),
  });
}

export function useSetBlockedMutation() {
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: ({ advertiserId, isBlocked }: { advertiserId: string; isBlocked: boolean }) =>
      apiClient.request({
        method: isBlocked ? 'put' : 'delete',
        url: `/me/blocks/${advertiserId}`,
      }),
    // A block changes every list, result and badge.
    onSuccess: () =>
      void queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isEssential }),
    onError: toast.showError,
  });
}

export function useReportMutation() {
  const toast = useToast();
  return useMutation({
    mutationFn: (report: Schemas['NewReport']) => apiClient.post('/reports', report),
    onSuccess: () => toast.showSuccess(safetyStrings.reportSent),
    onError: toast.showError,
  });
}
