import {
  buildItem,
  buildStatusChange,
  callApi,
  createDriver,
  createManager,
  createEmail,
  createVehicle,
  findEmailBody,
  syncItems,
} from './support/api';
import { pressByKey } from './support/capture';
import {
  chooseOption,
  expect,
  fillFields,
  findText,
  getSimulatorState,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/phone';
import { createAfternoonFleet, createCoachingTask, getAfternoonDate } from './support/safety';

async function createFleetWithDriver(status, minutesAgo, details = {}) {
  const manager = await createManager();
  const driver = await createDriver(manager, 'José Muñoz');
  await syncItems(driver, [buildStatusChange(driver, status, minutesAgo, details)]);
  return { manager, driver };
}

async function openDriverPage(page, manager) {
  await openApp(page, manager);
  await openTab(page, 'Console');
  await pressButton(page, /^José Muñoz/);
}

async function readSharedFile(page) {
  const findShare = async () =>
    (await getSimulatorState(page)).actions.find(action => action.type === 'share');
  await expect.poll(findShare).toBeDefined();
  return page.evaluate(async uri => (await fetch(uri)).text(), (await findShare()).uri);
}

test('adding a vehicle completes a step of the set-up checklist', async ({ page }) => {
  await openApp(page, await createManager());

  await pressButton(page, /^Add a vehicle/);
  await fillFields(page, { 'Unit number': '214', 'License plate': 'OK 4TR-881' });
  await pressButton(page, 'Save');

  await expect(findText(page, '1 of 3 steps done')).toBeVisible();
});

test('a driver near a limit opens from Today', async ({ page }) => {
  const { manager } = await createFleetWithDriver('D', 450);
  await openApp(page, manager);

  await pressButton(page, /^Break in 0:(29|30), José Muñoz/);

  await expect(page.getByRole('heading', { name: 'José Muñoz' })).toBeVisible();
});

test('an SOS on Today opens the SOS tab', async ({ page }) => {
  const { manager, driver } = await createFleetWithDriver('ON', 5);
  await syncItems(driver, [buildItem(driver, 'sosFlag', {})]);
  await openApp(page, manager);

  await pressButton(page, /^SOS from José Muñoz, Not acknowledged/);

  await expect(page.getByRole('tab', { name: 'SOS', selected: true })).toBeVisible();
});

test('the driver list shows a new status without a reload', async ({ page }) => {
  const { manager, driver } = await createFleetWithDriver('ON', 5);
  await openApp(page, manager);
  await openTab(page, 'Console');
  await expect(page.getByRole('button', { name: /^José Muñoz, On Duty/ })).toBeVisible();

  await syncItems(driver, [buildStatusChange(driver, 'SB', 0)]);

  await expect(page.getByRole('button', { name: /^José Muñoz, Sleeper/ })).toBeVisible({
    timeout: 25_000,
  });
});

test('the driver list is searched by unit number', async ({ page }) => {
  const { manager, driver } = await createFleetWithDriver('ON', 5);
  await createDriver(manager, 'Hana Kim');
  const vehicle = await createVehicle(manager, '302');
  await syncItems(driver, [buildItem(driver, 'vehicleSelection', { vehicleId: vehicle.id })]);
  await openApp(page, manager);
  await openTab(page, 'Console');

  await page.getByPlaceholder('Search drivers').fill('302');

  await expect(page.getByRole('button', { name: /^José Muñoz.*Unit 302/ })).toBeVisible();
  await expect(findText(page, 'Hana Kim')).toBeHidden();
});

test('a driver is deactivated from their page', async ({ page }) => {
  const { manager } = await createFleetWithDriver('ON', 5);
  await openDriverPage(page, manager);

  await pressButton(page, 'Manage access');
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Confirm');

  await expect(findText(page, 'Their logs and inspections are kept.')).toBeVisible();
});

test("a former driver's duty events are shared as CSV", async ({ page }) => {
  const { manager, driver } = await createFleetWithDriver('ON', 5, { note: '=1+1' });
  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { active: false });
  await openDriverPage(page, manager);

  await pressButton(page, 'Export');
  await chooseOption(page, 'Duty events (CSV)');
  await pressButton(page, 'Create and share');

  expect(await readSharedFile(page)).toMatch(/José Muñoz,.*,On Duty,.*,'=1\+1,/);
});

test("a driver's logs are printed and shared", async ({ page }) => {
  const { manager } = await createFleetWithDriver('ON', 5);
  await openDriverPage(page, manager);

  await pressButton(page, 'Export');
  await pressButton(page, 'Create and share');

  expect(await readSharedFile(page)).toContain('José Muñoz');
});

test('an export needs a driver', async ({ page }) => {
  await openApp(page, await createManager());
  await openTab(page, 'Settings');

  await pressButton(page, /^Audit export/);
  await pressButton(page, 'Create and share');

  await expect(findText(page, 'Choose at least one driver.')).toBeVisible();
});

test("a driver's log shows a new status without a reload", async ({ page }) => {
  const { manager, driver } = await createFleetWithDriver('ON', 5, { note: 'Pre-trip' });
  await openDriverPage(page, manager);
  await pressByKey(page, 'logbook.manager.showEvents');
  await expect(findText(page, /Pre-trip/)).toBeVisible();

  await syncItems(driver, [buildStatusChange(driver, 'SB', 0, { note: 'Waiting at the dock' })]);

  await expect(findText(page, /Waiting at the dock/)).toBeVisible({ timeout: 25_000 });
});

test('overdue coaching on Today opens the page that shows it', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createCoachingTask(manager, driver);
  // The server refuses a due date in the past, and its clock cannot be moved from here.
  await page.route('**/api/fleet/today', async route => {
    const today = await (await route.fetch()).json();
    const item = {
      kind: 'overdueCoaching',
      recordId: driver.user.id,
      name: 'Maya Reyes',
      date: getAfternoonDate(1),
    };
    await route.fulfill({ json: { ...today, attentionItems: [item] } });
  });
  await openApp(page, manager);

  await pressButton(page, /^Coaching is overdue/);

  await expect(findText(page, 'Ease off at the first orange sign.')).toBeVisible();
});

test('a deactivated driver is reactivated from their page', async ({ page }) => {
  const { manager, driver } = await createFleetWithDriver('ON', 5);
  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { active: false });
  await openDriverPage(page, manager);

  await pressButton(page, 'Manage access');
  await pressButton(page, 'Reactivate');
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('group', { name: 'Drive: 11:00' })).toBeVisible();
});

test('a driver who became a manager is still named in their export', async ({ page }) => {
  const { manager } = await createFleetWithDriver('ON', 5);
  await openDriverPage(page, manager);
  await pressButton(page, 'Manage access');
  await pressButton(page, 'Make manager');
  await pressButton(page, 'Confirm');
  await expect(findText(page, /^Managers do not log hours/)).toBeVisible();

  await pressButton(page, 'Export');

  await expect(page.getByRole('button', { name: 'Drivers, José Muñoz' })).toBeVisible();
});

test('an invitation carries the code that replaced the old one', async ({ page }) => {
  const manager = await createManager();
  const { inviteCode: oldCode } = await callApi(manager, 'GET', '/fleet/invite-code');
  const email = createEmail();
  await openApp(page, manager);
  await pressButton(page, /^Invite your drivers/);
  await pressButton(page, 'Replace code');
  await expect(findText(page, 'Replace the invite code?')).toBeVisible();
  await pressButton(page, 'Replace code');
  await expect(findText(page, 'Code replaced')).toBeVisible();

  await fillFields(page, { 'Driver’s email': email });
  await pressButton(page, 'Send invitation');

  const { inviteCode } = await callApi(manager, 'GET', '/fleet/invite-code');
  expect(inviteCode).not.toBe(oldCode);
  await expect.poll(() => findEmailBody(email)).toContain(inviteCode);
});
