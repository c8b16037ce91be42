import compact from 'lodash/compact';

import type { AdListParams } from '@/features/ads';
import type { CarSelection, Category, LocationSelection } from '@/features/catalog';
import type { SearchCriteria } from '@/features/searches';

/** An unset filter is undefined, so that neither the request nor the query key contains it. */
export type Filters = Omit<AdListParams, 'category' | 'advertiserId'>;

export interface FilterProps {
  filters: Filters;
  /** Merges `changes` into the filters. */
  onChange: (changes: Filters) => void;
}

export function hasAnyFilter(filters: Filters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function getLocationSelection({ areaId, governorateId }: Filters): LocationSelection {
  return { areaIds: compact([areaId]), governorateIds: compact([governorateId]) };
}

export function getCarSelection({ makeId, modelId }: Filters): CarSelection {
  return { makeId: makeId ?? null, modelId: modelId ?? null };
}

/** A saved search has no minimum price. */
export function toSearchCriteria(category: Category, filters: Filters): SearchCriteria {
  return {
    category,
    ...getLocationSelection(filters),
    ...getCarSelection(filters),
    propertyType: filters.propertyType ?? null,
    rooms: filters.rooms ?? null,
    maxPrice: filters.max ?? null,
    yearMin: filters.yearMin ?? null,
    yearMax: filters.yearMax ?? null,
    maxMileageKm: null,
  };
}
