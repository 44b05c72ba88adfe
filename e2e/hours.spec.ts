import {
  buildStatusChange,
  createDriver,
  createManager,
  createVehicle,
  listServerItems,
  PASSWORD,
  syncItems,
} from './support/api';
import {
  chooseOption,
  expect,
  fillFields,
  findText,
  getSimulatorState,
  openApp,
  openTab,
  pressButton,
  setOnline,
  test,
} from './support/phone';
import { getTimezoneAtHour } from './support/timezone';

async function openHoursAsNewDriver(page) {
  const driver = await createDriver(await createManager());
  await openApp(page, driver);
  await openTab(page, 'Hours');
  return driver;
}

async function listServerStatuses(driver) {
  return (await listServerItems(driver, 'dutyEvent')).map(event => event.payload.status);
}

test('acceptance 2: Driving after 7 h 30 min alerts that the break is 30 minutes away', async ({
  page,
}) => {
  // In the afternoon the whole shift is today's, so no unsigned day adds an alert of its own.
  const driver = await createDriver(await createManager({ timezone: getTimezoneAtHour(15) }));
  const events = [buildStatusChange(driver, 'D', 455), buildStatusChange(driver, 'ON', 5)];
  events[1].payload.start = new Date(
    Date.parse(events[0].payload.start) + 450 * 60_000,
  ).toISOString();
  await syncItems(driver, events);
  await openApp(page, driver);
  await openTab(page, 'Hours');

  await chooseOption(page, 'Driving');

  await expect(page.getByRole('alert')).toContainText('Break due in 30 min');
  const { displayedNotifications } = await getSimulatorState(page);
  expect(displayedNotifications.map(({ title }) => title)).toContain('Break due in 30 min');
});

test('Driving asks for a vehicle when the fleet has one', async ({ page }) => {
  const manager = await createManager();
  const vehicle = await createVehicle(manager);
  const driver = await createDriver(manager);
  await openApp(page, driver);
  await openTab(page, 'Hours');

  await chooseOption(page, 'Driving');
  await chooseOption(page, 'Unit 214');

  await expect
    .poll(async () => (await listServerItems(driver, 'dutyEvent'))[0]?.payload.vehicleId)
    .toBe(vehicle.id);
});

test('a status changed offline survives a restart and reaches the server', async ({ page }) => {
  const driver = await openHoursAsNewDriver(page);
  await setOnline(page, false);
  await chooseOption(page, 'On Duty');
  await expect(findText(page, /Offline · \d unsent/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /Change status, On Duty/ })).toBeVisible();
  await setOnline(page, true);

  await expect.poll(() => listServerStatuses(driver)).toEqual(['ON']);
});

test('a status whose response is lost is stored once', async ({ page }) => {
  const driver = await openHoursAsNewDriver(page);
  await page.route('**/api/sync', route => route.fetch().then(() => route.abort()));
  await chooseOption(page, 'On Duty');
  await expect(findText(page, /Reconnecting · \d unsent/)).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });

  await expect(findText(page, /unsent/)).toBeHidden();
  expect(await listServerStatuses(driver)).toEqual(['ON']);
});

test('a status queued under an expired token is sent after the next sign-in', async ({ page }) => {
  const driver = await openHoursAsNewDriver(page);
  await setOnline(page, false);
  await chooseOption(page, 'On Duty');
  await page.evaluate(
    session => window.phone.runtime.session.start({ ...session, token: 'expired' }),
    driver,
  );
  await setOnline(page, true);

  await expect(findText(page, 'Please sign in again')).toBeVisible();
  await fillFields(page, { Password: PASSWORD });
  await pressButton(page, 'Sign in');

  await expect.poll(() => listServerStatuses(driver)).toEqual(['ON']);
});

test('a demo driver signs in from the preview panel', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/');

  await pressButton(page, 'Maya Reyes (driver)');

  await expect(page.frameLocator('#phone').getByRole('timer', { name: /^Drive:/ })).toBeVisible();
});
