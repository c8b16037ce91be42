import { router } from 'expo-router';
import attempt from 'lodash/attempt';
import { z } from 'zod';

import { goToTab } from '@/lib/navigation';

import { EMPTY_CRITERIA, type SearchCriteria } from './criteria';

/** Opens the Search Editor with `criteria` filled in. A guest signs in on Save. */
export function openSearchEditor(criteria: Partial<SearchCriteria> = {}): void {
  router.navigate({ pathname: '/searches/new', params: { criteria: JSON.stringify(criteria) } });
}

export function openSavedSearchEditor(searchId: string): void {
  router.navigate(`/searches/${searchId}/edit`);
}

export function openSearchResults(searchId: string): void {
  router.navigate(`/searches/${searchId}`);
}

export function goToMySearches(): void {
  goToTab('/my-searches');
}

const idListSchema = z.array(z.string()).catch([]);
const idSchema = z.string().nullable().catch(null);
const integerSchema = z.int().nullable().catch(null);

const criteriaParameterSchema = z
  .object({
    category: z.enum(['property', 'car']).catch(EMPTY_CRITERIA.category),
    propertyType: z.enum(['apartment', 'floor', 'house']).nullable().catch(null),
    areaIds: idListSchema,
    governorateIds: idListSchema,
    rooms: integerSchema,
    maxPrice: integerSchema,
    makeId: idSchema,
    modelId: idSchema,
    yearMin: integerSchema,
    yearMax: integerSchema,
    maxMileageKm: integerSchema,
  })
  .catch(EMPTY_CRITERIA);

/** A link can set the route parameter to any text, so a missing or malformed value is unset. */
export function parseCriteriaParameter(parameter = '{}'): SearchCriteria {
  return criteriaParameterSchema.parse(attempt(JSON.parse, parameter));
}
