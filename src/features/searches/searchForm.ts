import { z } from 'zod';

import { limits } from '@/api';
import {
  type CarSelection,
  type Category,
  countLocations,
  type LocationSelection,
  type PropertyType,
} from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { searchEditorStrings } from '@/i18n/searches';
import { createNumberSchema, numberRules } from '@/lib/numberInput';

import { EMPTY_CRITERIA, hasAnyCriterion, type SearchCriteria } from './criteria';

/** Holds the fields of both categories, so that switching the category loses nothing. */
export interface SearchFormValues {
  category: Category;
  locations: LocationSelection;
  propertyType: PropertyType | null;
  rooms: number | null;
  maxRent: string;
  car: CarSelection;
  yearMin: string;
  yearMax: string;
  maxPrice: string;
  maxMileageKm: string;
}

export function toFormValues(criteria: SearchCriteria): SearchFormValues {
  const toText = (value: number | null) => String(value ?? '');
  const isCar = criteria.category === 'car';
  return {
    category: criteria.category,
    locations: { areaIds: criteria.areaIds, governorateIds: criteria.governorateIds },
    propertyType: criteria.propertyType,
    rooms: criteria.rooms,
    maxRent: isCar ? '' : toText(criteria.maxPrice),
    car: { makeId: criteria.makeId, modelId: criteria.modelId },
    yearMin: toText(criteria.yearMin),
    yearMax: toText(criteria.yearMax),
    maxPrice: isCar ? toText(criteria.maxPrice) : '',
    maxMileageKm: toText(criteria.maxMileageKm),
  };
}

const locationsSchema = z
  .custom<LocationSelection>()
  .refine(
    (locations) => countLocations(locations) <= limits.maxLocationsPerSearch,
    catalogStrings.locationLimitReached(limits.maxLocationsPerSearch),
  );

const propertyFieldsSchema = z.object({
  category: z.literal('property'),
  locations: locationsSchema,
  propertyType: z.custom<PropertyType | null>(),
  rooms: z.int().nullable(),
  maxRent: createNumberSchema(numberRules.price),
});

const carFieldsSchema = z
  .object({
    category: z.literal('car'),
    locations: locationsSchema,
    car: z.custom<CarSelection>(),
    yearMin: createNumberSchema(numberRules.year),
    yearMax: createNumberSchema(numberRules.year),
    maxPrice: createNumberSchema(numberRules.price),
    maxMileageKm: createNumberSchema(numberRules.mileage),
  })
  .refine(({ yearMin, yearMax }) => yearMin === null || yearMax === null || yearMin <= yearMax, {
    path: ['yearMax'],
    error: searchEditorStrings.yearRangeReversed,
  });

const categoryFieldsSchema = z.discriminatedUnion('category', [
  propertyFieldsSchema,
  carFieldsSchema,
]);

function toCriteria(fields: z.output<typeof categoryFieldsSchema>): SearchCriteria {
  if (fields.category === 'car') {
    const { locations, car, ...otherFields } = fields;
    return { ...EMPTY_CRITERIA, ...locations, ...car, ...otherFields };
  }
  const { locations, maxRent, ...otherFields } = fields;
  return { ...EMPTY_CRITERIA, ...locations, ...otherFields, maxPrice: maxRent };
}

/** Accepts a form that is still being filled in, as the live count does. */
export const draftCriteriaSchema = z
  .custom<SearchFormValues>()
  .transform((values): z.input<typeof categoryFieldsSchema> => values)
  .pipe(categoryFieldsSchema)
  .transform(toCriteria);

/** Accepts a form that can be saved. */
export const searchFormSchema = draftCriteriaSchema
  .refine(({ category, propertyType }) => category === 'car' || propertyType !== null, {
    path: ['propertyType'],
    error: searchEditorStrings.propertyTypeRequired,
  })
  .refine((criteria) => criteria.category === 'car' || countLocations(criteria) > 0, {
    path: ['locations'],
    error: searchEditorStrings.locationRequired,
  })
  .refine((criteria) => criteria.category === 'property' || hasAnyCriterion(criteria), {
    path: ['car'],
    error: searchEditorStrings.criterionRequired,
  });
