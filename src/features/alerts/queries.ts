import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, type Schemas, usePagedQuery } from '@/api';
import { useFetchWithCatalog } from '@/features/catalog';
import { PERSONAL_KEY } from '@/features/session';

export const alertKeys = {
  all: [...PERSONAL_KEY, 'alerts'] as const,
  inbox: [...PERSONAL_KEY, 'alerts', 'inbox'] as const,
  unreadCount: [...PERSONAL_KEY, 'alerts', 'unread-count'] as const,
};

export function useInboxQuery() {
  const fetchWithCatalog = useFetchWithCatalog();
  return usePagedQuery({
    queryKey: alertKeys.inbox,
    fetchPage: (cursor, signal) =>
      fetchWithCatalog<Schemas['AlertPage']>('/alerts', { params: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useUnreadAlertCount(): number {
  const { data } = useQuery({
    queryKey: alertKeys.unreadCount,
    queryFn: async () => (await apiClient.get<Schemas['UnreadCount']>('/alerts/unread-count')).data,
    staleTime: 0,
  });
  return data?.unreadCount ?? 0;
}

/** Marks an alert and every older one as read. */
export function useMarkAlertsReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (upToAlertId: string) => apiClient.post('/alerts/read', { upToAlertId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.unreadCount }),
  });
}
