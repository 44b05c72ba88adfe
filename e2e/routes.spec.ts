import {
  buildItem,
  buildStatusChange,
  callApi,
  createDriver,
  createManager,
  syncItems,
} from './support/api';
import { openAssignSection } from './support/assign';
import {
  chooseOption,
  expect,
  fillFields,
  findText,
  getSimulatorState,
  openApp,
  pressButton,
  setGps,
  setOnline,
  setPermission,
  test,
} from './support/phone';

const TULSA = { name: 'Tulsa yard', lat: 36.1063, lon: -96.0301, dwellMinutes: 15 };
const ELK_CITY = { name: 'Elk City fuel', lat: 35.3908, lon: -99.4043, dwellMinutes: 15 };
const AMARILLO = { name: 'Amarillo DC', lat: 35.2, lon: -101.8, dwellMinutes: 30 };

async function createFleetWithRoute(stops = [ELK_CITY, AMARILLO]) {
  const manager = await createManager();
  const driver = await createDriver(manager);
  const request = {
    driverId: driver.user.id,
    name: 'Load 4471',
    startsAt: new Date().toISOString(),
    stops,
  };
  const { id } = await callApi(manager, 'POST', '/routes', request);
  return { manager, driver, fetchRoute: () => callApi(manager, 'GET', `/routes/${id}`) };
}

async function openBuilder(page, manager) {
  await openAssignSection(page, manager, 'routes');
  await pressButton(page, 'New route');
}

async function openNextStop(page, driver) {
  await openApp(page, driver);
  await pressButton(page, /^Next stop: /);
}

async function addSavedStop(page, { name }) {
  await pressButton(page, 'Saved stops');
  await pressButton(page, name);
}

async function listOpenedLinks(page) {
  const { actions } = await getSimulatorState(page);
  return actions.filter(action => action.type === 'link').map(action => action.detail);
}

test('a manager sees the required break, then assigns the route', async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await syncItems(driver, [buildStatusChange(driver, 'D', 7 * 60)]);
  await callApi(manager, 'POST', '/saved-stops', ELK_CITY);
  await openBuilder(page, manager);

  await fillFields(page, { 'Route name': 'Load 4471' });
  await pressButton(page, 'Driver, Choose');
  await chooseOption(page, 'Maya Reyes');
  await addSavedStop(page, ELK_CITY);
  await pressButton(page, 'New stop');
  await fillFields(page, {
    'Coordinates or maps link': '35.2° N, 101.8° W',
    'Stop name': 'Amarillo DC',
  });
  await pressButton(page, 'Add stop');
  await pressButton(page, 'Review timeline');
  await expect(findText(page, 'Needs a 30-minute break')).toBeVisible();
  await pressButton(page, 'Assign route');

  await expect(
    page.getByRole('button', { name: /^Load 4471, Maya Reyes.*Assigned$/ }),
  ).toBeVisible();
  const [route] = await callApi(driver, 'GET', '/me/routes');
  expect(route.stops).toMatchObject([ELK_CITY, AMARILLO]);
});

test('every coordinate format gives the same stop', async ({ page }) => {
  await openBuilder(page, await createManager());
  await pressButton(page, 'New stop');

  for (const text of [
    '35.2, -101.8',
    '35.2 -101.8',
    '35.2° N, 101.8° W',
    'https://www.google.com/maps/@35.2,-101.8,15z',
    'https://maps.apple.com/?ll=35.2,-101.8&q=Dropped%20Pin',
  ]) {
    await fillFields(page, { 'Coordinates or maps link': '' });
    await expect(findText(page, /^Such as/)).toBeVisible();
    await fillFields(page, { 'Coordinates or maps link': text });
    await expect(findText(page, /^35\.2, -101\.8( ·|$)/)).toBeVisible();
  }
});

test('an unreadable location gets a message', async ({ page }) => {
  await openBuilder(page, await createManager());
  await pressButton(page, 'New stop');

  await fillFields(page, {
    'Coordinates or maps link': 'https://maps.app.goo.gl/Ab12',
    'Stop name': 'Dock',
  });
  await pressButton(page, 'Add stop');

  await expect(findText(page, /^No coordinates found/)).toBeVisible();
});

test('a map tap becomes a stop that can be saved', async ({ page }) => {
  const manager = await createManager();
  await callApi(manager, 'POST', '/saved-stops', AMARILLO);
  await openBuilder(page, manager);
  await addSavedStop(page, AMARILLO);

  await page.getByTestId('stops-map').click();
  await fillFields(page, { 'Stop name': 'Beside the DC' });
  await page.getByRole('switch', { name: 'Save for later routes' }).click();
  await pressButton(page, 'Add stop');

  await expect(page.getByRole('button', { name: 'Edit stop 2, Beside the DC' })).toBeVisible();
  const [, saved] = await callApi(manager, 'GET', '/saved-stops');
  expect(saved).toMatchObject({ lat: expect.closeTo(35.2, 1), lon: expect.closeTo(-101.8, 1) });
});

test('the server shortens an order that backtracks', async ({ page }) => {
  const { manager } = await createFleetWithRoute([TULSA, ELK_CITY, AMARILLO]);
  await openAssignSection(page, manager, 'routes');
  await pressButton(page, /^Load 4471/);
  await pressButton(page, 'Copy route');
  await pressButton(page, 'Move Amarillo DC up');
  await expect(page.getByRole('button', { name: 'Edit stop 2, Amarillo DC' })).toBeVisible();

  await pressButton(page, 'Find a shorter order');

  await expect(page.getByRole('button', { name: 'Edit stop 3, Amarillo DC' })).toBeVisible();
});

test('a manager edits an assigned route, and the driver sees the new stops', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createFleetWithRoute();
  await openApp(secondPage, driver);
  await expect(findText(secondPage, 'Next stop: Elk City fuel')).toBeVisible();
  await openAssignSection(page, manager, 'routes');
  await pressButton(page, /^Load 4471/);

  await pressButton(page, 'Edit route');
  await fillFields(page, { 'Route name': 'Load 4472' });
  await pressButton(page, 'Move Amarillo DC up');
  await pressButton(page, 'Review timeline');
  await pressButton(page, 'Save changes');

  await expect(findText(secondPage, 'Next stop: Amarillo DC')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Load 4472' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Load 447/ })).toHaveText([/^Load 4472/]);
});

test('an edit is refused once the driver has started the route', async ({ page }) => {
  const { manager, driver, fetchRoute } = await createFleetWithRoute();
  await openAssignSection(page, manager, 'routes');
  await pressButton(page, /^Load 4471/);
  await pressButton(page, 'Edit route');
  await pressButton(page, 'Review timeline');
  await syncItems(driver, [buildItem(driver, 'routeStart', { routeId: (await fetchRoute()).id })]);

  await pressButton(page, 'Save changes');

  await expect(findText(page, /^The driver has started this route/)).toBeVisible();
});

test('Navigate warns once, starts the route and opens the maps app', async ({ page }) => {
  const { driver, fetchRoute } = await createFleetWithRoute();
  await openNextStop(page, driver);

  await pressButton(page, 'Navigate');
  await pressButton(page, 'Open maps');
  await expect.poll(async () => (await fetchRoute()).status).toBe('active');
  await pressButton(page, 'Navigate');

  const expectedLink = 'geo:35.390800,-99.404300?q=35.390800,-99.404300(Elk%20City%20fuel)';
  await expect.poll(() => listOpenedLinks(page)).toEqual([expectedLink, expectedLink]);
});

test('GPS marks an arrival, and the manager sees it live', async ({ page, secondPage }) => {
  const { manager, driver } = await createFleetWithRoute();
  await openAssignSection(secondPage, manager, 'routes');
  await pressButton(secondPage, /^Load 4471/);
  await openNextStop(page, driver);
  await pressButton(page, 'Navigate');
  await pressButton(page, 'Open maps');

  await setGps(page, { lat: ELK_CITY.lat + 0.001, lon: ELK_CITY.lon });

  await expect(findText(page, 'Arrived at Elk City fuel')).toBeVisible({ timeout: 20_000 });
  await expect(findText(secondPage, /^1 of 2 stops/)).toBeVisible();
});

test('the notification of an arrival opens its route', async ({ page }) => {
  const { driver, fetchRoute } = await createFleetWithRoute();
  await syncItems(driver, [buildItem(driver, 'routeStart', { routeId: (await fetchRoute()).id })]);
  await openApp(page, driver);
  await expect(findText(page, 'Next stop: Elk City fuel')).toBeVisible();
  await page.evaluate(() => window.phone.simulator.update({ isForeground: false }));
  await setGps(page, { lat: ELK_CITY.lat, lon: ELK_CITY.lon });
  await expect
    .poll(async () => (await getSimulatorState(page)).displayedNotifications)
    .toContainEqual(expect.objectContaining({ id: 'route-arrival' }));

  await page.evaluate(() => {
    window.phone.simulator.update({ isForeground: true });
    window.phone.simulator.pressNotification('route-arrival');
  });

  await expect(page.getByRole('heading', { name: 'Load 4471' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeVisible();
});

test('with location denied, a banner explains it and a stop is marked by hand', async ({
  page,
}) => {
  const { driver } = await createFleetWithRoute();
  await openNextStop(page, driver);
  await setPermission(page, 'location', 'blocked');

  await pressButton(page, 'Mark arrived');

  await expect(page.getByRole('alert').filter({ hasText: /location/i })).toBeVisible();
  await expect(findText(page, 'Arrived at Elk City fuel')).toBeVisible();
});

test('arrivals marked offline finish the route after reconnecting', async ({ page }) => {
  const { driver, fetchRoute } = await createFleetWithRoute();
  await openNextStop(page, driver);
  await setOnline(page, false);

  await pressButton(page, 'Mark arrived');
  await expect(findText(page, 'Next stop: Amarillo DC')).toBeVisible();
  await pressButton(page, 'Mark arrived');
  await expect(findText(page, /^2 of 2 stops/)).toBeVisible();
  await setOnline(page, true);

  await expect.poll(async () => (await fetchRoute()).status).toBe('done');
});

test('an undo reopens a finished route', async ({ page }) => {
  const { driver, fetchRoute } = await createFleetWithRoute([AMARILLO]);
  await openNextStop(page, driver);
  await pressButton(page, 'Mark arrived');
  await expect.poll(async () => (await fetchRoute()).status).toBe('done');

  await pressButton(page, 'Undo');

  await expect.poll(async () => (await fetchRoute()).status).toBe('active');
});

test('the stops show when the tiles fail', async ({ page }) => {
  const { driver } = await createFleetWithRoute();
  await openApp(page, driver);
  await expect(findText(page, 'Next stop: Elk City fuel')).toBeVisible();
  await setOnline(page, false);

  await pressButton(page, /^Next stop: /);

  await expect(findText(page, 'The map did not load')).toBeVisible();
  await expect(findText(page, 'Amarillo DC')).toBeVisible();
});

test("a canceled route leaves the driver's Home", async ({ page, secondPage }) => {
  const { manager, driver } = await createFleetWithRoute();
  await openApp(secondPage, driver);
  await expect(findText(secondPage, 'Next stop: Elk City fuel')).toBeVisible();
  await openAssignSection(page, manager, 'routes');
  await pressButton(page, /^Load 4471/);

  await pressButton(page, 'Cancel route');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel route' }).click();

  await expect(findText(secondPage, 'Next stop: Elk City fuel')).toBeHidden();
});
