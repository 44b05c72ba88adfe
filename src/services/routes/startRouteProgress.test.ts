import { getTimestampMinutesAgo } from '../../../test/builders';
import { buildRoute, DEPOT, signInWithRoute, YARD } from '../../../test/routes';
import { advanceTime } from '../../../test/TestPhone';
import { selectRoutes, selectStopArrivals } from '../../store/routeSelectors';

const FIX_DELAY_MS = 10_000;

async function moveTo(phone, { lat, lon }) {
  phone.simulator.setGps({ lat, lon });
  await advanceTime(FIX_DELAY_MS);
}

function getRoute(phone) {
  return selectRoutes(phone.getState())[0];
}

async function arriveAndUndo() {
  const phone = await signInWithRoute();
  await moveTo(phone, YARD);
  await phone.services.outbox.enqueue('stopArrival', {
    routeId: getRoute(phone).id,
    sequence: 1,
    arrived: false,
  });
  return phone;
}

test('fixes at a stop record one arrival', async () => {
  const phone = await signInWithRoute();

  await moveTo(phone, YARD);

  expect(selectStopArrivals(phone.getState()).map(item => item.payload)).toEqual([
    { routeId: getRoute(phone).id, sequence: 1, arrived: true },
  ]);
});

test('a route is finished offline and in the background', async () => {
  const phone = await signInWithRoute();
  await phone.setOnline(false);
  phone.simulator.update({ isForeground: false });

  await moveTo(phone, YARD);
  await moveTo(phone, DEPOT);

  expect(getRoute(phone).status).toBe('done');
});

test('an arrival in the background shows a notification', async () => {
  const phone = await signInWithRoute();
  phone.simulator.update({ isForeground: false });

  await moveTo(phone, YARD);

  expect(phone.simulator.state.displayedNotifications.map(({ title }) => title)).toContain(
    'Arrived at Tulsa yard',
  );
});

test('an undone arrival is not detected again at the stop', async () => {
  const phone = await arriveAndUndo();

  await advanceTime(FIX_DELAY_MS);

  expect(getRoute(phone).stops[0].arrivedAt).toBeUndefined();
});

test('an undo survives an offline restart at the stop', async () => {
  const phone = await arriveAndUndo();
  await phone.setOnline(false);

  await phone.launch();
  await advanceTime(FIX_DELAY_MS);

  expect(getRoute(phone).stops[0].arrivedAt).toBeUndefined();
});

test('an undone arrival is detected after leaving and returning', async () => {
  const phone = await arriveAndUndo();

  await moveTo(phone, { ...YARD, lat: YARD.lat + 0.01 });
  await moveTo(phone, YARD);

  expect(getRoute(phone).stops[0].arrivedAt).toBeDefined();
});

test.each([
  ['is due', 10, 'active'],
  ['starts tomorrow', -24 * 60, 'assigned'],
])(
  'at a stop of an assigned route that %s',
  async (_description, startMinutesAgo, expectedStatus) => {
    const phone = await signInWithRoute(
      buildRoute({ status: 'assigned', startsAt: getTimestampMinutesAgo(startMinutesAgo) }),
    );
    await phone.services.outbox.enqueue('dutyEvent', {
      status: 'ON',
      start: getTimestampMinutesAgo(0),
      origin: 'driver',
    });

    await moveTo(phone, YARD);

    expect(getRoute(phone).status).toBe(expectedStatus);
  },
);

test('ETAs are fetched again after a status change is sent', async () => {
  const phone = await signInWithRoute();
  phone.server.requests.length = 0;

  await phone.services.outbox.enqueue('dutyEvent', {
    status: 'ON',
    start: getTimestampMinutesAgo(0),
    origin: 'driver',
  });
  await advanceTime();

  expect(phone.server.requests.map(request => request.route)).toContain('GET /me/routes');
});
