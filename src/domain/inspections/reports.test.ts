import { listEarlierDefects, mergeInspections } from './reports';

const OPEN_DEFECT = { id: 'defect', vehicleId: 'vehicle' };
const RESOLVED_DEFECT = { ...OPEN_DEFECT, resolution: { resolvedAt: '2026-06-01T12:00:00Z' } };

function buildReport(overrides) {
  return {
    id: 'report',
    signedAt: '2026-06-01T13:00:00Z',
    defects: [],
    acknowledgedDefectIds: [],
    ...overrides,
  };
}

test('an unsent defect is an earlier defect of its own vehicle only', () => {
  const reports = [buildReport({ defects: [OPEN_DEFECT] })];

  expect(listEarlierDefects('vehicle', [], reports)).toEqual([OPEN_DEFECT]);
  expect(listEarlierDefects('other', [], reports)).toEqual([]);
});

test('a resolution that was acknowledged on this phone is not shown again', () => {
  const reports = [buildReport({ acknowledgedDefectIds: ['defect'] })];

  expect(listEarlierDefects('vehicle', [RESOLVED_DEFECT], reports)).toEqual([]);
});

test('a defect that was acknowledged while open is shown again with its resolution', () => {
  const reports = [
    buildReport({ acknowledgedDefectIds: ['defect'], signedAt: '2026-06-01T11:00:00Z' }),
  ];

  expect(listEarlierDefects('vehicle', [RESOLVED_DEFECT], reports)).toEqual([RESOLVED_DEFECT]);
});

test('a resolution that the phone had not downloaded at signing is shown', () => {
  const reports = [buildReport({ acknowledgedDefectIds: ['defect'], openDefectIds: ['defect'] })];

  expect(listEarlierDefects('vehicle', [RESOLVED_DEFECT], reports)).toEqual([RESOLVED_DEFECT]);
});

test('the history has each report once, newest first', () => {
  const synced = buildReport({ id: 'synced' });
  const unsent = buildReport({ id: 'unsent', signedAt: '2026-06-02T13:00:00Z' });

  expect(mergeInspections([synced], [synced, unsent])).toEqual([unsent, synced]);
});
