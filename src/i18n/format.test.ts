import { catalogStrings } from './catalog';
import { formatAge, formatDuration, formatPrice } from './format';

test.each([
  [0, 'استوديو'],
  [1, 'غرفة'],
  [2, 'غرفتان'],
  [3, '3 غرف'],
  [10, '10 غرف'],
  [11, '11 غرفة'],
  [100, '100 غرفة'],
  [103, '103 غرف'],
])('a count of %i takes the plural form %s', (count, expectedText) => {
  expect(catalogStrings.rooms(count)).toBe(expectedText);
});

test('a price has Western digits and thousands separators', () => {
  expect(formatPrice(1_234_567)).toBe('1,234,567 د.ك');
});

test('a duration pads its seconds', () => {
  expect(formatDuration(125.4)).toBe('2:05');
});

test.each([
  ['2027-01-10T12:00:30Z', 'الآن'],
  ['2027-01-10T11:59:30Z', 'الآن'],
  ['2027-01-10T11:55:00Z', 'قبل 5 دقائق'],
  ['2027-01-10T10:00:00Z', 'قبل ساعتين'],
  ['2027-01-09T11:00:00Z', 'قبل يوم'],
  ['2026-12-19T12:00:00Z', 'قبل 3 أسابيع'],
])('the age of %s at noon on 10 January is %s', (isoTime, expectedText) => {
  expect(formatAge(isoTime, Date.parse('2027-01-10T12:00:00Z'))).toBe(expectedText);
});
