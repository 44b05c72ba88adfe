import { buildItem, buildStatusChange, createId, getNow } from '../../test/builders';
import { buildChangeAt, YESTERDAY } from '../../test/logbookBuilders';
import { TestPhone } from '../../test/TestPhone';
import { selectDutyStatus } from '../store/logbookSelectors';
import { selectCoDriver } from '../store/logDaySelectors';
import { certifyDay, recordEdit } from './logbookActions';

test.each([
  [true, 'SB'],
  [false, 'ON'],
])(
  'a Sleeper edit with reachesPresent %s leaves the status %s',
  async (reachesPresent, expected) => {
    const phone = new TestPhone();
    await phone.signIn({ items: [buildStatusChange('ON', 120)] });

    await recordEdit(phone.services, {
      status: 'SB',
      start: getNow() - 600,
      end: getNow(),
      editReason: 'Forgot',
      reachesPresent,
    });

    expect(selectDutyStatus(phone.getState())).toBe(expected);
  },
);

test('a signed day keeps its fields when an earlier day changes', async () => {
  const phone = new TestPhone();
  await phone.signIn({
    items: [
      buildChangeAt('ON', '06:00'),
      buildItem('logDayDetails', { date: '2026-06-08', coDriver: 'Luis Torres' }),
    ],
  });
  await certifyDay(phone.services, YESTERDAY, createId());

  await phone.services.outbox.enqueue('logDayDetails', {
    date: '2026-06-08',
    coDriver: 'Hana Kim',
  });

  expect(selectCoDriver(phone.getState(), YESTERDAY)).toBe('Luis Torres');
});
