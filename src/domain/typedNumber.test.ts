import fc from 'fast-check';
import { parseTypedNumber } from './typedNumber';

test.each([
  ['123,456', 'en', 123456],
  [' 123456 ', 'en', 123456],
  ['123\u00a0456', 'en', 123456],
  ['1,234.5', 'en', 1234.5],
  ['.5', 'en', 0.5],
  ['-10', 'en', -10],
  ['1.234,5', 'es', 1234.5],
  ['1,234.5', 'es', 1234.5],
  ['0,125', 'es', 0.125],
] as const)('parses "%s" in %s as %d', (text, locale, value) => {
  expect(parseTypedNumber(text, locale)).toEqual({ value });
});

test.each([
  [' ', 'en', 'required'],
  ['-', 'en', 'invalid'],
  ['1e5', 'en', 'invalid'],
  ['12,34,56', 'en', 'invalid'],
  ['1,5', 'en', 'ambiguous'],
  ['1.234', 'es', 'ambiguous'],
] as const)('reports "%s" in %s as %s', (text, locale, error) => {
  expect(parseTypedNumber(text, locale)).toEqual({ error });
});

test('a limit on fraction digits resolves an ambiguous mark to grouping', () => {
  expect(parseTypedNumber('123.456', 'es', 1)).toEqual({ value: 123456 });
});

test('any text gives a finite value or an error', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- e\u00a0'), maxLength: 30 });
  const property = fc.property(texts, fc.constantFrom('en', 'es'), (text, locale) => {
    const result = parseTypedNumber(text, locale);

    expect('error' in result || Number.isFinite(result.value)).toBe(true);
  });

  fc.assert(property, { seed: 395, numRuns: 2000 });
});
