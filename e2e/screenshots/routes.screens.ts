import { createDriver, createManager, signInToDemo } from '../support/api';
import { captureScreen, interceptApi, pressByKey, translate } from '../support/capture';
import { chooseOption, fillFields, openApp, pressButton, setOnline, test } from '../support/phone';

async function openManagerRoutes(page, manager) {
  await openApp(page, manager);
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.tabs.assign', 'tab');
  await pressByKey(page, 'console.assignSections.routes', 'tab');
}

test("a driver's routes", async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'routes.title');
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

test('no routes', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await pressByKey(page, 'routes.title');
  await captureScreen(page, 'routes-empty');
});

for (const [behavior, name] of [
  ['hold', 'routes-loading'],
  ['fail', 'routes-error'],
] as const) {
  test(name, async ({ page }) => {
    await interceptApi(page, '/me/routes', behavior);
    await openApp(page, await createDriver(await createManager()));
    await pressByKey(page, 'routes.title');
    await captureScreen(page, name);
  });
}

test("a manager's routes", async ({ page }) => {
  await openManagerRoutes(page, await signInToDemo('Dana'));
  await captureScreen(page, 'assign-routes');
  await pressButton(page, /^Load 4471/);
  await captureScreen(page, 'route-progress');
  await pressByKey(page, 'routes.copy');
  await pressByKey(page, 'common.roles.driver');
  await chooseOption(page, 'Hana Kim');
  await captureScreen(page, 'route-builder');
  await pressByKey(page, 'routes.saved.title');
  await captureScreen(page, 'route-saved-stops');
  await pressButton(page, 'Lubbock cotton mill');
  await captureScreen(page, 'route-builder-stops');
  await pressByKey(page, 'routes.builder.review');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'route-review');
});

test('an empty route builder', async ({ page }) => {
  await openManagerRoutes(page, await createManager());
  await captureScreen(page, 'assign-routes-empty');
  await pressByKey(page, 'routes.builder.title');
  await pressByKey(page, 'routes.builder.review');
  await captureScreen(page, 'route-builder-invalid');
  await pressByKey(page, 'routes.stopForm.addTitle');
  await fillFields(page, {
    [await translate(page, 'routes.stopForm.location')]: 'https://maps.app.goo.gl/Ab12',
  });
  await pressByKey(page, 'routes.stopForm.add');
  await captureScreen(page, 'route-stop-form-invalid');
});
