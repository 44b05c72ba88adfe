import { buildItem } from '../../../test/builders';
import { sumDistanceKm } from './distance';

const DATE = '2026-06-10';

function buildDistance(deviceId, distanceKm, date = DATE) {
  return buildItem('distance', { date, distanceKm }, { deviceId });
}

test('takes the greatest total of one phone', () => {
  expect(sumDistanceKm([buildDistance('a', 80), buildDistance('a', 50)], DATE)).toBe(80);
});

test('adds the totals of two phones', () => {
  expect(sumDistanceKm([buildDistance('a', 80), buildDistance('b', 50)], DATE)).toBe(130);
});

test('leaves out other days', () => {
  expect(sumDistanceKm([buildDistance('a', 80, '2026-06-09')], DATE)).toBe(0);
});
