import { Catalog } from '@/features/catalog';
import { catalogFixture } from '@/testing/fixtures';
import { buildCarCriteria, buildCriteria } from '@/testing/searchFixtures';

import { formatSummarySentence, summarizeSearch } from './summary';

const catalog = new Catalog(catalogFixture);

test.each([
  ['شقة من غرفتين في محافظة حولي، حتى 400 د.ك', buildCriteria()],
  ['استوديو في محافظة حولي', buildCriteria({ rooms: 0, maxPrice: null })],
  [
    'دور من 4 غرف في السالمية أو بيان، حتى 400 د.ك',
    buildCriteria({
      propertyType: 'floor',
      rooms: 4,
      governorateIds: [],
      areaIds: ['salmiya', 'bayan'],
    }),
  ],
  [
    'كل طرازات نيسان في كل المناطق، من 2019 إلى 2022',
    buildCarCriteria({ makeId: 'nissan', yearMin: 2019, yearMax: 2022 }),
  ],
  [
    'تويوتا كامري في كل المناطق، 2018 وأحدث، ممشى حتى 120,000 كم',
    buildCarCriteria({
      makeId: 'toyota',
      modelId: 'toyota-camry',
      yearMin: 2018,
      maxMileageKm: 120_000,
    }),
  ],
  ['أي سيارة في كل المناطق، ممشى حتى 0 كم', buildCarCriteria({ maxMileageKm: 0 })],
  ['أي سيارة في كل المناطق، 1999 وأقدم', buildCarCriteria({ yearMax: 1999 })],
  ['أي سيارة في كل المناطق، موديل 2020', buildCarCriteria({ yearMin: 2020, yearMax: 2020 })],
])('a search is summarized as %s', (expectedSentence, criteria) => {
  expect(formatSummarySentence(summarizeSearch(catalog, criteria))).toBe(expectedSentence);
});
