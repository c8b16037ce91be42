import { priceGuidanceFixture } from '@/testing/adFixtures';

import { getBarPositionPercent, getPriceVerdict } from './priceGuidance';

test.each([
  [279, 'below'],
  [280, 'within'],
  [340, 'within'],
  [341, 'above'],
])('a price of %i is %s a range of 280 to 340', (price, expected) => {
  expect(getPriceVerdict(price, priceGuidanceFixture)).toBe(expected);
});

test.each([
  [1, 3],
  [280, 25],
  [340, 75],
  [9_999_999, 97],
])('a price of %i lies at %i percent of the bar', (price, expected) => {
  expect(getBarPositionPercent(price, priceGuidanceFixture)).toBe(expected);
});

test('a price equal to every comparable price lies at the centre', () => {
  const guidance = { ...priceGuidanceFixture, lowPrice: 300, medianPrice: 300, highPrice: 300 };

  expect(getBarPositionPercent(300, guidance)).toBe(50);
});
