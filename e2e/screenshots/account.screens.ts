import { callApi, createDriver, createManager, PASSWORD } from '../support/api';
import { captureScreen, interceptApi, pressByKey } from '../support/capture';
import { fillByKey, waitForKey } from '../support/keys';
import { openConnectedApp } from '../support/messages';
import { openApp, setOnline, test } from '../support/phone';

async function signIn(page, email, password) {
  await fillByKey(page, { 'auth.email': email, 'auth.password': password });
  await pressByKey(page, 'auth.signIn');
}

/** Starts a session that does not reach the tabs. */
function startSession(page, session) {
  return page.evaluate(value => {
    const { runtime } = window.phone;
    return runtime.session.start({
      ...value,
      user: { ...value.user, locale: runtime.i18n.language },
    });
  }, session);
}

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await pressByKey(page, 'settings.language');
  await captureScreen(page, 'sign-in-language');
  await pressByKey(page, 'common.close');
  await signIn(page, 'nobody@example.com', 'incorrect');
  await waitForKey(page, 'auth.errorCodes.invalid_credentials');
  await captureScreen(page, 'sign-in-error');
  await setOnline(page, false);
  await pressByKey(page, 'auth.signIn');
  await captureScreen(page, 'sign-in-offline');
});

test('joining a fleet', async ({ page }) => {
  await openApp(page);
  await pressByKey(page, 'auth.joinFleet');
  await captureScreen(page, 'join-fleet');
  await pressByKey(page, 'auth.joinSubmit');
  await captureScreen(page, 'join-fleet-invalid');
  await fillByKey(page, {
    'auth.inviteCode': 'K7M2QX',
    'auth.fullName': 'Maya Reyes',
    'auth.email': 'maya.reyes@example.com',
    'auth.password': PASSWORD,
  });
  await setOnline(page, false);
  await pressByKey(page, 'auth.joinSubmit');
  await captureScreen(page, 'join-fleet-offline');
});

test('creating a fleet', async ({ page }) => {
  await openApp(page);
  await pressByKey(page, 'auth.createFleet');
  await captureScreen(page, 'create-fleet');
  await pressByKey(page, 'auth.timezone');
  await captureScreen(page, 'create-fleet-timezone');
  await pressByKey(page, 'common.close');
  await pressByKey(page, 'auth.cycleRule');
  await captureScreen(page, 'create-fleet-cycle');
});

test('resetting a password', async ({ page }) => {
  await openApp(page);
  await pressByKey(page, 'auth.forgotPassword');
  await captureScreen(page, 'reset-password');
  await fillByKey(page, { 'auth.email': 'maya.reyes@example.com' });
  await pressByKey(page, 'auth.sendCode');
  await fillByKey(page, { 'auth.resetCode': 'K7M2QX', 'auth.newPassword': PASSWORD });
  await pressByKey(page, 'auth.resetSubmit');
  await waitForKey(page, 'auth.fieldErrors.invalidResetCode');
  await captureScreen(page, 'reset-password-code');
});

test('an expired session', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await openConnectedApp(page, driver);
  await callApi(driver, 'PUT', '/me/password', {
    currentPassword: PASSWORD,
    password: 'a new password',
  });
  await waitForKey(page, 'auth.expiredTitle');
  await captureScreen(page, 'sign-in-expired');
});

test('a deactivated driver', async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openConnectedApp(page, driver);
  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { active: false });
  await waitForKey(page, 'auth.deactivatedTitle');
  await captureScreen(page, 'startup-deactivated');
  await page.evaluate(() => window.phone.runtime.session.signOut());
  await signIn(page, driver.user.email, PASSWORD);
  await waitForKey(page, 'settings.deletion.open');
  await captureScreen(page, 'sign-in-deactivated');
  await pressByKey(page, 'settings.deletion.open');
  await fillByKey(page, { 'auth.password': PASSWORD });
  await pressByKey(page, 'settings.deletion.title');
  await captureScreen(page, 'data-deletion-confirm');
  await pressByKey(page, 'settings.deletion.confirm');
  await waitForKey(page, 'settings.deletion.doneTitle');
  await captureScreen(page, 'sign-in-deleted');
});

test('launch', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.phone.runtime.native.device.getDeviceId = () => new Promise(() => undefined);
  });
  await startSession(page, await createManager());
  await captureScreen(page, 'startup-launch');
});

test('unreadable storage', async ({ page }) => {
  const manager = await createManager();
  await openApp(page);
  await page.evaluate(
    id => localStorage.setItem(`user/${id}/values/damaged`, '{'),
    manager.user.id,
  );
  await startSession(page, manager);
  await waitForKey(page, 'sync.storageErrorTitle');
  await captureScreen(page, 'startup-storage-error');
});

test('downloading the logs to a new phone', async ({ page }) => {
  await interceptApi(page, '/sync', 'hold');
  await openApp(page);
  await startSession(page, await createDriver(await createManager()));
  await waitForKey(page, 'sync.restoreTitle');
  await captureScreen(page, 'startup-restore-loading');
  await interceptApi(page, '/sync', 'fail');
  await page.reload();
  await page.getByRole('heading').waitFor();
  await waitForKey(page, 'common.retry');
  await captureScreen(page, 'startup-restore-error');
  await setOnline(page, false);
  await pressByKey(page, 'common.retry');
  await captureScreen(page, 'startup-restore-offline');
});
