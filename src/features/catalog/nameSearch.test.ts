import { catalogFixture } from '@/testing/fixtures';

import { getEntryNames, getModelNames, searchByName } from './nameSearch';

const entries = [
  ...catalogFixture.governorates,
  ...catalogFixture.governorates.flatMap((governorate) => governorate.areas),
  ...catalogFixture.makes.flatMap((make) => make.models),
].map((entry) => ({ id: entry.id, names: getEntryNames(entry) }));

test.each([
  ['السالميه', 'salmiya'],
  ['سالمية', 'salmiya'],
  ['السَّالـمية', 'salmiya'],
  ['Salmiya ', 'salmiya'],
  ['al salmiya', 'salmiya'],
  ['احمدي', 'ahmadi'],
  ['سلوي', 'salwa'],
  ['لاند كروزر', 'toyota-land-cruiser'],
  ['لاندکروزر', 'toyota-land-cruiser'],
  ['جكسار', 'toyota-land-cruiser'],
])('%j finds %s', (query, expectedId) => {
  expect(searchByName(entries, query).map(({ id }) => id)).toEqual([expectedId]);
});

test('an exact name comes before a longer name that contains it', () => {
  const items = [{ names: ['جنوب السرة'] }, { names: ['السرة'] }];

  expect(searchByName(items, 'السره')).toEqual([items[1], items[0]]);
});

test.each(['جمس يوكن', 'GMC يوكن', 'جي ام سي yukon'])('%j finds a model by its make', (query) => {
  const make = { id: 'gmc', nameAr: 'جي إم سي', nameEn: 'GMC', aliases: ['جمس'] };
  const model = { id: 'gmc-yukon', nameAr: 'يوكن', nameEn: 'Yukon', aliases: [] };

  expect(searchByName([{ names: getModelNames(make, model) }], query)).toHaveLength(1);
});
