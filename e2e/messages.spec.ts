import { buildItem, buildStatusChange, callApi, createDriver, syncItems } from './support/api';
import { fetchFileStatus, pressShutter } from './support/media';
import { createFleet, listMessages, openConnectedApp, sendMessage } from './support/messages';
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

async function listPushes(page) {
  const { displayedNotifications } = await getSimulatorState(page);
  return displayedNotifications.filter(({ channel }) => channel.id.startsWith('push-'));
}

test('a message reaches the manager, and its read receipt returns', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createFleet();
  await openApp(secondPage, manager);
  await openTab(secondPage, 'Messages');
  await openApp(page, driver);
  await openTab(page, 'Messages');

  await fillFields(page, { Message: 'Which <b>door</b>?' });
  await pressButton(page, 'Send');
  await expect(findText(page, /· Sent$/)).toBeVisible();
  await pressButton(secondPage, 'Maya Reyes, 1 unread, Which <b>door</b>?');

  await expect(findText(page, /· Read$/)).toBeVisible();
});

test('messages written on both sides of an outage each appear once', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await openTab(page, 'Messages');
  await setOnline(page, false);
  await fillFields(page, { Message: 'In the canyon' });
  await pressButton(page, 'Send');
  await expect(findText(page, /Waiting to send$/)).toBeVisible();
  await sendMessage(manager, driver, 'Door 14');

  await setOnline(page, true);

  await expect(findText(page, /· Sent$/)).toBeVisible();
  await expect(findText(page, 'Door 14')).toHaveCount(1);
  await expect(findText(page, 'In the canyon')).toHaveCount(1);
});

test('a quick reply is sent with one tap', async ({ page }) => {
  const { driver } = await createFleet();
  await openApp(page, driver);
  await openTab(page, 'Messages');

  await pressButton(page, 'On my way');

  await expect.poll(() => listMessages(driver)).toMatchObject([{ text: 'On my way' }]);
});

test('the manager can download a photo that the driver sends', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await openTab(page, 'Messages');

  await pressButton(page, 'Attach');
  await pressButton(page, /^Take a photo/);
  await pressShutter(page);

  await expect.poll(() => listMessages(driver)).toHaveLength(1);
  const [{ photoId }] = await listMessages(driver);
  await expect.poll(() => fetchFileStatus(manager, photoId)).toBe(200);
});

test('scrolling up loads earlier pages', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await sendMessage(manager, driver, 'The first message');
  const payload = { driverId: driver.user.id, text: 'A later message' };
  await syncItems(
    manager,
    Array.from({ length: 60 }, () => buildItem(manager, 'message', payload)),
  );
  await openApp(page, driver);
  await openTab(page, 'Messages');
  await findText(page, 'A later message').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(findText(page, 'The first message')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a draft survives a restart', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);
  await openTab(page, 'Messages');
  await fillFields(page, { Message: 'Half a thought' });

  await page.reload();
  await openTab(page, 'Messages');

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});

test('search narrows the conversation list', async ({ page }) => {
  const { manager } = await createFleet();
  await createDriver(manager, 'Luis Muñoz');
  await openApp(page, manager);
  await openTab(page, 'Messages');

  await page.getByRole('searchbox', { name: 'Search drivers' }).last().fill('munoz');

  await expect(page.getByRole('button', { name: /No messages yet$/ })).toHaveAccessibleName(
    /^Luis Muñoz/,
  );
});

test('a message to a driver in the sleeper is silent, and the sender is told', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createFleet();
  await syncItems(driver, [buildStatusChange(driver, 'SB', 30)]);
  await openConnectedApp(page, driver);
  await openApp(secondPage, manager);
  await openTab(secondPage, 'Messages');
  await pressButton(secondPage, /^Maya Reyes, Sleeper/);

  await pressButton(secondPage, 'Thanks');

  await expect(findText(secondPage, 'Your messages arrive silently.')).toBeVisible();
  await expect
    .poll(() => listPushes(page))
    .toMatchObject([{ body: 'Thanks', channel: { isSilent: true } }]);
});

test('pressing a notification opens its conversation', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openConnectedApp(page, manager);
  await sendMessage(driver, driver, 'Which trailer?');
  await expect.poll(() => listPushes(page)).toHaveLength(1);
  const [{ id }] = await listPushes(page);

  await page.evaluate(value => window.phone.simulator.pressNotification(value), id);

  await expect(page.getByRole('heading', { name: 'Maya Reyes' })).toBeVisible();
  await expect(findText(page, 'Which trailer?')).toBeVisible();
});

test('an inbox entry opens its item and clears the badges', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await sendMessage(manager, driver, 'Door 14');
  await expect(page.getByRole('button', { name: 'Messages, 1 to see' })).toBeVisible();

  await pressButton(page, 'Notifications, 1 to see');
  await pressButton(page, /^Dana Cole, Door 14/);

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect
    .poll(() => callApi(driver, 'GET', '/unread-counts'))
    .toEqual({ messageCount: 0, notificationCount: 0 });
});

test('a category can be turned off, and SOS cannot', async ({ page }) => {
  const { driver } = await createFleet();
  await openApp(page, driver);
  await openTab(page, 'Settings');
  await pressButton(page, 'Notifications, On');

  await page.getByRole('switch', { name: 'Rewards' }).click();

  await expect
    .poll(() => callApi(driver, 'GET', '/notification-preferences'))
    .toEqual({ mutedCategories: ['reward'] });
  await expect(page.getByRole('switch', { name: 'SOS' })).toHaveCount(0);
});

test('a second switch can be changed while the first is being saved', async ({ page }) => {
  const { driver } = await createFleet();
  await openApp(page, driver);
  await openTab(page, 'Settings');
  await pressButton(page, 'Notifications, On');
  await page.getByRole('switch', { name: 'Rewards' }).waitFor();
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route('**/api/notification-preferences', route =>
    released.then(() => route.continue()),
  );

  await page.getByRole('switch', { name: 'Rewards' }).click();
  await page.getByRole('switch', { name: 'Work' }).click();
  releaseRequests();

  await expect
    .poll(() => callApi(driver, 'GET', '/notification-preferences'))
    .toEqual({ mutedCategories: ['reward', 'work'] });
});

test('a switch that cannot be saved returns to its position', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);
  await openTab(page, 'Settings');
  await pressButton(page, 'Notifications, On');
  await page.getByRole('switch', { name: 'Rewards' }).waitFor();
  await setOnline(page, false);

  await page.getByRole('switch', { name: 'Rewards' }).click();

  await expect(findText(page, 'Dutyline cannot reach the server')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Rewards' })).toBeChecked();
});

async function sendLocation(page, driver, permissionStatus) {
  await openApp(page, driver);
  await setPermission(page, 'location', permissionStatus);
  await openTab(page, 'Messages');
  await pressButton(page, 'Attach');
  await pressButton(page, /^Send my location/);
}

test('the location is sent as the nearest town and the coordinates', async ({ page }) => {
  const { driver } = await createFleet();

  await sendLocation(page, driver, 'granted');

  await expect
    .poll(() => listMessages(driver))
    .toMatchObject([{ text: 'I am here: 4 mi W Elk City, OK · 35.41200, -99.47500' }]);
});

test('a blocked location permission is explained when sending the location', async ({ page }) => {
  await sendLocation(page, (await createFleet()).driver, 'blocked');

  await expect(findText(page, 'Your location is not available')).toBeVisible();
});
