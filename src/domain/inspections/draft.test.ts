import {
  acknowledgeDefects,
  buildDvirReport,
  DVIR_ITEM_CODES,
  editDraft,
  listDvirSteps,
} from './draft';

const ODOMETER = { odometerKm: 1000 };

function buildDraft(itemOverrides = {}) {
  const items = Object.fromEntries(DVIR_ITEM_CODES.map(code => [code, { code, passed: true }]));
  return {
    type: 'pre',
    vehicleId: 'vehicle',
    signatureFileId: 'signature',
    acknowledgedDefectIds: [],
    items: { ...items, ...itemOverrides },
  };
}

test('a complete draft gives a report of twelve items', () => {
  expect(buildDvirReport(buildDraft(), ODOMETER).items).toHaveLength(12);
});

test('an unchecked item prevents a report', () => {
  expect(buildDvirReport(buildDraft({ horn: undefined }), ODOMETER)).toBeUndefined();
});

test('a defect without a note prevents a report', () => {
  const brakes = { code: 'brakes', passed: false, defect: { note: ' ', unsafe: true } };

  expect(buildDvirReport(buildDraft({ brakes }), ODOMETER)).toBeUndefined();
});

test('an edit removes the signature', () => {
  expect(editDraft(buildDraft(), { odometerText: '1' }).signatureFileId).toBeUndefined();
});

test('only a pre-trip inspection reviews earlier defects', () => {
  expect(listDvirSteps('pre', true)).toContain('review');
  expect(listDvirSteps('post', true)).not.toContain('review');
});

test('a report names the acknowledged defects that were shown as open', () => {
  const draft = acknowledgeDefects(buildDraft(), [{ id: 'open' }, { id: 'fixed', resolution: {} }]);

  expect(buildDvirReport(draft, ODOMETER)).toMatchObject({
    acknowledgedDefectIds: ['open', 'fixed'],
    openDefectIds: ['open'],
  });
});

test('a second review replaces what the first one showed', () => {
  const draft = acknowledgeDefects(buildDraft(), [{ id: 'defect' }]);

  expect(acknowledgeDefects(draft, [{ id: 'defect', resolution: {} }])).toMatchObject({
    acknowledgedDefectIds: ['defect'],
    openDefectIds: [],
  });
});
