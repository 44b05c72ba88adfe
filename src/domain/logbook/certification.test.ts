import { buildItem, createId, FLEET } from '../../../test/builders';
import {
  buildChangeAt,
  buildDayFromItems,
  buildOffDutyEdit,
  YESTERDAY,
} from '../../../test/logbookBuilders';
import { findCertifyObstacle, listUnsignedDates } from './certification';
import { groupLogRecords } from './logRecords';

const TODAY = '2026-06-10';
const TWO_DAYS_AGO = '2026-06-08';

function buildSignedDays() {
  const events = [buildChangeAt('ON', '06:00', { date: TWO_DAYS_AGO })];
  const certifications = [TWO_DAYS_AGO, YESTERDAY].map(date =>
    buildItem('certification', {
      date,
      eventIds: buildDayFromItems(events, date).signing.recordIds,
      signatureFileId: createId(),
    }),
  );
  return [...events, ...certifications];
}

function listUnsigned(items) {
  return listUnsignedDates(groupLogRecords(items), TODAY, FLEET.timezone);
}

test('days before the first event need no signature', () => {
  expect(listUnsigned([buildChangeAt('ON', '06:00')])).toEqual([YESTERDAY]);
});

test('a status change on a later day leaves a certification in force', () => {
  expect(
    listUnsigned([...buildSignedDays(), buildChangeAt('OFF', '00:00', { date: TODAY })]),
  ).toEqual([]);
});

test('an edit clears the certification of each day that it touches', () => {
  expect(
    listUnsigned([...buildSignedDays(), buildOffDutyEdit('22:00', '04:00', TWO_DAYS_AGO)]),
  ).toEqual([TWO_DAYS_AGO, YESTERDAY]);
});

test('an edit that ends at midnight leaves the next day signed', () => {
  expect(
    listUnsigned([...buildSignedDays(), buildOffDutyEdit('22:00', '00:00', TWO_DAYS_AGO)]),
  ).toEqual([TWO_DAYS_AGO]);
});

test('a late event that changes the status at midnight clears the next day too', () => {
  expect(
    listUnsigned([...buildSignedDays(), buildChangeAt('SB', '22:00', { date: TWO_DAYS_AGO })]),
  ).toEqual([TWO_DAYS_AGO, YESTERDAY]);
});

test('a change of fields clears the certification of its day', () => {
  expect(
    listUnsigned([
      ...buildSignedDays(),
      buildItem('logDayDetails', { date: YESTERDAY, trailer: 'T-88' }),
    ]),
  ).toEqual([YESTERDAY]);
});

test.each([
  ['OFF', undefined],
  ['ON', 'stillOnDuty'],
])('certifying today in status %s meets obstacle %s', (status, expected) => {
  expect(findCertifyObstacle({ state: 'unsigned', recordIds: [] }, true, status)).toBe(expected);
});
