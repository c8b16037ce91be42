import { catalogFixture } from '@/testing/fixtures';

import { Catalog } from './Catalog';
import { toggleArea, toggleGovernorate } from './locationSelection';

const catalog = new Catalog(catalogFixture);

test('choosing a governorate replaces only its own areas', () => {
  const selection = { areaIds: ['salmiya', 'mahboula'], governorateIds: [] };

  expect(toggleGovernorate(catalog, selection, 'hawalli')).toEqual({
    areaIds: ['mahboula'],
    governorateIds: ['hawalli'],
  });
});

test('choosing an area narrows its governorate to that area', () => {
  const selection = { areaIds: [], governorateIds: ['hawalli', 'ahmadi'] };

  expect(toggleArea(catalog, selection, 'salmiya')).toEqual({
    areaIds: ['salmiya'],
    governorateIds: ['ahmadi'],
  });
});
