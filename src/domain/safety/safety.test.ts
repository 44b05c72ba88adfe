import { parseEventLocation } from './eventLocation';
import { needsPostTrip } from './postTrip';
import { shouldOpenRecap } from './recap';
import { applySafetyResponses, countOpenSafetyItems, findUnviewedMaterial } from './responses';
import { listChartLines } from './score';

function buildItem(occurredAt, payload) {
  return { id: occurredAt, deviceId: 'phone', occurredAt, payload };
}

describe('shouldOpenRecap', () => {
  const TWO_PM_IN_CHICAGO = '2026-06-10T19:00:00Z';
  const now = Date.parse(TWO_PM_IN_CHICAGO) / 1000;
  const context = { now, deviceId: 'phone', timezone: 'America/Chicago', isOfficerLocked: false };
  const buildChange = (details = {}) =>
    buildItem(TWO_PM_IN_CHICAGO, { status: 'OFF', origin: 'driver', ...details });

  test('opens at an Off Duty at 14:00', () => {
    expect(shouldOpenRecap(buildChange(), { ...context, lastRecapDate: '2026-06-09' })).toBe(true);
  });

  test.each([
    ['before 14:00 on the phone', { timezone: 'America/Denver' }],
    ['a second time in a day', { lastRecapDate: '2026-06-10' }],
    ['for a change from another phone', { deviceId: 'tablet' }],
    ['for a restored change', { now: now + 600 }],
    ['under the officer lock', { isOfficerLocked: true }],
  ])('does not open %s', (_name, overrides) => {
    expect(shouldOpenRecap(buildChange(), { ...context, ...overrides })).toBe(false);
  });

  test.each([{ status: 'SB' }, { specialCategory: 'personalConveyance' }, { origin: 'edit' }])(
    'does not open for %j',
    details => {
      expect(shouldOpenRecap(buildChange(details), context)).toBe(false);
    },
  );
});

describe('applySafetyResponses', () => {
  const noResponses = { acknowledgements: [], comments: [], completions: [], trainingViews: [] };
  const summary = {
    events: [{ id: 'event', driverComment: 'Stored', commentedAt: '2026-06-10T12:00:00Z' }],
    coachingTasks: [{ id: 'task' }],
  };

  test('closes the items that the driver answered offline', () => {
    const responses = {
      ...noResponses,
      acknowledgements: [buildItem('2026-06-10T13:00:00Z', { eventId: 'event' })],
      completions: [buildItem('2026-06-10T13:00:00Z', { coachingTaskId: 'task' })],
    };

    expect(countOpenSafetyItems(summary)).toBe(2);
    expect(countOpenSafetyItems(applySafetyResponses(summary, responses))).toBe(0);
  });

  test('counts a module that was viewed offline', () => {
    const coachingTasks = [{ id: 'task', module: { id: 'module', isViewed: false } }];
    const trainingViews = [buildItem('2026-06-10T13:00:00Z', { moduleId: 'module' })];

    const result = applySafetyResponses(
      { events: [], coachingTasks },
      { ...noResponses, trainingViews },
    );

    expect(result.coachingTasks[0].module.isViewed).toBe(true);
  });

  test.each([
    ['2026-06-10T11:00:00Z', 'Stored'],
    ['2026-06-10T13:00:00Z', 'Local'],
  ])('shows the later comment when the local one is from %s', (occurredAt, expectedComment) => {
    const comments = [buildItem(occurredAt, { eventId: 'event', text: 'Local' })];

    expect(
      applySafetyResponses(summary, { ...noResponses, comments }).events[0].driverComment,
    ).toBe(expectedComment);
  });
});

describe('findUnviewedMaterial', () => {
  const event = { media: { kind: 'video', fileId: 'clip' } };

  test.each([
    ['a note alone', {}, undefined, undefined],
    ['an unwatched clip', { event }, undefined, 'clip'],
    ['a replaced clip', { event }, 'earlier-clip', 'clip'],
    [
      'a watched clip and an unviewed module',
      { event, module: { isViewed: false } },
      'clip',
      'training',
    ],
    [
      'a watched clip and a viewed module',
      { event, module: { isViewed: true } },
      'clip',
      undefined,
    ],
  ])('with %s', (_name, task, watchedFileId, expected) => {
    expect(findUnviewedMaterial(task, watchedFileId)).toBe(expected);
  });
});

describe('needsPostTrip', () => {
  const start = '2026-06-10T12:00:00Z';
  const driving = [buildItem(start, { status: 'D', start })];
  const buildPostTrip = occurredAt => buildItem(occurredAt, { type: 'post', vehicleId: 'truck' });

  test('is true when the last report predates the driving', () => {
    expect(needsPostTrip(driving, [buildPostTrip('2026-06-09T22:00:00Z')], 'truck')).toBe(true);
  });

  test('is false once a report follows the driving', () => {
    expect(needsPostTrip(driving, [buildPostTrip('2026-06-10T22:00:00Z')], 'truck')).toBe(false);
  });
});

test('a day without a score splits the chart line', () => {
  expect(listChartLines([{ score: 100 }, {}, { score: 90 }])).toEqual([
    [{ x: 0, y: 0 }],
    [{ x: 1, y: 0.5 }],
  ]);
});

test('typed coordinates are kept and named', () => {
  expect(parseEventLocation('35.51, -98.97')).toEqual({
    lat: 35.51,
    lon: -98.97,
    locationName: expect.stringContaining('Clinton, OK'),
  });
});

test('other typed text is the location name', () => {
  expect(parseEventLocation(' Exit 65 ')).toEqual({ locationName: 'Exit 65' });
});
