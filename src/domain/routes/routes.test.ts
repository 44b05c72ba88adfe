import { findReachedStop } from './arrival';
import { buildNavigationUrl } from './navigationUrl';
import { buildLegs, numberStops } from './timeline';

const YARD = { name: 'Yard', lat: 36, lon: -96, dwellMinutes: 30 };
const DEPOT = { name: 'Depot (north) & dock', lat: 35.2, lon: -101.8, dwellMinutes: 30 };
const arrivedAt = '2026-06-10T14:00:00Z';

function moveNorth(position, meters) {
  return { lat: position.lat + meters / 111_195, lon: position.lon };
}

describe('findReachedStop', () => {
  test('finds a stop at 149 m', () => {
    expect(findReachedStop(numberStops([YARD]), moveNorth(YARD, 149))?.sequence).toBe(1);
  });

  test('finds nothing at 151 m', () => {
    expect(findReachedStop(numberStops([YARD]), moveNorth(YARD, 151))).toBeUndefined();
  });

  test('finds a stop out of order', () => {
    expect(findReachedStop(numberStops([YARD, DEPOT]), DEPOT)?.sequence).toBe(2);
  });

  test('ignores the end of a round trip at its start', () => {
    expect(
      findReachedStop(numberStops([{ ...YARD, arrivedAt }, DEPOT, YARD]), YARD),
    ).toBeUndefined();
  });

  test('finds the end of a round trip once it is next', () => {
    const stops = numberStops([{ ...YARD, arrivedAt }, { ...DEPOT, arrivedAt }, YARD]);

    expect(findReachedStop(stops, YARD)?.sequence).toBe(3);
  });
});

test('buildLegs drops the rests before a stop that was reached after the schedule', () => {
  const schedule = {
    entries: [
      { kind: 'break', sequence: 1 },
      { kind: 'stop', sequence: 1 },
    ],
  };

  const [leg] = buildLegs(numberStops([{ ...YARD, arrivedAt }]), schedule);

  expect(leg.rests).toEqual([]);
});

test.each([
  ['android', 'geo:35.200000,-101.800000?q=35.200000,-101.800000(Depot%20north%20%26%20dock)'],
  ['ios', 'https://maps.apple.com/?daddr=35.200000,-101.800000&dirflg=d'],
])('buildNavigationUrl on %s', (platform, expected) => {
  expect(buildNavigationUrl(platform, DEPOT)).toBe(expected);
});
