import { createManager, signInToDemo } from '../support/api';
import { captureQueryStates, captureScreen, pressByKey, translate } from '../support/capture';
import { openApp, pressButton, setOnline, test } from '../support/phone';
import { createFleet, openConsoleTab, reportUnsafeDefects } from '../support/work';

function openVehicle(page, unitNo) {
  return pressByKey(page, 'common.unit', 'button', { unitNo });
}

test('vehicles', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'vehicles');
  await captureScreen(page, 'console-vehicles');
  await openVehicle(page, '117');
  await captureScreen(page, 'vehicle-detail');
  await pressByKey(page, 'inspections.defects.viewReport');
  await captureScreen(page, 'vehicle-report');
});

test('the vehicle list before it loads', async ({ page }) => {
  await openApp(page, await createManager());
  await captureQueryStates(page, 'console-vehicles', '/vehicles', () =>
    openConsoleTab(page, 'vehicles'),
  );
  await captureScreen(page, 'console-vehicles-empty');
});

test('a vehicle before it loads, and once it is retired', async ({ page }) => {
  await openApp(page, (await createFleet()).manager);
  await openConsoleTab(page, 'vehicles');
  await captureQueryStates(page, 'vehicle-detail', '/fleet/condition', () =>
    openVehicle(page, '214'),
  );
  await captureScreen(page, 'vehicle-detail-empty');
  await pressByKey(page, 'console.vehicles.edit');
  await page.getByRole('switch').click();
  await captureScreen(page, 'vehicle-form');
  await pressByKey(page, 'common.save');
  await captureScreen(page, 'vehicle-detail-retired');
});

test('adding a vehicle', async ({ page }) => {
  await openApp(page, (await createFleet()).manager);
  await openConsoleTab(page, 'vehicles');
  await pressByKey(page, 'console.vehicles.add');
  await page.getByRole('textbox').first().fill('214');
  await page.getByRole('textbox').last().fill('OK 9PL-336');
  await pressByKey(page, 'common.save');
  await captureScreen(page, 'vehicle-form-invalid');
  await page.getByRole('textbox').first().fill('221');
  await setOnline(page, false);
  await pressByKey(page, 'common.save');
  await captureScreen(page, 'vehicle-form-unsaved');
});

test('defects', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'defects');
  await pressByKey(page, 'inspections.defects.resolved', 'tab');
  await captureScreen(page, 'defects-resolved');
  await pressByKey(page, 'inspections.defects.open', 'tab');
  await captureScreen(page, 'defects');
  await pressByKey(page, 'inspections.defects.resolveItem', 'button', {
    item: await translate(page, 'inspections.items.brakes'),
  });
  await captureScreen(page, 'defect-resolve');
  // The demo fleet is shared, so no resolution may reach the server.
  await setOnline(page, false);
  await pressByKey(page, 'inspections.defects.confirm');
  await captureScreen(page, 'defect-resolve-unsaved');
});

test('the defect list before it loads', async ({ page }) => {
  await openApp(page, await createManager());
  await captureQueryStates(page, 'defects', '/defects*', () => openConsoleTab(page, 'defects'));
  await captureScreen(page, 'defects-empty');
  await pressByKey(page, 'inspections.defects.resolved', 'tab');
  await captureScreen(page, 'defects-resolved-empty');
});

test('a report before it loads', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak' });
  await openApp(page, manager);
  await openConsoleTab(page, 'defects');
  await captureQueryStates(page, 'vehicle-report', '/dvirs/*', () =>
    pressByKey(page, 'inspections.defects.viewReport'),
  );
});

test('one driver’s reports', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'drivers');
  await pressButton(page, /^Maya Reyes/);
  await pressByKey(page, 'drivers.sections.inspections', 'tab');
  await page.getByRole('button', { name: await translate(page, 'inspections.seeAll') }).waitFor();
  await captureQueryStates(page, 'driver-inspection-list', '/dvirs*', () =>
    pressByKey(page, 'inspections.seeAll'),
  );
  await captureScreen(page, 'driver-inspection-list');
});
