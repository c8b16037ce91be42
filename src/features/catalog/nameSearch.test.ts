import { catalogFixture } from '@/testing/fixtures';

import { getEntryNames, searchByName } from './nameSearch';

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
  ['جكسار', 'toyota-land-cruiser'],
])('%j finds %s', (query, expectedId) => {
  expect(searchByName(entries, query).map(({ id }) => id)).toEqual([expectedId]);
});

test('an exact name comes before a longer name that contains it', () => {
  const items = [{ names: ['جنوب السرة'] }, { names: ['السرة'] }];

  expect(searchByName(items, 'السره')).toEqual([items[1], items[0]]);
});
