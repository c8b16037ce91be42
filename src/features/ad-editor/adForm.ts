import { z } from 'zod';

import type { Schemas } from '@/api';
import type { Category, PropertyType } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { validationStrings } from '@/i18n/validation';
import {
  createNumberSchema,
  type NumberRule,
  numberRules,
  parseNumberInput,
} from '@/lib/numberInput';

export type AdFields = Schemas['AdUpdate'] & { category: Category };

/** Numbers are held as typed. Both categories' values are kept, so switching loses nothing. */
export interface AdFormValues {
  category: Category;
  propertyType: PropertyType | null;
  rooms: number | null;
  makeId: string | null;
  modelId: string | null;
  year: string;
  mileageKm: string;
  areaId: string | null;
  price: string;
  description: string;
}

export const EMPTY_FORM_VALUES: AdFormValues = {
  category: 'property',
  propertyType: null,
  rooms: null,
  makeId: null,
  modelId: null,
  year: '',
  mileageKm: '',
  areaId: null,
  price: '',
  description: '',
};

function createRequiredNumberSchema(rule: NumberRule) {
  return createNumberSchema(rule).pipe(z.number(validationStrings.required));
}

const requiredId = z.string(validationStrings.required);
const sharedShape = { areaId: requiredId, price: createRequiredNumberSchema(numberRules.price) };

/** What publishing requires. The fields are in the order of the form. */
const publishableAdSchema = z.discriminatedUnion('category', [
  z.object({
    category: z.literal('property'),
    propertyType: requiredId,
    rooms: z.number(validationStrings.required),
    ...sharedShape,
  }),
  z.object({
    category: z.literal('car'),
    modelId: requiredId,
    year: createRequiredNumberSchema(numberRules.year),
    mileageKm: createRequiredNumberSchema(numberRules.mileage),
    ...sharedShape,
  }),
]);

// The identity function gives the schema the form's input type, which allows unset values.
export const adFormSchema = z.preprocess((values: AdFormValues) => values, publishableAdSchema);

export function toFormValues(ad: Schemas['Ad']): AdFormValues {
  return {
    category: ad.category,
    propertyType: ad.propertyType,
    rooms: ad.rooms,
    makeId: ad.makeId,
    modelId: ad.modelId,
    year: String(ad.year ?? ''),
    mileageKm: String(ad.mileageKm ?? ''),
    areaId: ad.areaId,
    price: String(ad.price ?? ''),
    description: ad.description,
  };
}

function parseNumberOrNull(text: string, rule: NumberRule): number | null {
  return parseNumberInput(text, rule).value ?? null;
}

/** The request fields of the chosen category. An empty or invalid number becomes null. */
export function toAdFields(values: AdFormValues): AdFields {
  const { category, areaId, description, propertyType, rooms, makeId, modelId } = values;
  const price = parseNumberOrNull(values.price, numberRules.price);
  const sharedFields = { category, areaId, price, description };
  if (category === 'property') return { ...sharedFields, propertyType, rooms };

  const year = parseNumberOrNull(values.year, numberRules.year);
  const mileageKm = parseNumberOrNull(values.mileageKm, numberRules.mileage);
  return { ...sharedFields, makeId, modelId, year, mileageKm };
}

export function getFieldLabels(category: Category) {
  const { fields } = catalogStrings;
  return {
    propertyType: fields.propertyType,
    rooms: fields.rooms,
    modelId: fields.car,
    year: fields.year,
    mileageKm: fields.mileage,
    areaId: fields.area,
    price: category === 'property' ? fields.rent : fields.price,
  };
}
