import { createDriver, createManager, createVehicle, callApi, signInToDemo } from '../support/api';
import { captureQueryStates, captureScreen, pressByKey } from '../support/capture';
import { waitForKey } from '../support/keys';
import { installClock, openApp, setOnline, setPermission, test } from '../support/phone';
import { holdSos, raiseSosFlag, startSosHold } from '../support/sos';
import { openConsoleTab } from '../support/work';

/** Stops the clock `offsetMs` from now. The 10-second countdown changes the picture every second. */
async function freezeTime(page, offsetMs = 0) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + offsetMs);
}

test('an SOS from the hold to its acknowledgement', async ({ page }) => {
  const manager = await createManager();
  await installClock(page);
  await openApp(page, await createDriver(manager));
  await startSosHold(page);
  // The ring never stands still, so this picture waits for the third haptic instead.
  await page.waitForFunction(() => window.phone.simulator.state.actions.length >= 3);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/sos-hold.png` });
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await captureScreen(page, 'sos-choice');
  await setOnline(page, false);
  await freezeTime(page);
  await pressByKey(page, 'sos.flag');
  await captureScreen(page, 'sos-queued');
  await pressByKey(page, 'common.done');
  await captureScreen(page, 'sos-cancelable-banner');
  await freezeTime(page, 11_000);
  await captureScreen(page, 'sos-queued-banner');
  await setOnline(page, true);
  await waitForKey(page, 'sos.stages.delivered.title');
  await captureScreen(page, 'sos-delivered-banner');
  const [flag] = await callApi(manager, 'GET', '/open-sos-flags');
  await callApi(manager, 'POST', `/sos-flags/${flag.id}/acknowledgement`);
  await waitForKey(page, 'sos.stages.acknowledged.message');
  await captureScreen(page, 'sos-acknowledged-banner');
});

test('a canceled SOS without a location', async ({ page }) => {
  await installClock(page);
  await openApp(page, await createDriver(await createManager()));
  await setPermission(page, 'location', 'blocked');
  await holdSos(page);
  await captureScreen(page, 'sos-choice-denied');
  await freezeTime(page);
  await pressByKey(page, 'sos.flag');
  await waitForKey(page, 'sos.stages.delivered.title');
  await captureScreen(page, 'sos-delivered');
  await pressByKey(page, 'sos.cancel', 'button', { count: 10 });
  await waitForKey(page, 'sos.stages.cancelled.message');
  await captureScreen(page, 'sos-canceled');
});

test("a manager's first SOS", async ({ page }) => {
  const manager = await createManager();
  await openApp(page, manager);
  await captureQueryStates(page, 'console-sos', '/sos-flags', () => openConsoleTab(page, 'sos'));
  await waitForKey(page, 'sos.emptyTitle');
  await captureScreen(page, 'console-sos-empty');
  const vehicle = await createVehicle(manager, '108');
  await raiseSosFlag(await createDriver(manager, 'Luis Torres'), { vehicleId: vehicle.id });
  await waitForKey(page, 'sos.acknowledge');
  await captureScreen(page, 'console-sos-open');
  await pressByKey(page, 'sos.alertTitle', 'button', { name: 'Luis Torres' });
  await captureScreen(page, 'sos-alert-sheet');
});

test('the SOS history', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'sos');
  await waitForKey(page, 'sos.statuses.cancelled');
  await captureScreen(page, 'console-sos');
});
