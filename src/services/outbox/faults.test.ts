import fc from 'fast-check';
import { buildSession, buildStatusChange } from '../../../test/builders';
import { FakeServer } from '../../../test/FakeServer';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { selectDutyEvents, selectDutyStatus } from '../../store/logbookSelectors';
import { selectQueuedRecords } from '../../store/recordSelectors';
import { changeDutyStatus } from '../dutyStatus';

const STATUSES = ['ON', 'OFF', 'SB'];

function listIds(items) {
  return items
    .filter(({ kind }) => kind === 'dutyEvent')
    .map(({ id }) => id)
    .sort();
}

/** Makes the app hang for good at its `writeIndex`-th write, before or after the disk has taken it. */
function killAtWrite(phone, writeIndex, isWritten) {
  const { multiSet } = phone.storage;
  let writeCount = 0;
  phone.storage.multiSet = async entries => {
    const index = writeCount++;
    if (index < writeIndex || (index === writeIndex && isWritten)) {
      await multiSet(entries);
    }
    return index < writeIndex ? undefined : new Promise(() => {});
  };
  return () => (phone.storage.multiSet = multiSet);
}

// Each change writes three times: queued, synced, and the cursor.
const killPoints = Array.from({ length: 3 * STATUSES.length }, (_, index) => [
  [index, false],
  [index, true],
]).flat();

test.each(killPoints)(
  'a kill at write %i (on disk: %s) loses and doubles nothing',
  async (writeIndex, isWritten) => {
    const phone = new TestPhone();
    const session = await phone.signIn();
    const restoreStorage = killAtWrite(phone, writeIndex, isWritten);
    const acknowledged = [];
    for (const status of STATUSES) {
      changeDutyStatus(phone.services, { status }).then(item => acknowledged.push(item));
      await advanceTime(2000);
    }

    restoreStorage();
    await phone.launch();

    const serverIds = listIds(phone.server.listItems(session.user.id));
    expect(serverIds).toEqual(expect.arrayContaining(listIds(acknowledged)));
    expect(listIds(selectDutyEvents(phone.getState()))).toEqual(serverIds);
  },
);

test('a failed read shows an error instead of empty clocks, and a retry recovers', async () => {
  const phone = new TestPhone();
  await phone.signIn({ items: [buildStatusChange('SB', 60)] });
  await phone.setOnline(false);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  await phone.launch();
  expect(phone.getState().records.loadStatus).toBe('failed');

  await phone.runtime.userScope.open();

  expect(selectDutyStatus(phone.getState())).toBe('SB');
});

test('two phones converge, whichever responses are lost', async () => {
  const steps = fc.array(
    fc.record({
      phoneIndex: fc.nat(1),
      status: fc.constantFrom(...STATUSES),
      isResponseLost: fc.boolean(),
    }),
    { minLength: 3 },
  );
  const property = fc.asyncProperty(steps, async changes => {
    const server = new FakeServer();
    const session = buildSession();
    const phones = [new TestPhone(server), new TestPhone(server)];
    for (const phone of phones) {
      await phone.signIn({ session });
    }
    const handleSync = server.handlers['POST /sync'];
    const recorded = [];
    for (const { phoneIndex, status, isResponseLost } of changes) {
      server.handlers['POST /sync'] = request => {
        const response = handleSync(request);
        return isResponseLost ? Promise.reject(new Error('response lost')) : response;
      };
      recorded.push(await changeDutyStatus(phones[phoneIndex].services, { status }));
      await advanceTime(500);
    }

    server.handlers['POST /sync'] = handleSync;
    for (const phone of [...phones, ...phones]) {
      await phone.services.outbox.flush();
    }

    for (const phone of phones) {
      expect(listIds(selectDutyEvents(phone.getState()))).toEqual(listIds(recorded));
      phone.runtime.stop();
    }
  });

  await fc.assert(property, { seed: 395, numRuns: 15 });
});

test('a full queue survives an expired token', async () => {
  const phone = new TestPhone();
  const session = await phone.signIn();
  const handleSync = phone.server.handlers['POST /sync'];
  phone.server.refuse('POST /sync', 401, 'unauthenticated');
  for (let index = 0; index < 120; index += 1) {
    await changeDutyStatus(phone.services, { status: STATUSES[index % STATUSES.length] });
  }
  await advanceTime();

  phone.server.handlers['POST /sync'] = handleSync;
  await phone.signIn({ session });

  expect(listIds(phone.server.listItems(session.user.id))).toHaveLength(120);
  expect(selectQueuedRecords(phone.getState())).toEqual([]);
});

test('a clock tick writes nothing', async () => {
  const phone = new TestPhone();
  await phone.signIn({ items: [buildStatusChange('OFF', 60)] });
  await phone.render();
  await advanceTime(5000);
  const writes = [jest.spyOn(phone.storage, 'multiSet'), jest.spyOn(phone.storage, 'setItem')];

  await advanceTime(20_000);

  expect(writes.flatMap(write => write.mock.calls)).toEqual([]);
});
