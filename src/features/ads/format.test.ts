import { Catalog } from '@/features/catalog';
import { buildAd, buildCarAd } from '@/testing/adFixtures';
import { catalogFixture } from '@/testing/fixtures';

import { formatAdSummary } from './format';

test.each([
  ['an apartment', buildAd(), 'شقة في السالمية، 380 د.ك شهرياً، غرفتان، محافظة حولي'],
  ['a studio', buildAd({ rooms: 0 }), 'شقة في السالمية، 380 د.ك شهرياً، استوديو، محافظة حولي'],
  ['a car', buildCarAd(), 'تويوتا كامري 2021، 5,200 د.ك، 60,000 كم، السالمية'],
  ['a new car', buildCarAd({ mileageKm: 0 }), 'تويوتا كامري 2021، 5,200 د.ك، 0 كم، السالمية'],
  [
    'an unlisted model by its make',
    buildCarAd({ modelId: 'toyota-other' }),
    'تويوتا 2021، 5,200 د.ك، 60,000 كم، السالمية',
  ],
  [
    'an empty draft',
    buildAd({ price: null, areaId: null, propertyType: null, rooms: null }),
    'إعلان عقار، بدون سعر',
  ],
])('formatAdSummary describes %s', (_, ad, expected) => {
  expect(formatAdSummary(ad, new Catalog(catalogFixture))).toBe(expected);
});
