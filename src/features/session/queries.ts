import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, type Schemas } from '@/api';

import { CURRENT_USER_KEY } from './queryKeys';
import { useIsSignedIn } from './SessionProvider';

export type User = Schemas['User'];
export type UserChanges = Partial<Omit<User, 'id' | 'phone'>>;

export function useCurrentUserQuery() {
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: async () => (await apiClient.get<User>('/me')).data,
    enabled: useIsSignedIn(),
    meta: { isEssential: true },
  });
}

export function useUpdateUserMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    // Requests of one scope run in sequence, so two quick changes reach the server in order.
    scope: { id: 'profile' },
    mutationFn: async (changes: UserChanges) => (await apiClient.patch<User>('/me', changes)).data,
    onSuccess: (user) => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
}
