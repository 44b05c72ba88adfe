import {
  buildStatusChange,
  createDriver,
  createManager,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureScreen, interceptApi, pressByKey } from '../support/capture';
import { openApp, setOnline, test } from '../support/phone';

test('sign-in and registration', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await pressByKey(page, 'auth.joinFleet');
  await pressByKey(page, 'auth.joinSubmit');
  await captureScreen(page, 'join-fleet-invalid');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'auth.createFleet');
  await captureScreen(page, 'create-fleet');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'auth.forgotPassword');
  await captureScreen(page, 'reset-password');
});

test('driver tabs', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await captureScreen(page, 'home');
  await pressByKey(page, 'hours.changeStatus');
  await captureScreen(page, 'home-status-sheet');
  await pressByKey(page, 'common.close');
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await captureScreen(page, 'hours');
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await captureScreen(page, 'settings');
});

test('a driver past a limit, offline', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await syncItems(driver, [buildStatusChange(driver, 'D', 500)]);
  await openApp(page, driver);
  await setOnline(page, false);
  await captureScreen(page, 'home-limit-offline');
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await pressByKey(page, 'common.statuses.ON', 'radio');
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await pressByKey(page, 'sync.title');
  await captureScreen(page, 'sync-offline');
});

test('console', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureScreen(page, 'console-drivers');
  await pressByKey(page, 'console.tabs.vehicles', 'tab');
  await captureScreen(page, 'console-vehicles');
  await pressByKey(page, 'console.invite.open');
  await captureScreen(page, 'invite');
});

for (const [behavior, state] of [
  ['hold', 'loading'],
  ['fail', 'error'],
]) {
  test(`console ${state}`, async ({ page }) => {
    await interceptApi(page, '/vehicles', behavior);
    await openApp(page, await createManager());
    await pressByKey(page, 'common.tabs.Console', 'tab');
    await pressByKey(page, 'console.tabs.vehicles', 'tab');
    await captureScreen(page, `console-vehicles-${state}`);
  });
}
