import { callApi, createDriver, createManager, findEmailBody, PASSWORD } from './support/api';
import { openConnectedApp } from './support/messages';
import { expect, fillFields, findText, openApp, openTab, pressButton, test } from './support/phone';

async function openSetting(page, session, name) {
  await openApp(page, session);
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function submitDeletion(page, password = PASSWORD) {
  await pressButton(page, 'Request my data deletion');
  await fillFields(page, { Password: password });
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete for good');
}

async function requestDeletion(page, session, password) {
  await openApp(page, session);
  await openTab(page, 'Settings');
  await submitDeletion(page, password);
}

async function openDeactivatedApp(page) {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openConnectedApp(page, driver);
  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { active: false });
  await expect(findText(page, 'Your account is deactivated')).toBeVisible();
  return driver;
}

async function expectDeletion(page, { user }) {
  await expect(findText(page, 'Your account is closed')).toBeVisible();
  await expect.poll(() => findEmailBody(user.email)).toContain('Kept until');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
}

test('changing the password keeps this phone signed in', async ({ page }) => {
  await openSetting(page, await createDriver(await createManager()), 'Change password');

  await fillFields(page, { 'Current password': PASSWORD, 'New password': 'a new password' });
  await pressButton(page, 'Save');

  await expect(findText(page, 'Password changed')).toBeVisible();
  expect(await page.evaluate(() => window.phone.runtime.userScope.services.outbox.flush())).toBe(
    true,
  );
});

test('a manager renames the fleet', async ({ page }) => {
  const manager = await createManager();
  await openSetting(page, manager, 'Fleet details');

  await fillFields(page, { 'Company name': 'Blue Mesa' });
  await pressButton(page, 'Save');

  await expect(findText(page, 'Manager · Blue Mesa')).toBeVisible();
  expect((await callApi(manager, 'GET', '/fleet')).fleet.name).toBe('Blue Mesa');
});

test('deletion signs out, emails a notice and leaves nothing of the user on the phone', async ({
  page,
}) => {
  const driver = await createDriver(await createManager());

  await requestDeletion(page, driver, PASSWORD);

  await expectDeletion(page, driver);
});

test('the phone is wiped when the response to a deletion is lost', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await page.route('**/api/me/deletion', async route => {
    await route.fetch();
    await route.abort();
  });

  await requestDeletion(page, driver, PASSWORD);

  await expectDeletion(page, driver);
});

test('a deletion also wipes the other phone of the user', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await openConnectedApp(page, driver);

  await callApi(driver, 'POST', '/me/deletion', { password: PASSWORD });

  await expectDeletion(page, driver);
});

test('a deactivated driver requests deletion', async ({ page }) => {
  const driver = await openDeactivatedApp(page);

  await submitDeletion(page);

  await expectDeletion(page, driver);
});

test('a deactivated driver who has signed out requests deletion from Sign-in', async ({ page }) => {
  const driver = await openDeactivatedApp(page);
  await page.evaluate(() => window.phone.runtime.session.signOut());
  await fillFields(page, { Email: driver.user.email, Password: PASSWORD });
  await pressButton(page, 'Sign in');
  await expect(findText(page, 'This account is deactivated')).toBeVisible();

  await submitDeletion(page);

  await expectDeletion(page, driver);
});

test('a changed cycle reaches the clocks of a driver whose app is open', async ({ page }) => {
  const manager = await createManager();
  await openConnectedApp(page, await createDriver(manager));
  const { name: fleetName, timezone, officeAddress } = manager.fleet;

  await callApi(manager, 'PUT', '/fleet', {
    fleetName,
    timezone,
    officeAddress,
    cycleRule: 'US60_7',
  });

  await expect(page.getByRole('timer', { name: 'Cycle: 60:00 left' })).toBeVisible();
});

test('deletion names an incorrect password', async ({ page }) => {
  await requestDeletion(page, await createDriver(await createManager()), 'incorrect');

  await expect(findText(page, 'This is not your password.')).toBeVisible();
});

test('the last manager is told to name another before deletion', async ({ page }) => {
  const manager = await createManager();
  await createDriver(manager);

  await requestDeletion(page, manager, PASSWORD);

  await expect(findText(page, 'Make someone else a manager first.')).toBeVisible();
});
