import { countCodePoints, limitDescription } from './description';

test('an emoji counts as one character, as on the server', () => {
  expect(countCodePoints('بيت🏠')).toBe(4);
});

test('text within the limit is unchanged', () => {
  expect(limitDescription('', '🚗'.repeat(500))).toBe('🚗'.repeat(500));
});

test('pasted text is cut at 500 without splitting an emoji', () => {
  expect(limitDescription('', `a${'🚗'.repeat(600)}`)).toBe(`a${'🚗'.repeat(499)}`);
});

test('repeating the last character at the limit changes nothing', () => {
  expect(limitDescription('a'.repeat(500), 'a'.repeat(501))).toBe('a'.repeat(500));
});

test('a paste in the middle is cut, and the end of the text is kept', () => {
  const start = 'a'.repeat(495);

  expect(limitDescription(`${start}end`, `${start}12345end`)).toBe(`${start}12end`);
});
