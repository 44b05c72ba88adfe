import {
  callApi,
  createDriver,
  createEmail,
  createManager,
  findEmailBody,
  PASSWORD,
} from './support/api';
import { interceptApi } from './support/capture';
import { listMessages } from './support/messages';
import {
  chooseOption,
  expect,
  fillFields,
  findText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/phone';

async function waitForEmailedCode(recipient) {
  await expect.poll(() => findEmailBody(recipient)).not.toBe('');
  return (await findEmailBody(recipient)).match(/^[A-Z2-9]{6}$/m)[0];
}

async function joinFleet(page, inviteCode, email) {
  await openApp(page);
  await pressButton(page, 'Join a fleet');
  await fillFields(page, {
    'Invite code': inviteCode,
    'Full name': 'Maya Reyes',
    Email: email,
    Password: PASSWORD,
  });
  await pressButton(page, 'Join');
}

async function signIn(page, { user }, password = PASSWORD) {
  await fillFields(page, { Email: user.email.toUpperCase(), Password: password });
  await pressButton(page, 'Sign in');
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Leaves one unsent message on the phone, by failing every upload until `page.unrouteAll`. */
async function queueMessage(page) {
  await interceptApi(page, '/sync', 'fail');
  await openTab(page, 'Messages');
  await pressButton(page, 'Running late');
  await expect(findText(page, /Waiting to send$/)).toBeVisible();
}

test('acceptance 1: an invited driver joins a new fleet and sees full clocks', async ({
  page,
  secondPage,
}) => {
  const driverEmail = createEmail();
  await openApp(page);
  await pressButton(page, 'Create a fleet');
  await fillFields(page, {
    'Company name': 'Prairie Haulers',
    'Main office address': '1 Depot Road, Tulsa, OK',
    'Full name': 'Dana Cole',
    Email: createEmail(),
    Password: PASSWORD,
  });
  await pressButton(page, 'Create fleet');
  await openTab(page, 'Console');
  await pressButton(page, 'Invite');
  await fillFields(page, { 'Driver’s email': driverEmail });
  await pressButton(page, 'Send invitation');

  const inviteCode = await waitForEmailedCode(driverEmail);
  await joinFleet(secondPage, ` ${inviteCode.toLowerCase()}`, driverEmail);

  for (const name of [
    'Break: 8:00 left',
    'Drive: 11:00 left',
    'Window: 14:00 left',
    'Cycle: 70:00 left',
  ]) {
    await expect(secondPage.getByRole('timer', { name })).toBeVisible();
  }
});

test('an unknown invite code gets a message beside the field', async ({ page }) => {
  await joinFleet(page, '000000', createEmail());

  await expect(findText(page, 'No fleet has this code')).toBeVisible();
});

test('a driver resets a forgotten password with an emailed code', async ({ page }) => {
  const { user } = await createDriver(await createManager());
  await openApp(page);
  await pressButton(page, 'Forgot password?');
  await fillFields(page, { Email: user.email });
  await pressButton(page, 'Send code');

  await fillFields(page, {
    'Code from the email': await waitForEmailedCode(user.email),
    'New password': 'a new password',
  });
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('timer', { name: 'Drive: 11:00 left' })).toBeVisible();
});

test('a deactivated driver is told so', async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openApp(page, driver);

  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { active: false });
  await page.reload();

  await expect(findText(page, 'Your account is deactivated')).toBeVisible();
});

test('the chosen language survives a restart', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await openTab(page, 'Settings');
  await pressButton(page, /^Language/);
  await chooseOption(page, 'Español');
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
});

test('an added vehicle appears in the console', async ({ page }) => {
  await openApp(page, await createManager());
  await openTab(page, 'Console');
  await openTab(page, 'Vehicles');

  await pressButton(page, 'Add a vehicle');
  await fillFields(page, { 'Unit number': ' 214 ', 'License plate': 'ok 4tr-881' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Unit 214, OK 4TR-881' })).toBeVisible();
});

test('a sign-in that gets no answer times out with a message', async ({ page }) => {
  await page.route('**/api/auth/login', () => undefined);
  await openApp(page);
  await fillFields(page, { Email: createEmail(), Password: PASSWORD });

  await pressButton(page, 'Sign in');

  await expect(findText(page, 'The server took too long')).toBeVisible({ timeout: 30_000 });
});

test('a revoked token returns to Sign-in, and the queue is sent after signing in', async ({
  page,
}) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openApp(page, driver);
  await queueMessage(page);

  await callApi(driver, 'PUT', '/me/password', {
    currentPassword: PASSWORD,
    password: 'a new password',
  });
  await expect(findText(page, 'Please sign in again')).toBeVisible();
  await page.unrouteAll();
  await signIn(page, driver, 'a new password');

  await expect.poll(() => listMessages(manager, driver)).toMatchObject([{ text: 'Running late' }]);
});

test('signing out warns of unsent records', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await queueMessage(page);
  await openTab(page, 'Settings');

  await pressButton(page, 'Sign out');

  await expect(findText(page, '1 record has not been sent')).toBeVisible();
});

test('the next user of a phone neither sees nor sends the unsent records', async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openApp(page, driver);
  await queueMessage(page);
  await signOut(page);
  await expect(findText(page, 'Forgot password?')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, await createDriver(manager, 'Luis Torres'));
  await openTab(page, 'Messages');

  await expect(findText(page, 'No messages yet')).toBeVisible();
  expect(await listMessages(manager, driver)).toEqual([]);
});
