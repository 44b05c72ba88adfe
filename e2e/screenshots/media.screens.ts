import { createDriver, createManager, signInToDemo } from '../support/api';
import { captureScreen, interceptApi, pressByKey, translate } from '../support/capture';
import { drawStroke, pressShutter } from '../support/media';
import { openApp, pressButton, setOnline, setPermission, test } from '../support/phone';
import { holdSos } from '../support/sos';
import { assignWorkflow, createFleet, openConsoleTab, reportUnsafeDefects } from '../support/work';

async function openTile(page, label, kind) {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await assignWorkflow(manager, driver, { [label]: kind });
  await openApp(page, driver);
  await pressByKey(page, 'tasks.title');
  await pressButton(page, /^Deliver load 4471/);
}

test('the camera and its permission', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await setOnline(page, false);
  await setPermission(page, 'camera', 'blocked');
  await pressByKey(page, 'common.tabs.Messages', 'tab');
  await pressByKey(page, 'messages.attach');
  await pressByKey(page, 'messages.takePhoto');
  await captureScreen(page, 'camera-denied');
  await setPermission(page, 'camera', 'granted');
  await setPermission(page, 'camera', 'requestable');
  await captureScreen(page, 'camera-explanation');
  await pressByKey(page, 'media.camera.requestable.action');
  await captureScreen(page, 'camera');
  await pressShutter(page);
  await pressByKey(page, 'common.tabs.Settings', 'tab');
  await pressByKey(page, 'sync.title');
  await page.getByText(await translate(page, 'media.queue.waiting', { count: 1 })).waitFor();
  await captureScreen(page, 'sync-uploads');
  const refusal = { code: 'file_too_large', message: 'intercepted', fieldErrors: [] };
  await page.route('**/api/files?*', route => route.fulfill({ status: 413, json: refusal }));
  await setOnline(page, true);
  await page.getByText(await translate(page, 'media.queue.rejected')).waitFor();
  await captureScreen(page, 'sync-uploads-rejected');
});

test('the signature pad', async ({ page }) => {
  await openTile(page, 'Receiver signature', 'signature');
  await pressByKey(page, 'media.signature.sign');
  await drawStroke(page);
  await captureScreen(page, 'signature-pad');
  await holdSos(page);
  await captureScreen(page, 'signature-pad-sos');
});

test('the scanner', async ({ page }) => {
  await openTile(page, 'Scan the seal', 'scan');
  await pressByKey(page, 'tasks.workflow.scan');
  await captureScreen(page, 'scanner');
});

test('a camera that does not start', async ({ page }) => {
  await openTile(page, 'Scan the seal', 'scan');
  await page.evaluate(() => window.phone.simulator.update({ isCameraWorking: false }));
  await pressByKey(page, 'tasks.workflow.scan');
  await captureScreen(page, 'camera-error');
});

test('a signature that the driver has not uploaded yet', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak' });
  await openApp(page, manager);
  await openConsoleTab(page, 'defects');
  await pressByKey(page, 'inspections.defects.viewReport');
  await page.getByText(await translate(page, 'media.notUploaded')).waitFor();
  await captureScreen(page, 'image-not-uploaded');
});

test('a photo field with the camera denied', async ({ page }) => {
  await openTile(page, 'Photo of the cargo', 'photo');
  await setPermission(page, 'camera', 'blocked');
  await captureScreen(page, 'photo-field-denied');
});

test('the image viewer', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'training.title');
  await pressButton(page, /^Backing into a dock/);
  await pressButton(page, 'Get out and look');
  await captureScreen(page, 'image-viewer');
});

test('an image that does not download', async ({ page }) => {
  await interceptApi(page, '/files/*', 'fail');
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'training.title');
  await pressButton(page, /^Backing into a dock/);
  await captureScreen(page, 'image-error');
});
