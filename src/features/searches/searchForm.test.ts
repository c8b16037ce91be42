import { buildCarCriteria, buildCriteria } from '@/testing/searchFixtures';

import { EMPTY_CRITERIA } from './criteria';
import {
  draftCriteriaSchema,
  searchFormSchema,
  type SearchFormValues,
  toFormValues,
} from './searchForm';

const propertyValues = toFormValues(buildCriteria());
const carValues = toFormValues(buildCarCriteria());

function getInvalidFields(values: SearchFormValues) {
  return searchFormSchema.safeParse(values).error?.issues.map((issue) => issue.path.join()) ?? [];
}

test.each([
  ['a studio', buildCriteria({ rooms: 0 })],
  ['a car', buildCarCriteria({ makeId: 'nissan', yearMin: 2019, maxPrice: 9000, maxMileageKm: 0 })],
])('the criteria of %s survive the form unchanged', (_name, criteria) => {
  expect(searchFormSchema.parse(toFormValues(criteria))).toEqual(criteria);
});

test("the other category's fields are neither validated nor sent", () => {
  const values = { ...propertyValues, yearMin: 'abc', car: { makeId: 'nissan', modelId: null } };

  expect(searchFormSchema.parse(values)).toEqual(buildCriteria());
});

test('a property search needs a type and a location', () => {
  expect(getInvalidFields(toFormValues(EMPTY_CRITERIA))).toEqual(['propertyType', 'locations']);
});

test('a car search needs one criterion', () => {
  expect(getInvalidFields(carValues)).toEqual(['car']);
});

test('a reversed year range is refused at its end', () => {
  expect(getInvalidFields({ ...carValues, yearMin: '2022', yearMax: '2019' })).toEqual(['yearMax']);
});

test('six locations are refused', () => {
  const areaIds = ['salmiya', 'jabriya', 'hawalli', 'salwa', 'bayan'];
  const locations = { areaIds, governorateIds: ['ahmadi'] };

  expect(getInvalidFields({ ...propertyValues, locations })).toEqual(['locations']);
});

test('a draft may lack the required fields', () => {
  const values = { ...toFormValues(EMPTY_CRITERIA), maxRent: '٣٥٠' };

  expect(draftCriteriaSchema.parse(values)).toEqual({ ...EMPTY_CRITERIA, maxPrice: 350 });
});
