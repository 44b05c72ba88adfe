import { callApi, createDriver, listServerItems } from './support/api';
import { interceptApi } from './support/capture';
import { drawSignature, fetchFileStatus, takePhoto } from './support/media';
import {
  chooseOption,
  expect,
  fillFields,
  findText,
  openApp,
  openTab,
  pressButton,
  setOnline,
  setPermission,
  test,
} from './support/phone';
import {
  createFleet,
  openConsoleTab,
  passUncheckedItems,
  reportUnsafeDefects,
} from './support/work';

const REFUSAL = 'Unit 214 is out of service until a manager marks it repaired.';

async function startPreTrip(page) {
  await pressButton(page, 'Inspect');
  await pressButton(page, 'Pre-trip');
  await chooseOption(page, 'Unit 214');
  await pressButton(page, 'Next');
}

async function openBrakeDefect(page) {
  await pressButton(page, 'Report a defect');
  await chooseOption(page, 'Brakes');
}

async function finishInspection(page) {
  await pressButton(page, 'Next');
  await fillFields(page, { 'Odometer (mi)': '123,456' });
  await pressButton(page, 'Next');
  await drawSignature(page);
  await pressButton(page, 'Submit inspection');
  await expect(findText(page, 'History')).toBeVisible();
}

async function requestDriving(page) {
  await openTab(page, 'Hours');
  await chooseOption(page, 'Driving');
  await chooseOption(page, 'Unit 214');
}

async function openDefectsTab(page, manager) {
  await openApp(page, manager);
  await openConsoleTab(page, 'defects');
}

async function listDvirs(manager) {
  return (await callApi(manager, 'GET', '/dvirs')).items;
}

async function markFirstDefectRepaired(manager) {
  const [defect] = (await listDvirs(manager))[0].defects;
  await callApi(manager, 'POST', `/defects/${defect.id}/resolution`, {
    outcome: 'repaired',
    note: 'New chamber',
  });
  return defect;
}

async function isOutOfService(manager) {
  return (await callApi(manager, 'GET', '/vehicles'))[0].outOfService;
}

test('acceptance 6: an unsafe defect needs a note, and blocks Driving until it is repaired', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createFleet();
  await openDefectsTab(secondPage, manager);
  await openApp(page, driver);
  await startPreTrip(page);
  await openBrakeDefect(page);
  await page.getByRole('switch', { name: 'Unsafe to drive' }).click();
  await pressButton(page, 'Save defect');
  await expect(findText(page, 'Describe the defect.')).toBeVisible();
  await pressButton(page, 'Close');
  await passUncheckedItems(page);
  await expect(page.getByRole('button', { name: 'Add a note to each defect' })).toBeDisabled();

  await pressButton(page, 'Brakes, Needs a note');
  await fillFields(page, { Note: 'Air leak at left rear chamber' });
  await pressButton(page, 'Save defect');
  await finishInspection(page);
  await pressButton(page, 'Back');
  await requestDriving(page);
  await expect(findText(page, REFUSAL)).toBeVisible();

  await expect(findText(secondPage, 'Air leak at left rear chamber')).toBeVisible();
  await pressButton(secondPage, 'Resolve Brakes');
  await pressButton(secondPage, 'Resolve defect');
  await expect(async () => {
    await chooseOption(page, 'Driving');
    expect(
      (await listServerItems(driver, 'dutyEvent')).map(({ payload }) => payload.status),
    ).toEqual(['D']);
  }).toPass();
});

test('an unsafe defect blocks Driving on a phone with no signal', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await startPreTrip(page);
  await setOnline(page, false);
  await openBrakeDefect(page);
  await fillFields(page, { Note: 'Air leak' });
  await page.getByRole('switch', { name: 'Unsafe to drive' }).click();
  await pressButton(page, 'Save defect');
  await passUncheckedItems(page);
  await finishInspection(page);
  await pressButton(page, 'Back');

  await requestDriving(page);

  await expect(findText(page, REFUSAL)).toBeVisible();
  expect(await isOutOfService(manager)).toBe(false);
});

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

test('two unsafe defects need two resolutions', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak', steering: 'Loose wheel' });
  await openDefectsTab(page, manager);

  await pressButton(page, 'Resolve Brakes');
  await pressButton(page, 'Resolve defect');
  await expect(findText(page, 'Air leak')).toHaveCount(0);
  expect(await isOutOfService(manager)).toBe(true);

  await pressButton(page, 'Resolve Steering');
  await chooseOption(page, 'No repair needed');
  await pressButton(page, 'Resolve defect');
  await expect(findText(page, 'Say why it needs no repair.')).toBeVisible();
  await fillFields(page, { 'Note for the driver': 'Play is within the limit' });
  await pressButton(page, 'Resolve defect');
  await expect(findText(page, 'No open defects')).toBeVisible();
  expect(await isOutOfService(manager)).toBe(false);
});

test('another driver’s unsafe defect blocks Driving', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(await createDriver(manager, 'Dev Okafor'), vehicle, {
    brakes: 'Air leak',
  });
  await openApp(page, driver);

  await requestDriving(page);

  await expect(findText(page, REFUSAL)).toBeVisible();
});

test('the next pre-trip shows an earlier defect and its resolution', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(await createDriver(manager, 'Dev Okafor'), vehicle, {
    brakes: 'Air leak',
  });
  const defect = await markFirstDefectRepaired(manager);
  await openApp(page, driver);

  await startPreTrip(page);
  await expect(findText(page, /New chamber/)).toBeVisible();
  await pressButton(page, 'I have reviewed these');
  await passUncheckedItems(page);
  await finishInspection(page);

  await expect
    .poll(async () => (await listDvirs(manager))[0].acknowledgedDefectIds)
    .toEqual([defect.id]);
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

test('a repair that an offline pre-trip could not show is shown by the next one', async ({
  page,
}) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(await createDriver(manager, 'Dev Okafor'), vehicle, {
    brakes: 'Air leak',
  });
  await openApp(page, driver);
  await startPreTrip(page);
  await expect(findText(page, 'Not repaired yet')).toBeVisible();
  await setOnline(page, false);
  await markFirstDefectRepaired(manager);
  await pressButton(page, 'I have reviewed these');
  await passUncheckedItems(page);
  await finishInspection(page);
  await setOnline(page, true);
  await expect.poll(() => listDvirs(manager)).toHaveLength(2);

  await pressButton(page, 'Back');
  await startPreTrip(page);

  await expect(findText(page, /New chamber/)).toBeVisible();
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

test('choosing Repaired withdraws the request for a note', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak' });
  await openDefectsTab(page, manager);
  await pressButton(page, 'Resolve Brakes');
  await chooseOption(page, 'No repair needed');
  await pressButton(page, 'Resolve defect');
  await expect(findText(page, 'Say why it needs no repair.')).toBeVisible();

  await chooseOption(page, 'Repaired');

  await expect(findText(page, 'Say why it needs no repair.')).toHaveCount(0);
});

test('a vehicle’s page says so when its defects cannot be loaded', async ({ page }) => {
  await interceptApi(page, '/fleet/condition', 'fail');
  await openApp(page, (await createFleet()).manager);
  await openConsoleTab(page, 'vehicles');

  await pressButton(page, /^Unit 214/);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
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

test('a clean post-trip report leaves an unsafe defect open', async ({ page }) => {
  const { manager, driver, vehicle } = await createFleet();
  await reportUnsafeDefects(driver, vehicle, { brakes: 'Air leak' });
  await openApp(page, driver);
  await pressButton(page, 'Inspect');
  await pressButton(page, 'Post-trip');
  await chooseOption(page, 'Unit 214');
  await pressButton(page, 'Next');
  await passUncheckedItems(page);

  await finishInspection(page);

  await expect
    .poll(() => listDvirs(manager))
    .toMatchObject([{ type: 'post', defects: [] }, { type: 'pre' }]);
  expect(await isOutOfService(manager)).toBe(true);
});
