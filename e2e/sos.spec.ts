import {
  callApi,
  createVehicle,
  buildItem,
  findEmailBody,
  PASSWORD,
  syncItems,
} from './support/api';
import { interceptApi } from './support/capture';
import { pressShutter } from './support/media';
import { createFleet } from './support/messages';
import {
  expect,
  fillFields,
  findText,
  getSimulatorState,
  openApp,
  openTab,
  pressButton,
  setOnline,
  setPermission,
  test,
} from './support/phone';
import { holdSos, raiseSosFlag } from './support/sos';

async function listFlags(manager) {
  return (await callApi(manager, 'GET', '/sos-flags')).items;
}

async function listOpenedLinks(page) {
  const { actions } = await getSimulatorState(page);
  return actions.filter(({ type }) => type === 'link').map(({ detail }) => detail);
}

test('acceptance 10: an offline SOS is queued, and reaches the manager within 10 seconds of reconnecting', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createFleet();
  const vehicle = await createVehicle(manager);
  await syncItems(driver, [buildItem(driver, 'vehicleSelection', { vehicleId: vehicle.id })]);
  await openApp(secondPage, manager);
  await openApp(page, driver);
  await setOnline(page, false);

  await holdSos(page);
  await pressButton(page, 'Flag emergency');
  await expect(findText(page, 'SOS queued, not sent yet')).toBeVisible();
  await expect(findText(page, 'Call 911 instead')).toBeVisible();
  expect(await listFlags(manager)).toEqual([]);
  await setOnline(page, true);

  await expect(
    secondPage.getByRole('button', { name: /^SOS from Maya Reyes, Unit 214/ }),
  ).toBeVisible({ timeout: 10_000 });
  await expect(findText(page, 'SOS delivered')).toBeVisible();
});

test('an SOS raised behind 30 queued photos arrives first', async ({ page }) => {
  test.slow();
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await setOnline(page, false);
  await openTab(page, 'Messages');
  for (let photoCount = 0; photoCount < 30; photoCount += 1) {
    await pressButton(page, 'Attach');
    await page.getByRole('button', { name: /^Take a photo/ }).dispatchEvent('click');
    await pressShutter(page);
  }
  await holdSos(page);
  await pressButton(page, 'Flag emergency');
  await expect(findText(page, 'SOS queued, not sent yet')).toBeVisible();
  const arrivals = [];
  page.on('response', response => {
    const request = response.request();
    if (request.url().endsWith('/sync')) {
      arrivals.push(...request.postDataJSON().items.map(item => item.kind));
    } else if (request.method() === 'POST' && request.url().includes('/files')) {
      arrivals.push('photo');
    }
  });

  await setOnline(page, true);

  await expect
    .poll(() => arrivals, { timeout: 45_000 })
    .toEqual(['sosFlag', ...Array(30).fill('message'), ...Array(30).fill('photo')]);
  expect(await listFlags(manager)).toHaveLength(1);
});

test('a tap does not open the SOS sheet', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);

  await pressButton(page, 'SOS, emergency');

  await expect(findText(page, 'Hold SOS for 3 seconds')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the header button of a pushed screen can call the emergency number', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);
  await pressButton(page, 'Notifications');

  await holdSos(page);
  await pressButton(page, 'Call emergency number');

  await expect.poll(() => listOpenedLinks(page)).toEqual(['tel:911']);
});

test('a cancellation removes the alert of the manager', async ({ page, secondPage }) => {
  const { manager, driver } = await createFleet();
  await openApp(secondPage, manager);
  await openApp(page, driver);
  await holdSos(page);
  await pressButton(page, 'Flag emergency');
  await expect(findText(secondPage, 'SOS from Maya Reyes')).toBeVisible();

  await pressButton(page, /^Cancel SOS/);

  await expect(findText(page, 'SOS canceled')).toBeVisible();
  await expect(findText(secondPage, 'SOS from Maya Reyes')).toHaveCount(0);
});

test('the driver sees who acknowledged an SOS that has no position', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createFleet();
  await openApp(secondPage, manager);
  await openApp(page, driver);
  await setPermission(page, 'location', 'blocked');
  await holdSos(page);
  await pressButton(page, 'Flag emergency');
  await pressButton(secondPage, /^SOS from Maya Reyes/);
  await expect(findText(secondPage, 'No location')).toBeVisible();

  await pressButton(secondPage, 'Acknowledge');

  await expect(findText(page, 'Acknowledged by Dana Cole')).toBeVisible();
  await expect(findText(secondPage, 'SOS from Maya Reyes')).toHaveCount(0);
});

test('polling shows an SOS to a manager who has no socket', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await page.routeWebSocket(/\/socket/, () => undefined);
  const firstPoll = page.waitForResponse('**/open-sos-flags');
  await openApp(page, manager);
  await firstPoll;

  await raiseSosFlag(driver);

  await expect(findText(page, 'SOS from Maya Reyes')).toBeVisible({ timeout: 15_000 });
});

test('the SOS tab links to the position on a map', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await raiseSosFlag(driver);
  await openApp(page, manager);
  await openTab(page, 'Console');
  await openTab(page, /^SOS/);

  await pressButton(page, 'Map');

  await expect
    .poll(() => listOpenedLinks(page))
    .toEqual([expect.stringContaining('35.41200,-99.47500')]);
});

test('the job worker emails an SOS to the manager at once', async () => {
  const { manager, driver } = await createFleet();

  await raiseSosFlag(driver);

  await expect
    .poll(() => findEmailBody(manager.user.email), { timeout: 10_000 })
    .toContain('4 mi W Elk City, OK');
});

test('SOS is reachable while a new phone cannot download the logs', async ({ page }) => {
  const { driver } = await createFleet();
  await interceptApi(page, '/sync', 'fail');
  await openApp(page);
  await fillFields(page, { Email: driver.user.email, Password: PASSWORD });
  await pressButton(page, 'Sign in');
  await expect(findText(page, 'Getting your logs')).toBeVisible();

  await holdSos(page);
  await pressButton(page, 'Call emergency number');

  await expect.poll(() => listOpenedLinks(page)).toEqual(['tel:911']);
});

for (const permissionStatus of ['granted', 'blocked']) {
  test(`a second tap on Flag misses Cancel, with location ${permissionStatus}`, async ({
    page,
  }) => {
    await openApp(page, (await createFleet()).driver);
    await setPermission(page, 'location', permissionStatus);
    await holdSos(page);
    const flagButton = page.getByRole('button', { name: 'Flag emergency' });
    const cancelButton = page.getByRole('button', { name: /^Cancel SOS/ });
    await flagButton.hover();
    const flagBox = await flagButton.boundingBox();

    await flagButton.click();

    await cancelButton.hover();
    const cancelBox = await cancelButton.boundingBox();
    expect(cancelBox.y + cancelBox.height).toBeLessThan(flagBox.y);
  });
}
