import { describeLocation } from './describeLocation';

test.each([
  [35.412, -99.475, '4 mi W Elk City, OK'],
  [35.412, -99.404, 'Elk City, OK'],
  [35.48, -99.32, '7 mi NE Elk City, OK'],
  [61.218, -149.9, 'Anchorage, AK'],
])('names %d, %d as "%s"', (lat, lon, expected) => {
  expect(describeLocation({ lat, lon })).toBe(expected);
});

test('names nothing far from any US town', () => {
  expect(describeLocation({ lat: 0, lon: 0 })).toBeUndefined();
});
