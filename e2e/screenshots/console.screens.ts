import { callApi, createDriver, createManager, PASSWORD, signInToDemo } from '../support/api';
import { captureScreen, interceptApi, pressByKey } from '../support/capture';
import { openApp, pressButton, setOnline, test } from '../support/phone';

test('Today and a driver', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await page.getByRole('button', { name: /^Dev Okafor/ }).waitFor();
  await captureScreen(page, 'today');
  await pressByKey(page, 'today.allDrivers');
  await captureScreen(page, 'drivers');
  await pressButton(page, /^Maya Reyes/);
  await captureScreen(page, 'driver-logs');
  for (const section of ['inspections', 'safety', 'work']) {
    await pressByKey(page, `drivers.sections.${section}`, 'tab');
    await captureScreen(page, `driver-${section}`);
  }
  await pressByKey(page, 'drivers.export');
  await captureScreen(page, 'audit-export');
});

test('inviting drivers', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.invite.open');
  await captureScreen(page, 'invite');
});

test('a new fleet', async ({ page }) => {
  await openApp(page, await createManager());
  await captureScreen(page, 'today-setup');
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureScreen(page, 'drivers-empty');
});

test('a quiet fleet with a deleted driver', async ({ page }) => {
  const manager = await createManager();
  await createDriver(manager, 'María Fernanda de los Ángeles Quintanilla');
  await callApi(await createDriver(manager, 'Sam Boyd'), 'POST', '/me/deletion', {
    password: PASSWORD,
  });
  await openApp(page, manager);
  await captureScreen(page, 'today-all-clear');
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureScreen(page, 'drivers-former');
  await pressButton(page, /^Sam Boyd/);
  await captureScreen(page, 'driver-deleted');
});

test('Today loading, then Drivers offline', async ({ page }) => {
  await interceptApi(page, '/fleet/today', 'hold');
  await openApp(page, await createManager());
  await captureScreen(page, 'today-loading');
  await setOnline(page, false);
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureScreen(page, 'drivers-offline');
});

test('Today after an error', async ({ page }) => {
  await interceptApi(page, '/fleet/today', 'fail');
  await openApp(page, await createManager());
  await captureScreen(page, 'today-error');
});
