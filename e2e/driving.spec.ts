import {
  buildItem,
  buildStatusChange,
  callApi,
  createDriver,
  createManager,
  createVehicle,
  listServerItems,
  syncItems,
} from './support/api';
import { sendMessage } from './support/messages';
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
import { holdSos } from './support/sos';
import { reportUnsafeDefects } from './support/work';

async function openAppWithStatus(page, status, manager?) {
  const driver = await createDriver(manager ?? (await createManager()));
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

test('an SOS can be flagged from the Driving screen', async ({ page }) => {
  const manager = await createManager();
  await openAppWithStatus(page, 'D', manager);
  await setGps(page, { speedKmh: 90 });
  await page.clock.runFor('00:15');

  await holdSos(page);
  await pressButton(page, /^Flag emergency/);

  await expect
    .poll(async () => (await callApi(manager, 'GET', '/sos-flags')).items)
    .toHaveLength(1);
});

test('the Driving screen counts a new message without showing it', async ({ page }) => {
  const manager = await createManager();
  const driver = await openAppWithStatus(page, 'D', manager);
  await setGps(page, { speedKmh: 90 });
  await page.clock.runFor('00:15');

  await sendMessage(manager, driver, 'Gate code is 4471');

  await expect(findText(page, '1 message will wait until you stop')).toBeVisible();
  await expect(findText(page, 'Gate code is 4471')).toBeHidden();
});

test('moving a vehicle that is out of service is recorded, and alerts the managers', async ({
  page,
}) => {
  const manager = await createManager();
  const vehicle = await createVehicle(manager);
  const driver = await createDriver(manager);
  await syncItems(driver, [buildItem(driver, 'vehicleSelection', { vehicleId: vehicle.id })]);
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak' });
  await installClock(page);
  await openApp(page, driver);

  await setGps(page, { speedKmh: 60 });
  await page.clock.runFor('01:05');

  await expect
    .poll(() => getLatestServerEvent(driver))
    .toMatchObject({ status: 'D', vehicleId: vehicle.id });
  await expect
    .poll(async () =>
      (await callApi(manager, 'GET', '/notifications')).items.map(({ title }) => title),
    )
    .toContain('Unit 214 is moving while out of service');
});

test('denied location shows a banner that leads to the phone settings', async ({ page }) => {
  await openAppWithStatus(page, 'ON');

  await setPermission(page, 'location', 'blocked');
  await expect(findText(page, 'No auto-driving, stop arrivals or SOS position')).toBeVisible();
  await pressButton(page, 'Allow');
  await pressButton(page, 'Open settings');

  expect((await getSimulatorState(page)).actions.at(-1).detail).toBe('Phone settings: location');
});
