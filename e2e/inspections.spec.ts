import { callApi } from './support/api';
import { finishInspection, listDvirs, openBrakeDefect, startPreTrip } from './support/inspections';
import { fetchFileStatus, takePhoto } from './support/media';
import {
  expect,
  fillFields,
  findText,
  openApp,
  pressButton,
  setOnline,
  setPermission,
  test,
} from './support/phone';
import { createFleet, passUncheckedItems, reportUnsafeDefects } from './support/work';

test('an offline report with photos survives a restart and arrives whole, once', async ({
  page,
}) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await startPreTrip(page);
  await setOnline(page, false);
  await openBrakeDefect(page);
  await fillFields(page, { Note: 'Worn pads' });
  await takePhoto(page);
  await takePhoto(page);

  await page.reload();
  await pressButton(page, /^Inspect,/);
  await pressButton(page, 'Continue inspection');
  await passUncheckedItems(page);
  await finishInspection(page);
  await expect(findText(page, /Waiting to send/)).toBeVisible();
  await setOnline(page, true);

  await expect.poll(() => listDvirs(manager)).toHaveLength(1);
  const [{ defects, odometerKm, signatureFileId }] = await listDvirs(manager);
  expect(odometerKm).toBe(198_683);
  expect(defects).toMatchObject([
    { code: 'brakes', note: 'Worn pads', photoFileIds: [expect.any(String), expect.any(String)] },
  ]);
  for (const fileId of [signatureFileId, ...defects[0].photoFileIds]) {
    await expect.poll(() => fetchFileStatus(manager, fileId)).toBe(200);
  }
});

test('each odometer entry gets its value or a message', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);
  await startPreTrip(page);
  await passUncheckedItems(page);
  await pressButton(page, 'Next');

  for (const text of ['123,456', ' 123456 ']) {
    await fillFields(page, { 'Odometer (mi)': text });
    await pressButton(page, 'Next');
    await expect(findText(page, '123,456 mi')).toBeVisible();
    await pressButton(page, 'Previous step');
  }
  for (const text of ['-1', '3000001']) {
    await fillFields(page, { 'Odometer (mi)': text });
    await pressButton(page, 'Next');
    await expect(findText(page, 'Enter a reading from 0 to 1,864,113 mi.')).toBeVisible();
  }
});

test('a defect takes at most three photos', async ({ page }) => {
  await openApp(page, (await createFleet()).driver);
  await startPreTrip(page);
  await openBrakeDefect(page);

  await takePhoto(page);
  await takePhoto(page);
  await takePhoto(page);

  await expect(findText(page, '3 of 3 photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toHaveCount(0);
});

test('a defect is reported without photos when the camera is denied', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await setPermission(page, 'camera', 'blocked');
  await startPreTrip(page);
  await openBrakeDefect(page);

  await expect(page.getByRole('button', { name: /^Open settings$/i })).toBeVisible();
  await fillFields(page, { Note: 'Worn pads' });
  await pressButton(page, 'Save defect');
  await passUncheckedItems(page);
  await finishInspection(page);

  await expect.poll(() => listDvirs(manager)).toMatchObject([{ defects: [{ note: 'Worn pads' }] }]);
});

test('a draft cannot start in a vehicle that is retired after it was chosen', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await openApp(page, driver);
  await startPreTrip(page);
  await pressButton(page, 'Previous step');

  await callApi(manager, 'PUT', `/vehicles/${vehicle.id}`, {
    unitNo: '214',
    plate: vehicle.plate,
    retired: true,
  });

  await expect(page.getByRole('button', { name: 'Choose a vehicle to continue' })).toBeDisabled();
});

test('a reading below the last one needs a confirmation', async ({ page }) => {
  const { driver, vehicle } = await createFleet();
  await reportUnsafeDefects(driver, vehicle, {});
  await openApp(page, driver);
  await startPreTrip(page);
  await passUncheckedItems(page);
  await pressButton(page, 'Next');
  await expect(findText(page, '100,000 mi')).toBeVisible();
  await fillFields(page, { 'Odometer (mi)': '10,050' });
  await expect(findText(page, /lower than the last reading/)).toHaveCount(0);

  await pressButton(page, 'Next');
  await expect(findText(page, /lower than the last reading/)).toBeVisible();
  await pressButton(page, 'The reading is correct');

  await expect(findText(page, 'Review and sign')).toBeVisible();
});
