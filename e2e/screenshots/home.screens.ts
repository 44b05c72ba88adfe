import {
  buildItem,
  buildStatusChange,
  createDriver,
  createManager,
  createVehicle,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureQueryStates, captureScreen, interceptApi, pressByKey } from '../support/capture';
import { openApp, setOnline, setPermission, test } from '../support/phone';
import { reportUnsafeDefects } from '../support/work';

async function openAppWithEvents(page, events) {
  const driver = await createDriver(await createManager());
  await syncItems(
    driver,
    events.map(([status, minutesAgo]) => buildStatusChange(driver, status, minutesAgo)),
  );
  await openApp(page, driver);
}

async function openSyncScreen(page) {
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await pressByKey(page, 'sync.title');
}

test('Home and its sheets', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await captureScreen(page, 'home');
  await pressByKey(page, 'hours.changeStatus');
  await captureScreen(page, 'home-status-sheet');
  await pressByKey(page, 'common.close');
  await pressByKey(page, 'hours.vehicle.label');
  await captureScreen(page, 'home-vehicle-sheet');
});

test('a new driver with a long name', async ({ page }) => {
  await openApp(page, await createDriver(await createManager(), 'Maximiliano Quintanilla'));
  await captureScreen(page, 'home-empty');
});

test('the vehicle choice before it loads', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await captureQueryStates(page, 'home-vehicle-sheet', '/vehicles', async () => {
    await openApp(page, driver);
    await pressByKey(page, 'hours.vehicle.label');
  });
  await captureScreen(page, 'home-vehicle-sheet-empty');
});

test('a vehicle that is out of service', async ({ page }) => {
  const manager = await createManager();
  const vehicle = await createVehicle(manager);
  const driver = await createDriver(manager);
  await syncItems(driver, [buildItem(driver, 'vehicleSelection', { vehicleId: vehicle.id })]);
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak' });
  await openApp(page, driver);
  await pressByKey(page, 'hours.changeStatus');
  await pressByKey(page, 'common.statuses.D', 'radio');
  await captureScreen(page, 'home-out-of-service');
});

test('a driver near a limit', async ({ page }) => {
  await openAppWithEvents(page, [['D', 450]]);
  await captureScreen(page, 'home-break-due');
});

test('a driver who must rest', async ({ page }) => {
  await openAppWithEvents(page, [
    ['D', 810],
    ['OFF', 450],
    ['D', 420],
    ['SB', 120],
  ]);
  await captureScreen(page, 'home-resting');
});

test('a driver past a limit, offline and without location', async ({ page }) => {
  await openAppWithEvents(page, [['D', 500]]);
  await setOnline(page, false);
  await captureScreen(page, 'home-limit-offline');
  await setPermission(page, 'location', 'blocked');
  await captureScreen(page, 'home-all-notices');
});

test('the sync screen', async ({ page }) => {
  await openAppWithEvents(page, []);
  await openSyncScreen(page);
  await captureScreen(page, 'sync-empty');
  await page.evaluate(() =>
    window.phone.runtime.userScope.services.outbox.enqueue('vehicleSelection', {
      vehicleId: crypto.randomUUID(),
    }),
  );
  await captureScreen(page, 'sync-rejected');
  await pressByKey(page, 'sync.discard');
  await captureScreen(page, 'sync-discard');
});

test('the sync screen with a queue', async ({ page }) => {
  await openAppWithEvents(page, []);
  await interceptApi(page, '/sync', 'fail');
  await pressByKey(page, 'hours.changeStatus');
  await pressByKey(page, 'common.statuses.ON', 'radio');
  await openSyncScreen(page);
  await captureScreen(page, 'sync-error');
  await setOnline(page, false);
  await pressByKey(page, 'sync.syncNow');
  await captureScreen(page, 'sync-offline');
});
