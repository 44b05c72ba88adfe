import { readFileSync } from 'node:fs';
import { buildItem, FLEET } from '../../../test/builders';
import { buildChangeAt, YESTERDAY } from '../../../test/logbookBuilders';
import { findCertifyObstacle, listUnsignedDates } from './certification';
import { groupLogRecords } from './logRecords';

// Each case adds its items to two signed days. The server runs the same file.
const { today, signedItems, cases } = JSON.parse(
  readFileSync('testdata/certification-cases.json', 'utf8'),
);

function listUnsigned(items) {
  return listUnsignedDates(groupLogRecords(items), today, FLEET.timezone);
}

test('days before the first event need no signature', () => {
  expect(listUnsigned([buildChangeAt('ON', '06:00')])).toEqual([YESTERDAY]);
});

test.each(cases)('$name', ({ items, expectedUnsignedDates }) => {
  const syncItems = [...signedItems, ...items].map(({ id, kind, payload }) =>
    buildItem(kind, payload, { id }),
  );

  expect(listUnsigned(syncItems)).toEqual(expectedUnsignedDates);
});

test.each([
  ['OFF', undefined],
  ['ON', 'stillOnDuty'],
])('certifying today in status %s meets obstacle %s', (status, expected) => {
  expect(findCertifyObstacle({ state: 'unsigned', recordIds: [] }, true, status)).toBe(expected);
});
