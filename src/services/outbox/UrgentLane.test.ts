import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { selectQueuedRecords } from '../../store/recordSelectors';

async function signInOnNewPhone() {
  const phone = new TestPhone();
  const { user } = await phone.signIn();
  const listUploads = () =>
    phone.server.requests
      .filter(({ route, body }) => route === 'POST /sync' && body.items.length > 0)
      .map(({ body }) => body.items.map(({ kind }) => kind));
  const sendMessage = () =>
    phone.services.outbox.enqueue('message', { driverId: user.id, text: 'Hello' });
  return { phone, listUploads, sendMessage };
}

test('an SOS and its cancellation go ahead of the queue, in a request of their own', async () => {
  const { phone, listUploads, sendMessage } = await signInOnNewPhone();
  await phone.setOnline(false);
  await sendMessage();
  const flag = await phone.services.outbox.enqueue('sosFlag', {});
  await phone.services.outbox.enqueue('sosCancellation', { sosId: flag.id });
  await advanceTime();

  await phone.setOnline(true);

  expect(listUploads()).toEqual([['sosFlag', 'sosCancellation'], ['message']]);
});

test('an SOS does not wait for a request in progress', async () => {
  const { phone, sendMessage } = await signInOnNewPhone();
  const handleSync = phone.server.handlers['POST /sync'];
  phone.server.handlers['POST /sync'] = () => new Promise(() => undefined);
  await sendMessage();
  await advanceTime();
  phone.server.handlers['POST /sync'] = handleSync;

  await phone.services.outbox.enqueue('sosFlag', {});
  await advanceTime();

  expect(selectQueuedRecords(phone.getState()).map(({ item }) => item.kind)).toEqual(['message']);
});

test('an SOS retries every 10 seconds, however long the outage is', async () => {
  const { phone } = await signInOnNewPhone();
  const attemptTimesMs = [];
  phone.server.handlers['POST /sync'] = ({ body }) => {
    attemptTimesMs.push(...body.items.map(() => Date.now()));
    throw new Error('no route to host');
  };

  await phone.services.outbox.enqueue('sosFlag', {});
  await advanceTime(300_000);

  const intervalsMs = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - attemptTimesMs[index]);
  expect(intervalsMs).toEqual(Array(30).fill(10_000));
});

test('a queued SOS is sent after a restart', async () => {
  const { phone, listUploads } = await signInOnNewPhone();
  await phone.setOnline(false);
  await phone.services.outbox.enqueue('sosFlag', {});
  await phone.launch();

  await phone.setOnline(true);

  expect(listUploads()).toEqual([['sosFlag']]);
});
