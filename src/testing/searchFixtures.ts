import type { Schemas } from '@/api';

import { emptyPage } from './mockServer';

/** A two-room apartment in the Hawalli governorate, at most 400. */
export function buildCriteria(
  overrides: Partial<Schemas['SearchCriteria']> = {},
): Schemas['SearchCriteria'] {
  return {
    category: 'property',
    propertyType: 'apartment',
    areaIds: [],
    governorateIds: ['hawalli'],
    rooms: 2,
    maxPrice: 400,
    makeId: null,
    modelId: null,
    yearMin: null,
    yearMax: null,
    maxMileageKm: null,
    ...overrides,
  };
}

/** A car search with no criterion set. */
export function buildCarCriteria(
  overrides: Partial<Schemas['SearchCriteria']> = {},
): Schemas['SearchCriteria'] {
  return buildCriteria({
    category: 'car',
    propertyType: null,
    governorateIds: [],
    rooms: null,
    maxPrice: null,
    ...overrides,
  });
}

export function buildSearch(
  overrides: Partial<Schemas['SavedSearch']> = {},
): Schemas['SavedSearch'] {
  return {
    ...buildCriteria(),
    id: '7',
    alertsOn: true,
    newCount: 0,
    lastOpenedAt: '2026-01-01T09:00:00Z',
    createdAt: '2026-01-01T09:00:00Z',
    ...overrides,
  };
}

export function buildSearches(count: number): Schemas['SavedSearch'][] {
  return Array.from({ length: count }, (_, index) =>
    buildSearch({ id: String(index + 1), maxPrice: index + 1 }),
  );
}

export function buildResults(
  overrides: Partial<Schemas['SearchResults']> = {},
): Schemas['SearchResults'] {
  return {
    matches: emptyPage,
    nearMatches: emptyPage,
    matchCount: overrides.matches?.items.length ?? 0,
    nearMatchCount: overrides.nearMatches?.items.length ?? 0,
    newAdIds: [],
    ...overrides,
  };
}
