import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/api';
import { commonStrings } from '@/i18n/common';
import { getErrorMessage } from '@/i18n/errors';

import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps) {
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;

  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={commonStrings.offlineTitle}
        message={commonStrings.offlineMessage}
      />
    );
  }
  return (
    <EmptyState
      illustration="error"
      title={commonStrings.loadFailedTitle}
      message={getErrorMessage(query.error)}
      action={{
        label: commonStrings.retry,
        icon: 'refresh',
        isLoading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
