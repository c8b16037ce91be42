import { useAdListQuery } from '@/features/ads';
import type { Category } from '@/features/catalog';
import { marketplaceStrings as strings } from '@/i18n/marketplace';
import { EmptyState } from '@/ui';

import { type Filters, hasAnyFilter } from '../filters';
import { AdCardList } from './AdCardList';

interface CategoryPageProps {
  category: Category;
  filters: Filters;
  onAlertMe: () => void;
  onClearFilters: () => void;
}

export function CategoryPage({ category, filters, onAlertMe, onClearFilters }: CategoryPageProps) {
  const pagedQuery = useAdListQuery({ category, ...filters });
  const isFiltered = hasAnyFilter(filters);

  return (
    <AdCardList
      // Changing a filter remounts the list, which resets its scroll position.
      key={JSON.stringify(filters)}
      testID={`${category}-list`}
      pagedQuery={pagedQuery}
      emptyState={
        <EmptyState
          illustration="search"
          title={isFiltered ? strings.noMatchesTitle : strings.noAdsTitle}
          message={isFiltered ? strings.noMatchesMessage : strings.noAdsMessage}
          action={{ label: strings.alertMeWhenPosted, icon: 'notifications', onPress: onAlertMe }}
          secondaryAction={
            isFiltered ? { label: strings.clearFilters, onPress: onClearFilters } : undefined
          }
        />
      }
    />
  );
}
