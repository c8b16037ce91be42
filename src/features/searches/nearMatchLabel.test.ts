import { Catalog } from '@/features/catalog';
import { buildAd, buildCarAd } from '@/testing/adFixtures';
import { catalogFixture } from '@/testing/fixtures';

import { formatNearMatchLabel } from './nearMatchLabel';

const catalog = new Catalog(catalogFixture);

test.each([
  ['price', '+30', buildAd(), 'الإيجار أعلى من حدّك بـ 30 د.ك'],
  ['price', '+1200', buildCarAd(), 'السعر أعلى من حدّك بـ 1,200 د.ك'],
  ['mileage', '+15000', buildCarAd(), 'الممشى أعلى من حدّك بـ 15,000 كم'],
  ['rooms', '+1', buildAd(), 'أكثر من طلبك بغرفة'],
  ['rooms', '-1', buildAd(), 'أقل من طلبك بغرفة'],
  ['year', '+1', buildCarAd(), 'أحدث من طلبك بسنة'],
  ['year', '-1', buildCarAd(), 'أقدم من طلبك بسنة'],
  ['area', 'salwa', buildAd(), 'منطقة أخرى بنفس المحافظة: سلوى'],
] as const)('a missed %s of %s is explained', (missedField, missedBy, ad, expectedLabel) => {
  expect(formatNearMatchLabel(catalog, { ad, missedField, missedBy })).toBe(expectedLabel);
});
