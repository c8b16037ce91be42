import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches after a change. Invalidation alone keeps a first request, which may predate it. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
