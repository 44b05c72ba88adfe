import { createDriver, createManager, createVehicle, signInToDemo } from '../support/api';
import { captureScreen, interceptApi, pressByKey } from '../support/capture';
import { pressShutter } from '../support/media';
import { sendMessage } from '../support/messages';
import { openApp, setOnline, setPermission, test } from '../support/phone';
import { raiseSosFlag, startSosHold } from '../support/sos';

test('driver SOS', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await startSosHold(page);
  // The ring never stands still, so this picture waits for the third haptic instead.
  await page.waitForFunction(() => window.phone.simulator.state.actions.length >= 3);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/sos-hold.png` });
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await captureScreen(page, 'sos-choice');
  await setOnline(page, false);
  await pressByKey(page, 'sos.flag');
  await captureScreen(page, 'sos-queued');
  await pressByKey(page, 'common.done');
  await captureScreen(page, 'sos-queued-banner');
});

test('manager SOS', async ({ page }) => {
  const manager = await createManager();
  await openApp(page, manager);
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.tabs.sos', 'tab');
  await captureScreen(page, 'console-sos-empty');
  const vehicle = await createVehicle(manager, '108');
  await raiseSosFlag(await createDriver(manager, 'Luis Torres'), { vehicleId: vehicle.id });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'console-sos');
  await pressByKey(page, 'sos.alertTitle', 'button', { name: 'Luis Torres' });
  await captureScreen(page, 'sos-alert-sheet');
});

test('driver messages', async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openApp(page, driver);
  await pressByKey(page, 'common.tabs.Messages', 'tab');
  await captureScreen(page, 'messages-empty');
  await sendMessage(driver, driver, 'Loaded in Tulsa. Two pallets look crushed.');
  await sendMessage(manager, driver, 'Send me a photo before you sign for them.');
  await pressByKey(page, 'messages.attach');
  await captureScreen(page, 'messages-attach');
  await pressByKey(page, 'messages.takePhoto');
  await pressShutter(page);
  await captureScreen(page, 'messages');
  await setOnline(page, false);
  await pressByKey(page, 'messages.quickReplies.onMyWay');
  await captureScreen(page, 'messages-offline');
});

test('manager messages', async ({ page }) => {
  // A read receipt would change the shared demo fleet.
  await interceptApi(page, '/conversations/*/read', 'hold');
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Messages', 'tab');
  await captureScreen(page, 'conversations');
  await page
    .getByRole('button', { name: /^Maya Reyes/ })
    .last()
    .click();
  await captureScreen(page, 'conversation');
});

test('notifications', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'notifications.title');
  await captureScreen(page, 'inbox');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await setPermission(page, 'notifications', 'blocked');
  await pressByKey(page, 'notifications.title');
  await captureScreen(page, 'notification-settings');
});

test('empty manager lists', async ({ page }) => {
  await openApp(page, await createManager());
  await pressByKey(page, 'common.tabs.Messages', 'tab');
  await captureScreen(page, 'conversations-empty');
  await pressByKey(page, 'notifications.title');
  await captureScreen(page, 'inbox-empty');
});

for (const [behavior, state] of [
  ['hold', 'loading'],
  ['fail', 'error'],
]) {
  test(`messages ${state}`, async ({ page }) => {
    await interceptApi(page, '/conversations/*/messages', behavior);
    await openApp(page, await createDriver(await createManager()));
    await pressByKey(page, 'common.tabs.Messages', 'tab');
    await captureScreen(page, `messages-${state}`);
  });
}
