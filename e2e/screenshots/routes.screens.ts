import { callApi, createDriver, createManager, signInToDemo } from '../support/api';
import { openAssignSection } from '../support/assign';
import { captureQueryStates, captureScreen, pressByKey, translate } from '../support/capture';
import {
  chooseOption,
  fillFields,
  openApp,
  pressButton,
  setOnline,
  setPermission,
  test,
} from '../support/phone';

async function openDriverRoutes(page, driver) {
  await openApp(page, driver);
  await pressByKey(page, 'routes.title');
}

async function createFleetWithRoute() {
  const manager = await createManager();
  const driver = await createDriver(manager);
  const { id } = await callApi(manager, 'POST', '/routes', {
    driverId: driver.user.id,
    name: 'Load 4502 to Amarillo',
    startsAt: new Date().toISOString(),
    stops: [
      { name: 'Tulsa yard', lat: 36.1063, lon: -96.0301, dwellMinutes: 30 },
      { name: 'Amarillo DC', lat: 35.1921, lon: -101.7429, dwellMinutes: 20 },
    ],
  });
  return { manager, driver, cancelRoute: () => callApi(manager, 'DELETE', `/routes/${id}`) };
}

async function waitForText(page, key) {
  await page
    .getByText(await translate(page, key))
    .last()
    .waitFor();
}

test("a driver's routes", async ({ page }) => {
  await openDriverRoutes(page, await signInToDemo('Maya'));
  await captureScreen(page, 'routes');
  await pressButton(page, /^Load 4471/);
  await captureScreen(page, 'route-detail');
  await pressButton(page, /^Albuquerque cross-dock/);
  await captureScreen(page, 'route-stop-sheet');
  await pressByKey(page, 'routes.navigate');
  await captureScreen(page, 'route-truck-warning');
  await pressByKey(page, 'common.cancel');
  await pressByKey(page, 'common.back');
  await setOnline(page, false);
  await pressButton(page, /^Backhaul to Tulsa/);
  await captureScreen(page, 'route-detail-offline');
});

test("a driver's finished route", async ({ page }) => {
  await openDriverRoutes(page, await signInToDemo('Maya'));
  await pressByKey(page, 'routes.filters.done', 'tab');
  await pressButton(page, /^Load 4409/);
  await captureScreen(page, 'route-detail-done');
});

test('an arrival, a denied location and a cancellation', async ({ page }) => {
  const { driver, cancelRoute } = await createFleetWithRoute();
  await openDriverRoutes(page, driver);
  await pressButton(page, /^Load 4502/);
  await pressByKey(page, 'routes.markArrival');
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'route-detail-arrived');
  await setPermission(page, 'location', 'blocked');
  await captureScreen(page, 'route-detail-location-denied');
  await setPermission(page, 'location', 'granted');
  await cancelRoute();
  await waitForText(page, 'routes.missing.title');
  await captureScreen(page, 'route-detail-canceled');
});

test("a driver's routes before they load", async ({ page }) => {
  const driver = await createDriver(await createManager());
  await captureQueryStates(page, 'routes', '/me/routes', () => openDriverRoutes(page, driver));
  await captureScreen(page, 'routes-empty');
});

test("a manager's routes", async ({ page }) => {
  await openAssignSection(page, await signInToDemo('Dana'), 'routes');
  await captureScreen(page, 'assign-routes');
  await pressButton(page, /^Load 4471/);
  await captureScreen(page, 'route-progress');
  await pressByKey(page, 'routes.cancel.action');
  await captureScreen(page, 'route-cancel');
  await pressByKey(page, 'routes.cancel.keep');
  await pressByKey(page, 'routes.copy');
  await pressByKey(page, 'common.roles.driver');
  await chooseOption(page, 'Hana Kim');
  await pressByKey(page, 'routes.saved.action');
  await captureScreen(page, 'route-saved-stops');
  await pressButton(page, 'Lubbock cotton mill');
  await pressByKey(page, 'routes.builder.review');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'route-review');
});

test('editing an assigned route', async ({ page }) => {
  await openAssignSection(page, await signInToDemo('Dana'), 'routes');
  await pressButton(page, /^Backhaul to Tulsa/);
  await captureScreen(page, 'route-progress-assigned');
  await pressByKey(page, 'routes.edit');
  await captureScreen(page, 'route-builder');
  await pressByKey(page, 'routes.builder.editStop', 'button', {
    sequence: 2,
    name: 'Lubbock cotton mill',
  });
  await captureScreen(page, 'route-stop-form');
  await pressByKey(page, 'common.close');
  await setOnline(page, false);
  await pressByKey(page, 'routes.builder.review');
  await captureScreen(page, 'route-builder-offline');
});

test("a manager's routes before they load", async ({ page }) => {
  const manager = await createManager();
  await captureQueryStates(page, 'assign-routes', '/routes?*', () =>
    openAssignSection(page, manager, 'routes'),
  );
  await captureScreen(page, 'assign-routes-empty');
});

test("a route's progress before it loads, and after it is canceled", async ({ page }) => {
  const { manager, cancelRoute } = await createFleetWithRoute();
  await openAssignSection(page, manager, 'routes');
  await captureQueryStates(page, 'route-progress', '/routes/*', () =>
    pressButton(page, /^Load 4502/),
  );
  await waitForText(page, 'routes.copy');
  await cancelRoute();
  await waitForText(page, 'routes.missing.title');
  await captureScreen(page, 'route-progress-canceled');
});

test('an empty route builder', async ({ page }) => {
  await openAssignSection(page, await createManager(), 'routes');
  await pressByKey(page, 'routes.builder.title');
  await pressByKey(page, 'routes.builder.review');
  await captureScreen(page, 'route-builder-invalid');
  await captureQueryStates(page, 'route-saved-stops', '/saved-stops', () =>
    pressByKey(page, 'routes.saved.action'),
  );
  await captureScreen(page, 'route-saved-stops-empty');
  await pressByKey(page, 'routes.stopForm.addTitle');
  await fillFields(page, {
    [await translate(page, 'routes.stopForm.location')]: 'https://maps.app.goo.gl/Ab12',
  });
  await pressByKey(page, 'routes.stopForm.add');
  await captureScreen(page, 'route-stop-form-invalid');
});
