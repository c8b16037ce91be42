import { validationStrings } from '@/i18n/validation';

import { numberRules, parseNumberInput } from './numberInput';

test.each([
  ['3,500', 3500],
  ['٣٬٥٠٠', 3500],
  ['٣،٥٠٠', 3500],
  ['۳۵۰۰', 3500],
  ['350.000', 350],
  ['٣٥٠٫٠٠٠', 350],
  [' 3 500\u200f', 3500],
  ['', null],
])('the price %j is read as %j', (text, expectedValue) => {
  expect(parseNumberInput(text, numberRules.price)).toEqual({ value: expectedValue });
});

test('a price with fils asks for whole dinars', () => {
  expect(parseNumberInput('3.500', numberRules.price).error).toBe(
    validationStrings.fractionalPrice,
  );
});

test('a mileage of 120.000 is refused instead of being read as 120', () => {
  expect(parseNumberInput('120.000', numberRules.mileage).error).toBe(
    validationStrings.fractionalNumber,
  );
});

test.each(['abc', '-5', '1e3', '35,00'])('%j is not a number', (text) => {
  expect(parseNumberInput(text, numberRules.price).error).toBe(validationStrings.notANumber);
});

test('a price out of range names the limits', () => {
  expect(parseNumberInput('0', numberRules.price).error).toBe('اكتب رقماً من 1 إلى 9,999,999');
});

test('the limits of a year have no thousands separator', () => {
  expect(parseNumberInput('1979', numberRules.year).error).toContain('1980');
});
