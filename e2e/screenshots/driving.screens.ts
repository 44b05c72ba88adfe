import {
  buildStatusChange,
  createDriver,
  createManager,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureScreen, pressByKey } from '../support/capture';
import { installClock, openApp, setGps, setOnline, setPermission, test } from '../support/phone';

async function openAppWhileDriving(page, drivingMinutes) {
  const driver = await createDriver(await createManager());
  await syncItems(driver, [buildStatusChange(driver, 'D', drivingMinutes)]);
  await installClock(page);
  await openApp(page, driver);
}

/** Offline, the demo fleet's shared data stays as it is, and no sync corrects the advanced clock. */
async function driveOffline(page, speedKmh, duration) {
  await setOnline(page, false);
  await setGps(page, { speedKmh });
  await page.clock.runFor(duration);
}

test('the Driving screen', async ({ page }) => {
  await installClock(page);
  await openApp(page, await signInToDemo('Maya'));
  await page.waitForLoadState('networkidle');
  await driveOffline(page, 95, '01:05');
  await captureScreen(page, 'driving');
  await pressByKey(page, 'hours.changeStatus');
  await captureScreen(page, 'driving-status-sheet');
});

test('the Driving screen past a limit', async ({ page }) => {
  await openAppWhileDriving(page, 490);
  await driveOffline(page, 95, '00:15');
  await captureScreen(page, 'driving-past-limit');
});

test('the stop question', async ({ page }) => {
  await openAppWhileDriving(page, 90);
  await driveOffline(page, 0, '05:10');
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await captureScreen(page, 'driving-stop-question');
});

test('the gap question', async ({ page }) => {
  await openAppWhileDriving(page, 90);
  await driveOffline(page, 0, '00:05');
  await page.clock.fastForward('01:30:00');
  await captureScreen(page, 'driving-gap-question');
});

test('permissions', async ({ page }) => {
  await openAppWhileDriving(page, 90);
  await setPermission(page, 'batteryExemption', 'blocked');
  await captureScreen(page, 'permission-battery');
  await pressByKey(page, 'tracking.permissions.notNow');
  await setPermission(page, 'location', 'requestable');
  await captureScreen(page, 'permission-location');
  await pressByKey(page, 'tracking.permissions.notNow');
  await setPermission(page, 'location', 'granted');
  await setPermission(page, 'notifications', 'requestable');
  await captureScreen(page, 'permission-notifications');
  await pressByKey(page, 'tracking.permissions.continue');
  await setPermission(page, 'exactAlarms', 'blocked');
  await captureScreen(page, 'permission-alarms');
  await pressByKey(page, 'tracking.permissions.notNow');
  await captureScreen(page, 'permission-banner');
});
