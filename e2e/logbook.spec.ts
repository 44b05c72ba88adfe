import { addDays } from '../src/domain/logDay';
import { createDriver, createManager, listServerItems, syncItems } from './support/api';
import { buildDay, formatLogDate, getDateDaysAgo } from './support/logbook';
import { drawSignature, fetchFileStatus } from './support/media';
import {
  expect,
  fillFields,
  findText,
  openApp,
  openTab,
  pressButton,
  setOnline,
  test,
} from './support/phone';

const WORKDAY = [
  ['06:00', 'ON', { locationName: 'Tulsa, OK', note: 'Loading' }],
  ['12:00', 'D', { locationName: 'Tulsa, OK', origin: 'auto' }],
  ['16:00', 'OFF', { locationName: 'Elk City, OK' }],
];

function findDayTab(page, date) {
  return page.getByRole('tab', { name: new RegExp(`^${formatLogDate(date)},`) });
}

async function openYesterday(page, entries = WORKDAY) {
  const manager = await createManager();
  const driver = await createDriver(manager);
  const date = getDateDaysAgo(driver, 1);
  await syncItems(driver, buildDay(driver, date, entries));
  await openApp(page, driver);
  await openTab(page, 'Hours');
  await findDayTab(page, date).click();
  return { manager, driver, date };
}

async function certifyShownDay(page) {
  await pressButton(page, 'Certify');
  await drawSignature(page);
  await pressButton(page, 'Certify');
}

async function addOffDuty(page, from, to) {
  await pressButton(page, /^Add Off Duty time/);
  await fillFields(page, { From: from, To: to, 'Reason for the edit': 'Forgot my meal' });
  await pressButton(page, 'Save edit');
}

test('acceptance 4: an Off Duty edit uncertifies the day, and the original is still shown', async ({
  page,
}) => {
  const { date } = await openYesterday(page);
  await certifyShownDay(page);
  await expect(findDayTab(page, date)).toHaveAccessibleName(/, Signed$/);

  await addOffDuty(page, '08:00', '09:00');

  await expect(findDayTab(page, date)).toHaveAccessibleName(/Changed after signing$/);
  await expect(findText(page, /is not signed$/)).toBeVisible();
  await expect(findText(page, 'Edited: Forgot my meal')).toBeVisible();
  await expect(findText(page, /^8:00\sAM · Tulsa, OK · Loading$/)).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(page.getByRole('img', { name: /On Duty 5:00/ })).toBeVisible();
});

test('a day certified offline reaches the server with its signature', async ({ page }) => {
  const { driver, date } = await openYesterday(page);
  await setOnline(page, false);
  await certifyShownDay(page);
  await expect(findDayTab(page, date)).toHaveAccessibleName(/, Signed$/);

  await setOnline(page, true);

  await expect.poll(() => listServerItems(driver, 'certification')).toHaveLength(1);
  const [{ payload }] = await listServerItems(driver, 'certification');
  await expect.poll(() => fetchFileStatus(driver, payload.signatureFileId)).toBe(200);
});

test('an edit over Driving that GPS recorded asks again, and is marked', async ({ page }) => {
  await openYesterday(page);
  await addOffDuty(page, '13:00', '14:00');

  await pressButton(page, 'Change it');

  await expect(findText(page, /Changes Driving that GPS recorded$/)).toBeVisible();
});

test('a changed note needs a reason, and keeps the original struck through', async ({ page }) => {
  await openYesterday(page);
  await pressButton(page, /^On Duty, 6:00/);
  await pressButton(page, 'Location and note');
  await fillFields(page, { Note: 'Unloading' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Fill this in.')).toBeVisible();

  await fillFields(page, { 'Reason for the edit': 'Typo' });
  await pressButton(page, 'Save');

  await expect(findText(page, /^Loading$/)).toHaveCSS('text-decoration-line', 'line-through');
});

test('a violation is explained in a sentence', async ({ page }) => {
  await openYesterday(page, [
    ['06:00', 'D'],
    ['14:20', 'OFF'],
  ]);

  await expect(
    findText(page, /^From 2:00\sPM, there was 0:20 of driving after 8 hours/),
  ).toBeVisible();
});

test('personal conveyance is recorded as Off Duty with its note', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await openApp(page, driver);
  await openTab(page, 'Hours');

  await pressButton(page, 'Personal use');
  await fillFields(page, { Note: 'To the motel' });
  await pressButton(page, 'Start');

  await expect
    .poll(async () => (await listServerItems(driver, 'dutyEvent'))[0]?.payload)
    .toMatchObject({ status: 'OFF', specialCategory: 'personalConveyance', note: 'To the motel' });
});

test('the previous 7 days count toward the cycle', async ({ page }) => {
  const driver = await createDriver(await createManager());
  const dateLabel = formatLogDate(getDateDaysAgo(driver, 1));
  await openApp(page, driver);

  await pressButton(page, 'Enter previous 7 days');
  await fillFields(page, { [`${dateLabel}, Hours`]: '10', [`${dateLabel}, Minutes`]: '30' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('timer', { name: 'Cycle: 59:30 left' })).toBeVisible();
});

test('a trailer carries over to the next day', async ({ page }) => {
  const { driver } = await openYesterday(page);
  await pressButton(page, 'Edit trip details');
  await fillFields(page, { Trailer: 'T-88' });
  await pressButton(page, 'Save');

  await findDayTab(page, getDateDaysAgo(driver, 0)).click();

  await expect(findText(page, 'T-88')).toBeVisible();
});

test("a manager sees a driver's edit over GPS Driving", async ({ page, secondPage }) => {
  const { manager, driver, date } = await openYesterday(page);
  await addOffDuty(page, '13:00', '14:00');
  await pressButton(page, 'Change it');
  await expect.poll(() => listServerItems(driver, 'dutyEvent')).toHaveLength(WORKDAY.length + 1);

  await openApp(secondPage, manager);
  await openTab(secondPage, 'Console');
  await pressButton(secondPage, /^Maya Reyes/);
  await findDayTab(secondPage, date).click();
  await pressButton(secondPage, 'Show events');

  await expect(
    findText(secondPage, 'Edited: Forgot my meal · Changes Driving that GPS recorded'),
  ).toBeVisible();
});

test.describe('with the phone in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  for (const [date, hourCount, offDutyTotal] of [
    ['2026-03-08', 23, '15:00'],
    ['2025-11-02', 25, '17:00'],
  ]) {
    test(`a ${hourCount}-hour day draws and totals in the fleet's zone`, async ({ page }) => {
      const driver = await createDriver(await createManager());
      const items = [
        ...buildDay(driver, addDays(date, -1), [['20:00', 'OFF']]),
        ...buildDay(driver, date, [
          ['06:00', 'ON'],
          ['14:00', 'OFF'],
        ]),
      ];
      // The phone shows the last 8 days, so its clock and the server's answers move to the next day.
      const serverTime = `${addDays(date, 1)}T18:00:00Z`;
      await page.clock.install({ time: serverTime });
      await page.route('**/api/auth/refresh', route => route.abort());
      await page.route('**/api/sync', route =>
        route.fulfill({ json: { results: [], records: items, cursor: 1, serverTime } }),
      );
      await openApp(page, driver);
      await openTab(page, 'Hours');

      await findDayTab(page, date).click();

      await expect(findText(page, `${hourCount}-hour day`)).toBeVisible();
      await expect(
        page.getByRole('img', {
          name: `Off Duty ${offDutyTotal}, Sleeper 0:00, Driving 0:00, On Duty 8:00`,
        }),
      ).toBeVisible();
    });
  }
});
