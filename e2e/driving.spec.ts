import {
  buildStatusChange,
  createDriver,
  createManager,
  listServerItems,
  syncItems,
} from './support/api';
import {
  chooseOption,
  expect,
  findText,
  getSimulatorState,
  installClock,
  openApp,
  pressButton,
  setGps,
  setPermission,
  test,
} from './support/phone';

async function openAppWithStatus(page, status) {
  const driver = await createDriver(await createManager());
  await syncItems(driver, [buildStatusChange(driver, status, 60)]);
  await installClock(page);
  await openApp(page, driver);
  await expect(page.getByRole('button', { name: /^Change status/ })).toBeVisible();
  return driver;
}

async function getLatestServerEvent(driver) {
  const events = (await listServerItems(driver, 'dutyEvent')).map(event => event.payload);
  return events.sort((a, b) => Date.parse(a.start) - Date.parse(b.start)).at(-1);
}

test('acceptance 3: 6 minutes at speed 0 with no reply changes Driving to On Duty', async ({
  page,
}) => {
  const driver = await openAppWithStatus(page, 'D');
  await setGps(page, { speedKmh: 0 });

  await page.clock.runFor('05:00');
  await expect(page.getByRole('dialog', { name: 'Are you still driving?' })).toBeAttached();
  await page.clock.runFor('01:00');

  await expect(page.getByRole('button', { name: /Change status, On Duty/ })).toBeVisible();
  await expect
    .poll(() => getLatestServerEvent(driver))
    .toMatchObject({ status: 'ON', origin: 'auto' });
});

test('a minute of movement starts Driving and names the town', async ({ page }) => {
  const driver = await openAppWithStatus(page, 'ON');

  await setGps(page, { speedKmh: 60 });
  await page.clock.runFor('01:05');

  await expect
    .poll(() => getLatestServerEvent(driver))
    .toMatchObject({ status: 'D', origin: 'auto', locationName: '4 mi W Elk City, OK' });
});

test('the status can be changed from the Driving screen', async ({ page }) => {
  const driver = await openAppWithStatus(page, 'D');
  await setGps(page, { speedKmh: 90 });
  await page.clock.runFor('00:15');

  await pressButton(page, 'Change status');
  await chooseOption(page, 'On Duty');

  await expect(page.getByRole('dialog', { name: 'Driving screen' })).toBeHidden();
  await expect.poll(() => getLatestServerEvent(driver)).toMatchObject({ status: 'ON' });
});

test('denied location shows a banner that leads to the phone settings', async ({ page }) => {
  await openAppWithStatus(page, 'ON');

  await setPermission(page, 'location', 'blocked');
  await expect(findText(page, 'No auto-driving, stop arrivals or SOS position')).toBeVisible();
  await pressButton(page, 'Allow');
  await pressButton(page, 'Open settings');

  expect((await getSimulatorState(page)).actions.at(-1).detail).toBe('Phone settings: location');
});
