import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { Schemas } from '@/api';

export type SearchCriteria = Schemas['SearchCriteria'];
export type SavedSearch = Schemas['SavedSearch'];

export const EMPTY_CRITERIA: SearchCriteria = {
  category: 'property',
  propertyType: null,
  areaIds: [],
  governorateIds: [],
  rooms: null,
  maxPrice: null,
  makeId: null,
  modelId: null,
  yearMin: null,
  yearMax: null,
  maxMileageKm: null,
};

const CRITERIA_FIELDS = Object.keys(EMPTY_CRITERIA) as (keyof SearchCriteria)[];

/** Whether `criteria` sets anything besides its category. */
export function hasAnyCriterion(criteria: SearchCriteria): boolean {
  return !isEqual(criteria, { ...EMPTY_CRITERIA, category: criteria.category });
}

export function getSearchCriteria(search: SavedSearch): SearchCriteria {
  return pick(search, CRITERIA_FIELDS);
}
