import { buildAuditCsvPath, findAuditProblem } from './auditExport';

const TODAY = '2026-06-10';
const FLEET_DRIVER_COUNT = 80;
const SELECTION = { content: 'dvirs', driverIds: ['a', 'b'], from: '2026-06-01', to: TODAY };

function listDriverIds(count) {
  return Array.from({ length: count }, (_, index) => `driver-${index}`);
}

test.each([
  ['noDrivers', { driverIds: [] }],
  ['reversedRange', { to: '2026-05-31' }],
  ['futureRange', { to: '2026-06-11' }],
  ['longRange', { from: '2025-06-09' }],
  ['tooManyLogs', { content: 'logs', driverIds: listDriverIds(41) }],
  ['tooManyDrivers', { driverIds: listDriverIds(51) }],
])('reports %s', (expectedCode, changes) => {
  expect(findAuditProblem({ ...SELECTION, ...changes }, FLEET_DRIVER_COUNT, TODAY).code).toBe(
    expectedCode,
  );
});

test('accepts 366 days for every driver of a large fleet', () => {
  const selection = {
    ...SELECTION,
    from: '2025-06-10',
    driverIds: listDriverIds(FLEET_DRIVER_COUNT),
  };

  expect(findAuditProblem(selection, FLEET_DRIVER_COUNT, TODAY)).toBeUndefined();
});

test('the path lists the chosen drivers', () => {
  expect(buildAuditCsvPath(SELECTION)).toBe(
    '/fleet/audit-export?dataset=dvirs&from=2026-06-01&to=2026-06-10&driverIds=a,b',
  );
});

test('the path for a whole large fleet has no driver filter', () => {
  expect(
    buildAuditCsvPath({ ...SELECTION, driverIds: listDriverIds(FLEET_DRIVER_COUNT) }),
  ).not.toContain('driverIds');
});
