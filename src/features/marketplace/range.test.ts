import { priceRangeStrings } from '@/i18n/marketplace';
import { numberRules } from '@/lib/numberInput';

import { formatRange, parseRange } from './range';

test.each([
  ['', '', {}],
  ['٣٬٥٠٠', '', { min: 3500 }],
  ['', '350.000', { max: 350 }],
  ['300', '300', { min: 300, max: 300 }],
  ['301', '300', null],
  ['abc', '300', null],
])('parseRange reads "%s" to "%s" as %j', (min, max, expected) => {
  expect(parseRange({ min, max }, numberRules.price).range).toEqual(expected);
});

test.each([
  [{}, null],
  [{ min: 200 }, 'من 200 د.ك'],
  [{ max: 4000 }, 'حتى 4,000 د.ك'],
  [{ min: 200, max: 400 }, '200 إلى 400 د.ك'],
  [{ min: 300, max: 300 }, '300 د.ك'],
])('formatRange writes %j as %s', (range, expected) => {
  expect(formatRange(range, priceRangeStrings)).toBe(expected);
});
