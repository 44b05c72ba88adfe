import { signInToDemo } from '../support/api';
import { captureScreen, pressByKey, translate } from '../support/capture';
import { drawStroke, pressShutter } from '../support/media';
import { openApp, pressButton, setOnline, setPermission, test } from '../support/phone';

test('the camera and its permission', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  // The demo fleet is shared, so the photo must not reach the server.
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
});

test('the signature pad', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await pressByKey(page, 'logbook.certify.action');
  await pressByKey(page, 'media.signature.sign');
  await drawStroke(page);
  await captureScreen(page, 'signature-pad');
});

test('the image viewer', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'training.title');
  await pressButton(page, /^Backing into a dock/);
  await pressButton(page, 'Get out and look');
  await captureScreen(page, 'image-viewer');
});
