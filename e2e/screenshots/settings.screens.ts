import { createDriver, createManager, PASSWORD, signInToDemo } from '../support/api';
import { captureQueryStates, captureScreen, pressByKey } from '../support/capture';
import { fillByKey, waitForKey } from '../support/keys';
import { openApp, setOnline, setPermission, test } from '../support/phone';

async function openSettings(page, session) {
  await openApp(page, session);
  await pressByKey(page, 'common.tabs.Settings', 'tab');
}

test("a manager's settings", async ({ page }) => {
  await openSettings(page, await signInToDemo('Dana'));
  await captureScreen(page, 'settings-manager');
  await pressByKey(page, 'settings.fleetDetails');
  await waitForKey(page, 'settings.logRulesFixed');
  await captureScreen(page, 'fleet-details');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'settings.about.title');
  await captureScreen(page, 'about');
});

test('the details of a fleet without logs', async ({ page }) => {
  await openSettings(page, await createManager());
  await captureQueryStates(page, 'fleet-details', '/fleet', () =>
    pressByKey(page, 'settings.fleetDetails'),
  );
  await waitForKey(page, 'auth.fleetName');
  await captureScreen(page, 'fleet-details-new');
});

test("a driver's settings", async ({ page }) => {
  await openSettings(page, await signInToDemo('Maya'));
  await captureScreen(page, 'settings-driver');
  for (const name of ['units', 'appearance']) {
    await pressByKey(page, `settings.${name}`);
    await captureScreen(page, `settings-${name}`);
    await pressByKey(page, 'common.close');
  }
  await page
    .getByRole('button', { name: /^Maya Reyes/ })
    .last()
    .click();
  await captureScreen(page, 'profile');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'settings.deletion.open');
  await captureScreen(page, 'data-deletion');
});

test('changing the password', async ({ page }) => {
  await openSettings(page, await createDriver(await createManager()));
  await pressByKey(page, 'settings.password.title');
  await fillByKey(page, { 'settings.password.current': 'incorrect', 'auth.newPassword': PASSWORD });
  await pressByKey(page, 'common.save');
  await waitForKey(page, 'settings.fieldErrors.incorrectPassword');
  await captureScreen(page, 'change-password');
});

test('leaving with an unsent record', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await setOnline(page, false);
  await pressByKey(page, 'common.tabs.Messages', 'tab');
  await pressByKey(page, 'messages.quickReplies.gotIt');
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await pressByKey(page, 'settings.signOut');
  await captureScreen(page, 'settings-sign-out');
  await pressByKey(page, 'common.cancel');
  await pressByKey(page, 'settings.deletion.open');
  await fillByKey(page, { 'auth.password': PASSWORD });
  await pressByKey(page, 'settings.deletion.title');
  await pressByKey(page, 'settings.deletion.confirm');
  await waitForKey(page, 'settings.errorCodes.unsent_records');
  await captureScreen(page, 'data-deletion-offline');
});

test('notification settings', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await captureQueryStates(page, 'notification-settings', '/notification-preferences', async () => {
    await openSettings(page, driver);
    await pressByKey(page, 'notifications.title');
  });
  await page.getByRole('switch').last().click();
  await captureScreen(page, 'notification-settings');
  await setPermission(page, 'notifications', 'blocked');
  await captureScreen(page, 'notification-settings-denied');
});
