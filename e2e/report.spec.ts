import { createDriver, createManager, PASSWORD, syncItems } from './support/api';
import {
  buildDay,
  choosePin,
  formatLogDate,
  getDateDaysAgo,
  printSharedReport,
  typePin,
} from './support/logbook';
import {
  expect,
  fillFields,
  findText,
  getSimulatorState,
  openApp,
  pressButton,
  setOnline,
  test,
} from './support/phone';

const PIN = '4821';

async function createDriverWithLogs(note = 'Pre-trip') {
  const driver = await createDriver(await createManager());
  const items = [8, 7, 6, 5, 4, 3, 2, 1].flatMap(daysAgo =>
    buildDay(driver, getDateDaysAgo(driver, daysAgo), [
      ['06:00', 'ON', { locationName: 'Tulsa, OK', note }],
      ['06:30', 'D', { locationName: 'Tulsa, OK' }],
      ['13:00', 'OFF', { locationName: 'Amarillo, TX' }],
    ]),
  );
  await syncItems(driver, items);
  return driver;
}

async function openReport(page) {
  await pressButton(page, /^Roadside inspection/);
}

async function lockReport(page) {
  await openApp(page, await createDriverWithLogs());
  await openReport(page);
  await pressButton(page, 'Show to officer');
  await choosePin(page, PIN);
  await expect(findUnlockButton(page)).toBeVisible();
}

function findUnlockButton(page) {
  return page.getByRole('button', { name: 'Unlock', exact: true });
}

function findHomeTab(page) {
  return page.getByRole('tab', { name: 'Home', exact: true });
}

test('acceptance 5: the report shared offline covers today and 7 days', async ({ page }) => {
  const driver = await createDriverWithLogs();
  await openApp(page, driver);
  await setOnline(page, false);
  await openReport(page);

  await pressButton(page, 'Share');

  const { sections, pageCount } = await printSharedReport(page);
  expect(pageCount).toBe(8);
  expect(sections).toEqual(
    [0, 1, 2, 3, 4, 5, 6, 7].map(daysAgo =>
      expect.stringContaining(formatLogDate(getDateDaysAgo(driver, daysAgo))),
    ),
  );
  expect(sections[7]).toContain('Amarillo, TX');
});

test('a note with markup prints as typed', async ({ page }) => {
  const note = '<script>alert("x")</script> R&D &amp; <b>';
  await openApp(page, await createDriverWithLogs(note));
  await openReport(page);

  await pressButton(page, 'Share');

  expect((await printSharedReport(page)).sections[1]).toContain(note);
});

test('the lock holds through a restart', async ({ page }) => {
  await lockReport(page);

  await page.reload();

  await expect(findUnlockButton(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toHaveCount(0);
});

test('only the correct PIN ends the lock, offline', async ({ page }) => {
  await lockReport(page);
  await setOnline(page, false);
  await findUnlockButton(page).click();
  await typePin(page, 'report.pin.label', '0000');
  await expect(findText(page, 'That PIN is wrong.')).toBeVisible();

  await typePin(page, 'report.pin.label', PIN);

  await expect(findHomeTab(page)).toBeVisible();
});

test('the account password resets a forgotten PIN', async ({ page }) => {
  await lockReport(page);
  await findUnlockButton(page).click();
  await pressButton(page, 'Forgot your PIN?');
  await fillFields(page, { Password: 'not the password' });
  await pressButton(page, 'Next');
  await expect(findText(page, 'That email and password do not match.')).toBeVisible();

  await fillFields(page, { Password: PASSWORD });
  await pressButton(page, 'Next');
  await choosePin(page, '1357');

  await expect(findHomeTab(page)).toBeVisible();
});

test('the emergency number can be called under the lock', async ({ page }) => {
  await lockReport(page);

  await pressButton(page, /911/);
  await pressButton(page, 'Call now');

  await expect
    .poll(async () => (await getSimulatorState(page)).actions)
    .toContainEqual({ type: 'link', detail: 'tel:911' });
});

test('the PIN opens the report from Sign-in after the session expires', async ({ page }) => {
  await lockReport(page);
  await findUnlockButton(page).click();
  await typePin(page, 'report.pin.label', PIN);
  await expect(findHomeTab(page)).toBeVisible();
  await page.evaluate(() => window.phone.runtime.session.updateAccount({ status: 'expired' }));
  await expect(findText(page, 'Please sign in again')).toBeVisible();

  await pressButton(page, 'Inspection report');
  await typePin(page, 'report.pin.label', PIN);

  await expect(findText(page, /1 of 8$/)).toBeVisible();
});
