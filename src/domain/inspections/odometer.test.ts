import { convertFromKm } from '../distance';
import { parseOdometer } from './odometer';

test.each([
  ['123,456', 'km', { odometerKm: 123456 }],
  [' 123456 ', 'km', { odometerKm: 123456 }],
  ['0', 'km', { odometerKm: 0 }],
  ['3000000', 'km', { odometerKm: 3000000 }],
  ['100,000.4', 'mi', { odometerKm: 160935 }],
  ['-1', 'km', { error: 'range' }],
  ['3000001', 'km', { error: 'range' }],
  ['1864114', 'mi', { error: 'range' }],
  ['123.456', 'mi', { error: 'ambiguous' }],
] as const)('parses "%s" %s as %j', (text, unit, expected) => {
  expect(parseOdometer(text, 'en', unit)).toEqual(expected);
});

test('whole miles survive storage as whole kilometers', () => {
  const readings = Array.from({ length: 1000 }, (_, index) => 123_000 + index);

  const entries = readings.map(miles => parseOdometer(String(miles), 'en', 'mi'));

  expect(entries.map(entry => Math.round(convertFromKm(entry.odometerKm, 'mi')))).toEqual(readings);
});
