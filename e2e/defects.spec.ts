import { callApi, createDriver, listServerItems } from './support/api';
import { interceptApi } from './support/capture';
import { finishInspection, listDvirs, openBrakeDefect, startPreTrip } from './support/inspections';
import {
  chooseOption,
  expect,
  fillFields,
  findText,
  openApp,
  openTab,
  pressButton,
  setOnline,
  test,
} from './support/phone';
import {
  createFleet,
  openConsoleTab,
  passUncheckedItems,
  reportUnsafeDefects,
} from './support/work';

const REFUSAL = 'Unit 214 is out of service until a manager marks it repaired.';

async function requestDriving(page) {
  await openTab(page, 'Hours');
  await chooseOption(page, 'Driving');
  await chooseOption(page, 'Unit 214');
}

async function openDefectsTab(page, manager) {
  await openApp(page, manager);
  await openConsoleTab(page, 'defects');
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
