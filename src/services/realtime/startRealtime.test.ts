import { buildSession, buildStatusChange, createId } from '../../../test/builders';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { OFFICER_LOCK } from '../../store/officerLockSelectors';
import { conversationShown } from '../../store/realtimeSlice';

/** Signs in on a phone whose first socket is ready. `sockets` lists every socket that it opens. */
async function connectPhone(options?) {
  const phone = new TestPhone();
  const sockets = [];
  phone.server.handlers['GET /missed-pushes'] = () => [];
  await phone.launch();
  phone.runtime.native.openSocket = socketOptions => {
    sockets.push({ ...socketOptions, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  const session = await phone.signIn(options);
  const receiveEvent = (type, payload?) => {
    sockets.at(-1).onMessage(JSON.stringify({ type, payload }));
    return advanceTime();
  };
  await receiveEvent('ready');
  return { phone, session, sockets, receiveEvent };
}

function buildPush(category = 'message') {
  const data = {
    notificationId: createId(),
    category,
    screen: 'Messages',
    params: {},
    createdAt: new Date().toISOString(),
  };
  return { title: 'Dana Cole', body: 'Door 14', data };
}

function listPushes(phone) {
  return phone.simulator.state.displayedNotifications.filter(({ channel }) =>
    channel.id.startsWith('push-'),
  );
}

function countRequests(phone, expectedRoute) {
  return phone.server.requests.filter(({ route }) => route === expectedRoute).length;
}

test.each([
  ['data:changed', { tags: ['Vehicles', 'UnknownTag'] }],
  ['ready', undefined],
])('%s reloads the data in use', async (type, payload) => {
  const { phone, receiveEvent } = await connectPhone();
  const previousCount = countRequests(phone, 'GET /vehicles');

  await receiveEvent(type, payload);

  expect(countRequests(phone, 'GET /vehicles')).toBe(previousCount + 1);
});

test('an unanswered ping replaces the socket', async () => {
  const { sockets } = await connectPhone();

  await advanceTime(25_000 + 10_000 + 2000);

  expect(sockets[0].send).toHaveBeenCalledWith('ping');
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('an answered ping keeps the socket', async () => {
  const { sockets, receiveEvent } = await connectPhone();
  await advanceTime(25_000);

  await receiveEvent('pong');
  await advanceTime(20_000);

  expect(sockets).toHaveLength(1);
});

test('a second failure waits longer than the first', async () => {
  const { sockets } = await connectPhone();
  sockets[0].onClose();
  await advanceTime(2000);

  sockets[1].onClose();
  await advanceTime(1999);
  expect(sockets).toHaveLength(2);
  await advanceTime(2001);

  expect(sockets).toHaveLength(3);
});

test('a socket that the server closes reveals a deactivation', async () => {
  const { phone, sockets } = await connectPhone();
  phone.server.refuse('POST /auth/refresh', 403, 'account_deactivated');

  sockets[0].onClose();
  await advanceTime(2100);

  expect(phone.getState().session.account.status).toBe('deactivated');
});

test('signing out closes the socket and removes the notifications', async () => {
  const { phone, sockets, receiveEvent } = await connectPhone();
  await receiveEvent('push', buildPush());

  await phone.runtime.session.signOut();
  await advanceTime(60_000);

  expect(sockets.at(-1).close).toHaveBeenCalled();
  expect(listPushes(phone)).toEqual([]);
});

test.each([
  ['D', 'message', true],
  ['SB', 'message', true],
  ['ON', 'message', false],
  ['D', 'sos', false],
])('in status %s, a %s push is silent: %s', async (status, category, isSilent) => {
  const { phone, receiveEvent } = await connectPhone({ items: [buildStatusChange(status, 5)] });

  await receiveEvent('push', buildPush(category));

  expect(listPushes(phone).map(({ channel }) => channel.isSilent === true)).toEqual([isSilent]);
});

test('a message for the visible conversation shows no notification', async () => {
  const { phone, session, receiveEvent } = await connectPhone();
  phone.runtime.store.dispatch(conversationShown(session.user.id));

  await receiveEvent('push', buildPush());

  expect(listPushes(phone)).toEqual([]);
});

test('a push under the officer lock waits until the lock ends', async () => {
  const { phone, receiveEvent } = await connectPhone();
  const push = buildPush();
  phone.server.handlers['GET /missed-pushes'] = () => [push];
  await phone.services.localValues.set(OFFICER_LOCK, true);

  await receiveEvent('push', push);
  expect(listPushes(phone)).toEqual([]);
  await phone.services.localValues.remove(OFFICER_LOCK);
  await advanceTime();

  expect(listPushes(phone)).toHaveLength(1);
});

test('reconnecting shows a missed push, and not one that was shown already', async () => {
  const { phone, receiveEvent } = await connectPhone({
    session: buildSession({ role: 'manager' }),
  });
  const [shownPush, missedPush] = [buildPush(), buildPush()];
  await receiveEvent('push', shownPush);
  phone.simulator.update({ displayedNotifications: [] });
  phone.server.handlers['GET /missed-pushes'] = () => [shownPush, missedPush];

  await receiveEvent('ready');

  expect(listPushes(phone).map(({ id }) => id)).toEqual([missedPush.data.notificationId]);
});
