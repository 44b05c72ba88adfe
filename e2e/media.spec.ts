import {
  buildStatusChange,
  createDriver,
  createManager,
  createVehicle,
  syncItems,
} from './support/api';
import { buildSampleFile, chooseFile, drawStroke, pressShutter } from './support/media';
import {
  chooseOption,
  expect,
  findText,
  installClock,
  openApp,
  openTab,
  pressButton,
  setGps,
  setPermission,
  test,
} from './support/phone';
import { holdSos } from './support/sos';
import { assignWorkflow } from './support/work';

async function openTile(page, kind) {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await assignWorkflow(manager, driver, { Delivery: kind });
  await openApp(page, driver);
  await pressButton(page, /^Tasks/);
  await pressButton(page, /^Deliver load 4471/);
}

async function openAttachments(page, driver) {
  await openApp(page, driver);
  await openTab(page, 'Messages');
  await pressButton(page, 'Attach');
}

async function openCameraWhileDriving(page) {
  const driver = await createDriver(await createManager());
  await syncItems(driver, [buildStatusChange(driver, 'D', 60)]);
  await installClock(page);
  await openAttachments(page, driver);
  await pressButton(page, /^Take a photo/);
  await expect(page.getByRole('button', { name: 'Capture' })).toBeEnabled();
}

async function flagSosFrom(page, dialogName) {
  const dialog = page.getByRole('dialog', { name: dialogName, exact: true });
  await expect(dialog.getByRole('button', { name: /SOS/ })).toBeVisible();
  await holdSos(page);
  await pressButton(page, /^Flag emergency/);
  await pressButton(page, 'Done');
}

test('an SOS from the signature pad keeps the signature', async ({ page }) => {
  await openTile(page, 'signature');
  await pressButton(page, 'Tap to sign');
  await drawStroke(page);

  await flagSosFrom(page, 'Delivery');

  await pressButton(page, 'Use signature');
  await expect(page.getByRole('button', { name: 'Remove signature' })).toBeVisible();
});

test("an SOS from a defect's camera keeps the camera and the note", async ({ page }) => {
  const manager = await createManager();
  await createVehicle(manager);
  await openApp(page, await createDriver(manager));
  await pressButton(page, 'Inspect');
  await pressButton(page, 'Pre-trip');
  await chooseOption(page, 'Unit 214');
  await pressButton(page, 'Next');
  await pressButton(page, 'Report a defect');
  await chooseOption(page, 'Brakes');
  await page.getByRole('dialog').getByRole('textbox').fill('Air leak');
  await pressButton(page, 'Take photo');

  await flagSosFrom(page, 'Photos');

  await pressShutter(page);
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue('Air leak');
});

test('the stop question can be answered over the camera', async ({ page }) => {
  await openCameraWhileDriving(page);

  await page.clock.runFor('05:00');

  const question = page.getByRole('dialog', { name: 'Are you still driving?' });
  await question.getByRole('button').last().click();
  await expect(question).toBeHidden();
});

test('the Driving screen covers the camera', async ({ page }) => {
  await openCameraWhileDriving(page);

  await setGps(page, { speedKmh: 90 });
  await page.clock.runFor('00:15');

  await page
    .getByRole('dialog', { name: 'Driving screen' })
    .getByRole('button', { name: 'Change status' })
    .click();
  await expect(page.getByRole('radio', { name: 'On Duty' })).toBeVisible();
});

test('closing the pad asks before it drops a signature', async ({ page }) => {
  await openTile(page, 'signature');
  await pressButton(page, 'Tap to sign');
  await drawStroke(page);

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('button', { name: 'Use signature' })).toBeEnabled();
});

test('a photo tile offers the settings when the camera is denied', async ({ page }) => {
  await openTile(page, 'photo');

  await setPermission(page, 'camera', 'blocked');

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('a chosen photo reaches the manager', async ({ page, secondPage }) => {
  const manager = await createManager();
  await openAttachments(page, await createDriver(manager));

  await chooseFile(page, await buildSampleFile(page, 'image'), 'messages.choosePhoto');

  await openApp(secondPage, manager);
  await openTab(secondPage, 'Messages');
  await pressButton(secondPage, /^Maya Reyes/);
  await expect(secondPage.getByRole('button', { name: /^Photo/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('a chosen photo that cannot be decoded gets a message', async ({ page }) => {
  await openAttachments(page, await createDriver(await createManager()));
  const file = { name: 'load.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };

  await chooseFile(page, file, 'messages.choosePhoto');

  await expect(findText(page, 'This picture cannot be opened.')).toBeVisible();
});
