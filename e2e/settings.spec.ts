import { callApi, createDriver, createManager, findEmailBody, PASSWORD } from './support/api';
import { expect, fillFields, findText, openApp, openTab, pressButton, test } from './support/phone';

async function openSetting(page, session, name) {
  await openApp(page, session);
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function requestDeletion(page, session, password) {
  await openSetting(page, session, 'Request my data deletion');
  await fillFields(page, { Password: password });
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete for good');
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

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => findEmailBody(driver.user.email)).toContain('Kept until');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(driver.user.id);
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
