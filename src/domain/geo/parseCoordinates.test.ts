import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './parseCoordinates';

const SEEDED = { seed: 20260610, numRuns: 2000 };

test.each([
  '35.2, -101.8',
  '35.2 -101.8',
  '35.2,-101.8',
  ' (35.2, −101.8)\n',
  '35.2° N, 101.8° W',
  '35.2n 101.8w',
  '35.2° N, 101.8° O',
  'N 35.2, W 101.8',
  `35°12'00.0"N 101°48'00.0"W`,
  '35° 12′ N, 101° 48′ W',
  'https://www.google.com/maps/@35.2,-101.8,15z',
  'https://www.google.com/maps/place/Amarillo/@35.1,-101.9,11z/data=!4m6!3m5!8m2!3d35.2!4d-101.8!16s',
  "https://www.google.com/maps/place/35%C2%B012'00.0%22N+101%C2%B048'00.0%22W/@35.1,-101.9,17z",
  'https://www.google.com/maps/search/?api=1&query=35.2%2C-101.8',
  'https://www.google.com/maps/search/35.2,+-101.8?entry=tts',
  'https://www.google.com/maps/dir/36.1,-96/35.2,-101.8/@35.6,-98.9,7z',
  'https://www.google.com/maps/dir/?api=1&origin=36.1,-96&destination=35.2,-101.8',
  'maps.google.com/?q=loc:35.2,-101.8',
  'https://maps.apple.com/?ll=35.2,-101.8&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=35.2%2C-101.8&name=Marked%20Location',
  'https://maps.apple.com/?saddr=36.1,-96&daddr=35.2,-101.8',
  'Amarillo DC\nhttps://maps.apple.com/?ll=35.2,-101.8',
  'geo:35.2,-101.8',
  'geo:0,0?q=35.2,-101.8(Amarillo%20DC)',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 35.2, lon: -101.8 });
});

test.each([
  '',
  'Amarillo, TX',
  '35.2',
  '-101.8, 35.2',
  '35.2, -181',
  '35,2 -101,8',
  '35.2, -101.8, 12',
  '-35.2° N, 101.8° W',
  '35.2° N, 101.8° N',
  `35°61'N 101°48'W`,
  'https://maps.app.goo.gl/Ab12Cd34',
  'https://maps.apple.com/?q=Amarillo',
  'https://maps.apple.com/?ll=%E0%A4%A',
  'https://www.google.com/maps/dir/Tulsa/Amarillo/@35.6,-98.9,7z',
  'geo:0,0?q=Amarillo',
])('refuses %j', text => {
  expect(parseCoordinates(text)).toBeUndefined();
});

test('formatted coordinates parse back to the same position', () => {
  const createDegrees = limit =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: createDegrees(90), lon: createDegrees(180) }), position => {
      expect(parseCoordinates(formatCoordinates(position))).toEqual(position);
    }),
    SEEDED,
  );
});

test('any text gives a valid position or undefined', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'https://maps.apple.com/?ll=',
      'geo:',
      '/@',
      '!3d',
      '!4d',
      '%',
      '°',
      "'",
      'N',
      'W',
      ',',
      ' ',
      '-',
      '.',
    ),
    fc.nat(200).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const { lat, lon } = parseCoordinates(fragments.join('')) ?? { lat: 0, lon: 0 };
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lon)).toBeLessThanOrEqual(180);
    }),
    SEEDED,
  );
});
