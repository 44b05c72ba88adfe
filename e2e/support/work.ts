import { randomUUID } from 'node:crypto';
import { DVIR_ITEM_CODES } from '../../src/domain/inspections/draft';
import { buildItem, callApi, createDriver, createManager, createVehicle, syncItems } from './api';
import { pressByKey, translate } from './capture';

/** Creates a fleet with Unit 214 and one driver. */
export async function createFleet() {
  const manager = await createManager();
  return { manager, vehicle: await createVehicle(manager), driver: await createDriver(manager) };
}

export async function openConsoleTab(page, tabName) {
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, `console.tabs.${tabName}`, 'tab');
}

/** Builds a pre-trip report. `notesByCode` names its unsafe defects. */
export function buildDvirReport(vehicle, notesByCode) {
  const items = DVIR_ITEM_CODES.map(code => ({
    code,
    passed: !notesByCode[code],
    defect: notesByCode[code] && {
      id: randomUUID(),
      note: notesByCode[code],
      unsafe: true,
      photoFileIds: [],
    },
  }));
  return {
    vehicleId: vehicle.id,
    type: 'pre',
    odometerKm: 160_934,
    items,
    signatureFileId: randomUUID(),
    acknowledgedDefectIds: [],
  };
}

/** Syncs a report from another phone. */
export function reportUnsafeDefects(driver, vehicle, notesByCode) {
  return syncItems(driver, [buildItem(driver, 'dvir', buildDvirReport(vehicle, notesByCode))]);
}

/** Marks the first `maxCount` unchecked items of the open checklist as OK. */
export async function passUncheckedItems(page, maxCount = Infinity) {
  const tiles = page.getByRole('button', {
    name: new RegExp(`, ${await translate(page, 'inspections.results.unchecked')}$`),
  });
  await tiles.first().waitFor();
  const tileCount = Math.min(maxCount, await tiles.count());
  for (let index = 0; index < tileCount; index += 1) {
    await tiles.first().click();
  }
}

/** Assigns a new form with one required tile per entry of `kindsByLabel`, and returns the task. */
export async function assignWorkflow(manager, driver, kindsByLabel, dueAt?) {
  const tiles = Object.entries(kindsByLabel).map(([label, kind]) => ({
    id: randomUUID(),
    kind,
    label,
    required: true,
  }));
  const form = await callApi(manager, 'POST', '/forms', { name: 'Delivery', tiles });
  const [task] = await callApi(manager, 'POST', '/tasks', {
    formId: form.id,
    title: 'Deliver load 4471',
    driverIds: [driver.user.id],
    dueAt,
  });
  return task;
}
