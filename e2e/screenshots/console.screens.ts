import {
  buildItem,
  buildStatusChange,
  callApi,
  createDriver,
  createManager,
  PASSWORD,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureQueryStates, captureScreen, pressByKey, translate } from '../support/capture';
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
  await pressByKey(page, 'drivers.manage');
  await captureScreen(page, 'driver-access');
  await pressByKey(page, 'console.members.deactivate.label');
  await captureScreen(page, 'driver-deactivate');
});

test("a driver's records before they load", async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureQueryStates(page, 'driver-logs', '/drivers/*/log?*', () =>
    pressButton(page, /^Luis Torres/),
  );
  await pressByKey(page, 'logbook.manager.showEvents');
  await captureScreen(page, 'driver-log-events');
  await captureQueryStates(page, 'driver-safety', '/drivers/*/safety', () =>
    pressByKey(page, 'drivers.sections.safety', 'tab'),
  );
  await captureQueryStates(page, 'driver-inspections', '/dvirs*', () =>
    pressByKey(page, 'drivers.sections.inspections', 'tab'),
  );
  await captureQueryStates(page, 'driver-work', '/{tasks,routes,drivers/*/training}*', () =>
    pressByKey(page, 'drivers.sections.work', 'tab'),
  );
});

test('the audit export', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await pressByKey(page, 'audit.title');
  await pressByKey(page, 'audit.submit');
  await captureScreen(page, 'audit-export-invalid');
  await pressByKey(page, 'audit.drivers');
  await pressByKey(page, 'common.drivers.all', 'checkbox');
  await captureScreen(page, 'audit-export-drivers');
  await pressByKey(page, 'common.done');
  await captureScreen(page, 'audit-export');
  await setOnline(page, false);
  await pressByKey(page, 'audit.submit');
  await captureScreen(page, 'audit-export-offline');
});

test('inviting drivers', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureQueryStates(page, 'invite', '/fleet/invite-code', () =>
    pressByKey(page, 'console.invite.open'),
  );
  await captureScreen(page, 'invite');
  await pressByKey(page, 'console.invite.replace');
  await captureScreen(page, 'invite-replace');
});

test('a new fleet', async ({ page }) => {
  const manager = await createManager();
  await captureQueryStates(page, 'today', '/fleet/today', () => openApp(page, manager));
  await captureScreen(page, 'today-setup');
  await captureQueryStates(page, 'drivers', '/fleet/driver-statuses', () =>
    pressByKey(page, 'common.tabs.Console', 'tab'),
  );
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
  await pressByKey(page, 'common.back');
  await pressButton(page, /^María Fernanda/);
  await captureScreen(page, 'driver-new');
  await pressByKey(page, 'common.back');
  await page.getByPlaceholder(await translate(page, 'console.members.search')).fill('Zed');
  await captureScreen(page, 'drivers-no-matches');
});

test('a fleet with an SOS, a violation and a driver near a limit', async ({ page }) => {
  const manager = await createManager();
  const [luis, hana] = [
    await createDriver(manager, 'Luis Torres'),
    await createDriver(manager, 'Hana Kim'),
  ];
  await syncItems(luis, [buildStatusChange(luis, 'D', 450), buildItem(luis, 'sosFlag', {})]);
  await syncItems(hana, [buildStatusChange(hana, 'D', 740), buildStatusChange(hana, 'SB', 40)]);
  await openApp(page, manager);
  await page.getByRole('button', { name: /^Luis Torres/ }).waitFor();
  await captureScreen(page, 'today-urgent');
  await pressByKey(page, 'today.allDrivers');
  await captureScreen(page, 'drivers-urgent');
  await pressByKey(page, 'common.tabs.Today', 'tab');
  await pressByKey(page, 'today.items.violation');
  await captureScreen(page, 'driver-violation');
});
