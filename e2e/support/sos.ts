import { expect } from '@playwright/test';
import { buildItem, syncItems } from './api';
import { translate } from './capture';

/** Presses the visible SOS button and keeps it down. */
export async function startSosHold(page) {
  const name = await translate(page, 'sos.buttonLabel');
  await page.getByRole('button', { name }).last().hover();
  await page.mouse.down();
}

/** Holds the visible SOS button until its sheet opens. */
export async function holdSos(page) {
  await startSosHold(page);
  await expect(
    page.getByRole('dialog', { name: await translate(page, 'sos.sheetTitle') }),
  ).toBeVisible({ timeout: 10_000 });
  await page.mouse.up();
}

export function raiseSosFlag(driver, details = {}) {
  const position = { lat: 35.412, lon: -99.475, locationName: '4 mi W Elk City, OK' };
  return syncItems(driver, [buildItem(driver, 'sosFlag', { ...position, ...details })]);
}
