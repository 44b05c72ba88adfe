import { createDriver, createManager, createVehicle, signInToDemo } from '../support/api';
import { captureQueryStates, captureScreen, pressByKey, translate } from '../support/capture';
import { drawSignature, takePhoto } from '../support/media';
import { openApp, pressButton, setOnline, setPermission, test } from '../support/phone';
import { buildDvirReport, createFleet, passUncheckedItems } from '../support/work';

async function openInspections(page, driver) {
  await openApp(page, driver);
  await pressByKey(page, 'inspections.tile');
}

/** Opens the first step in the demo fleet. It is shared, so the phone goes offline before it submits. */
async function startDemoPreTrip(page) {
  await openInspections(page, await signInToDemo('Maya'));
  await pressByKey(page, 'inspections.types.pre');
}

async function openDemoChecklist(page) {
  await startDemoPreTrip(page);
  await pressByKey(page, 'common.next');
  await pressByKey(page, 'inspections.review.acknowledge');
}

async function openBrakeDefect(page) {
  await passUncheckedItems(page, 5);
  await pressByKey(page, 'inspections.items.brakes');
}

test('the history and a report', async ({ page }) => {
  await openInspections(page, await signInToDemo('Maya'));
  await captureScreen(page, 'inspections');
  await pressButton(
    page,
    new RegExp(`, ${await translate(page, 'inspections.summary.resolved')}$`),
  );
  await captureScreen(page, 'inspection-detail');
});

test('the history before it loads', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);
  await captureQueryStates(page, 'inspections', '/dvirs*', () =>
    pressByKey(page, 'inspections.tile'),
  );
  await captureScreen(page, 'inspections-empty');
});

test('the vehicle step before it loads', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await captureQueryStates(page, 'inspect-vehicle', '/vehicles', async () => {
    await openInspections(page, driver);
    await pressByKey(page, 'inspections.types.pre');
  });
  await captureScreen(page, 'inspect-vehicle-empty');
});

test('the vehicle step in a large fleet', async ({ page }) => {
  const { manager, driver } = await createFleet();
  for (let unitNo = 301; unitNo <= 312; unitNo += 1) {
    await createVehicle(manager, String(unitNo));
  }
  await openInspections(page, driver);
  await pressByKey(page, 'inspections.types.pre');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('31');
  await captureScreen(page, 'inspect-vehicle-search');
});

test('a report that the server rejects', async ({ page }) => {
  const { driver, vehicle } = await createFleet();
  await openInspections(page, driver);
  const report = { ...buildDvirReport(vehicle, { brakes: 'Air leak' }), unknownField: true };
  await page.evaluate(
    payload => window.phone.runtime.userScope.services.outbox.enqueue('dvir', payload),
    report,
  );
  await pressButton(page, new RegExp(await translate(page, 'inspections.summary.rejected')));
  await captureScreen(page, 'inspection-detail-rejected');
});

test('the first steps and a draft', async ({ page }) => {
  await startDemoPreTrip(page);
  await captureScreen(page, 'inspect-vehicle');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'inspect-review');
  await pressByKey(page, 'common.back');
  await captureScreen(page, 'inspections-draft');
  await pressByKey(page, 'inspections.draft.discard');
  await captureScreen(page, 'inspections-draft-discard');
});

test('a defect with the camera denied', async ({ page }) => {
  await openDemoChecklist(page);
  await setPermission(page, 'camera', 'blocked');
  await pressByKey(page, 'inspections.checklist.report');
  await captureScreen(page, 'inspect-defect-items');
  await pressByKey(page, 'inspections.items.emergencyEquipment', 'radio');
  await pressByKey(page, 'inspections.defect.save');
  await captureScreen(page, 'inspect-defect-camera-denied');
});

test('the odometer and signature of a clean report', async ({ page }) => {
  await openDemoChecklist(page);
  await passUncheckedItems(page);
  await pressByKey(page, 'common.next');
  await page.getByRole('textbox').fill('25,642');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'inspect-odometer-lower');
  await page.getByRole('textbox').fill('3000001');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'inspect-odometer-invalid');
  await page.getByRole('textbox').fill('256,420');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'inspect-signature-clean');
});

test('an unsafe defect with no signal', async ({ page }) => {
  await openDemoChecklist(page);
  await openBrakeDefect(page);
  await page.getByRole('textbox').fill('Air leak at left rear chamber');
  await takePhoto(page);
  await page.getByRole('switch').click();
  await captureScreen(page, 'inspect-defect');
  await pressByKey(page, 'inspections.defect.save');
  await captureScreen(page, 'inspect-checklist');
  await setOnline(page, false);
  await passUncheckedItems(page);
  await pressByKey(page, 'common.next');
  await page.getByRole('textbox').fill('256,420');
  await pressByKey(page, 'common.next');
  await drawSignature(page);
  await captureScreen(page, 'inspect-signature');
  await pressByKey(page, 'inspections.sign.submit');
  await captureScreen(page, 'inspections-unsent');
  await page
    .getByRole('button', { name: /214, .* · / })
    .first()
    .click();
  await captureScreen(page, 'inspection-detail-unsent');
});
