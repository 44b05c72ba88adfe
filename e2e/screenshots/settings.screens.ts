import { signInToDemo } from '../support/api';
import { captureScreen, pressByKey } from '../support/capture';
import { openApp, test } from '../support/phone';

test("a manager's settings", async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await captureScreen(page, 'settings-manager');
  await pressByKey(page, 'settings.fleetDetails');
  await captureScreen(page, 'fleet-details');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'settings.about.title');
  await captureScreen(page, 'about');
});

test("a driver's password and deletion", async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await pressByKey(page, 'settings.password.title');
  await captureScreen(page, 'change-password');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'settings.deletion.open');
  await captureScreen(page, 'data-deletion');
});
