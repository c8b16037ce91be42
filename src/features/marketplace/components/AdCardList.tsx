import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '@/api';
import { type Ad, AdCard, AdCardSkeleton } from '@/features/ads';
import { PagedList } from '@/ui';

interface AdCardListProps {
  pagedQuery: PagedQuery<Ad>;
  emptyState: ReactNode;
  header?: ReactElement;
  testID?: string;
}

function renderAdCard({ item }: { item: Ad }) {
  return <AdCard ad={item} />;
}

export function AdCardList(props: AdCardListProps) {
  return (
    <PagedList
      {...props}
      renderItem={renderAdCard}
      keyExtractor={(ad) => ad.id}
      skeleton={<AdCardSkeleton />}
    />
  );
}
