import {
  buildStatusChange,
  createDriver,
  createManager,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureScreen, pressByKey } from '../support/capture';
import { openApp, setOnline, test } from '../support/phone';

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
