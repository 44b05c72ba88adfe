import { buildStatusChange } from '../../test/builders';
import { listExpiredRecords } from './records';

const DAY_MINUTES = 24 * 60;

function buildOldRecord(daysAgo, state = 'synced') {
  return { item: buildStatusChange('OFF', daysAgo * DAY_MINUTES), state };
}

test('the status in force before the retained period is kept', () => {
  const records = [buildOldRecord(50), buildOldRecord(40), buildOldRecord(1)];

  expect(listExpiredRecords(records, Date.now())).toEqual([records[0]]);
});

test('an unsent record never expires', () => {
  const records = [
    buildOldRecord(90, 'queued'),
    buildOldRecord(80, 'rejected'),
    buildOldRecord(40),
  ];

  expect(listExpiredRecords(records, Date.now())).toEqual([]);
});
