import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { addDays, getInstantAt, getLogDate } from '../../src/domain/logDay';
import { buildItem } from './api';
import { translate } from './capture';
import { expect, getSimulatorState } from './phone';

export function getDateDaysAgo(session, dayCount) {
  return addDays(getLogDate(Date.now() / 1000, session.fleet.timezone), -dayCount);
}

export function getTimestampAt(session, date, time) {
  return new Date(getInstantAt(date, time, session.fleet.timezone) * 1000).toISOString();
}

/** Builds status changes on `date` from `[time, status, details]` entries. */
export function buildDay(session, date, entries) {
  return entries.map(([time, status, details]) => {
    const start = getTimestampAt(session, date, time);
    return buildItem(session, 'dutyEvent', { status, start, origin: 'driver', ...details }, start);
  });
}

export function formatLogDate(
  date,
  options = { weekday: 'short', month: 'short', day: 'numeric' },
) {
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' }).format(new Date(date));
}

export async function typePin(page, labelKey, pin) {
  await page.getByRole('textbox', { name: await translate(page, labelKey), exact: true }).fill(pin);
}

export async function choosePin(page, pin) {
  await typePin(page, 'report.pin.newLabel', pin);
  await typePin(page, 'report.pin.repeatLabel', pin);
}

/** Prints the file that the app shared with Chromium, and returns each day's text and the page count. */
export async function printSharedReport(page) {
  const findSharedUri = async () =>
    (await getSimulatorState(page)).actions.findLast(action => action.uri)?.uri;
  await expect.poll(findSharedUri).toBeDefined();
  const html = await page.evaluate(async uri => (await fetch(uri)).text(), await findSharedUri());
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const path = test.info().outputPath('report.pdf');
  await printPage.pdf({ path, preferCSSPageSize: true });
  const sections = await printPage.locator('section').allInnerTexts();
  await printPage.close();
  return { sections, pageCount: readFileSync(path, 'latin1').match(/\/Type \/Page\b/g).length };
}
