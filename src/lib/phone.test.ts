import { extractNationalNumber } from './phone';

test.each([
  '٥٥١٢٣٤٥٦',
  '+965 5512 3456',
  '0096555123456',
  '5512-3456',
  '\u202a(+965) 55123456\u202c',
])('%j gives the national number', (text) => {
  expect(extractNationalNumber(text)).toBe('55123456');
});

test('a national number that starts with 965 is kept whole', () => {
  expect(extractNationalNumber('96512345')).toBe('96512345');
});
