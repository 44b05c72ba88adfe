import {
  buildItem,
  buildStatusChange,
  createDriver,
  createManager,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureScreen, pressByKey } from '../support/capture';
import { fillByKey } from '../support/keys';
import {
  buildDay,
  choosePin,
  getDateDaysAgo,
  getTimestampAt,
  printSharedReport,
  typePin,
} from '../support/logbook';
import { drawSignature } from '../support/media';
import { openApp, pressButton, setOnline, test } from '../support/phone';

function selectYesterday(page) {
  return page.getByRole('tab', { name: /\d/ }).nth(6).click();
}

async function scrollDown(page) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 480);
}

async function createDriverWithEdit(manager) {
  const driver = await createDriver(manager);
  const date = getDateDaysAgo(driver, 1);
  const edit = {
    status: 'OFF',
    origin: 'edit',
    start: getTimestampAt(driver, date, '15:30'),
    end: getTimestampAt(driver, date, '16:00'),
    editReason: 'Was parked at the dock',
  };
  const events = buildDay(driver, date, [
    ['05:30', 'ON', { locationName: 'Tulsa, OK', note: 'Pre-trip <script> & fuel' }],
    ['06:00', 'D', { locationName: 'Tulsa, OK', origin: 'auto' }],
    [
      '16:00',
      'OFF',
      { locationName: 'Amarillo, TX', specialCategory: 'personalConveyance', note: 'To the motel' },
    ],
    ['18:00', 'OFF', { locationName: 'Amarillo, TX' }],
  ]);
  await syncItems(driver, [...events, buildItem(driver, 'dutyEvent', edit)]);
  return driver;
}

test('hours and its forms', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await captureScreen(page, 'hours');
  const formKeys = {
    'hours-certify': 'logbook.certify.action',
    'hours-edit': 'logbook.edit.correctToday',
    'hours-cycle': 'logbook.cycle.title',
    'hours-fields': 'logbook.fields.edit',
    'hours-yard-move': 'logbook.categories.yardMove.shortName',
  };
  for (const [name, key] of Object.entries(formKeys)) {
    await pressByKey(page, key);
    await captureScreen(page, name);
    await pressByKey(page, 'common.back');
  }
});

test('a day with an edit and a violation', async ({ page }) => {
  await openApp(page, await createDriverWithEdit(await createManager()));
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await selectYesterday(page);
  await captureScreen(page, 'hours-violation');
  await scrollDown(page);
  await captureScreen(page, 'hours-edited');
  await pressByKey(page, 'common.statuses.ON');
  await captureScreen(page, 'hours-event-sheet');
  await pressByKey(page, 'logbook.note.title');
  await captureScreen(page, 'hours-note');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'logbook.certify.action');
  await drawSignature(page);
  await pressByKey(page, 'logbook.certify.action');
  await pressByKey(page, 'report.title');
  await page.getByRole('button', { name: 'Previous day' }).click();
  await scrollDown(page);
  await captureScreen(page, 'report-edited');
  await pressByKey(page, 'common.share');
  await printSharedReport(page);
});

test('editing a signed day', async ({ page }) => {
  await openApp(page, await createDriverWithEdit(await createManager()));
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await selectYesterday(page);
  await pressByKey(page, 'logbook.certify.action');
  await pressByKey(page, 'logbook.certify.action');
  await captureScreen(page, 'hours-certify-invalid');
  await drawSignature(page);
  await pressByKey(page, 'logbook.certify.action');
  await captureScreen(page, 'hours-signed');
  await pressByKey(page, 'common.statuses.D');
  await pressByKey(page, 'logbook.edit.addOffDuty');
  await pressByKey(page, 'logbook.edit.save');
  await captureScreen(page, 'hours-edit-invalid');
  await fillByKey(page, { 'logbook.edit.reason': 'Was parked' });
  await pressByKey(page, 'logbook.edit.save');
  await captureScreen(page, 'hours-edit-over-gps');
  await pressByKey(page, 'common.cancel');
  await pressByKey(page, 'common.back');
  await captureScreen(page, 'hours-edit-discard');
});

test('personal conveyance, offline', async ({ page }) => {
  const driver = await createDriver(await createManager());
  const details = { specialCategory: 'personalConveyance', note: 'To the motel' };
  await syncItems(driver, [buildStatusChange(driver, 'OFF', 10, details)]);
  await openApp(page, driver);
  await setOnline(page, false);
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await captureScreen(page, 'hours-personal-conveyance-offline');
});

test("a driver's log for a manager", async ({ page }) => {
  const manager = await createManager();
  await createDriverWithEdit(manager);
  await openApp(page, manager);
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressButton(page, /^Maya Reyes/);
  await selectYesterday(page);
  await pressByKey(page, 'logbook.manager.showEvents');
  await captureScreen(page, 'driver-log-edited');
});

test('a new driver', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await pressByKey(page, 'logbook.prior.enter');
  await captureScreen(page, 'prior-hours');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'common.tabs.Hours', 'tab');
  await captureScreen(page, 'hours-empty');
  await pressByKey(page, 'report.title');
  await captureScreen(page, 'report-empty');
});

test('the report and the officer lock, offline', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'report.shortcut');
  await captureScreen(page, 'report');
  await setOnline(page, false);
  await pressByKey(page, 'report.showToOfficer');
  await captureScreen(page, 'report-choose-pin');
  await choosePin(page, '4821');
  await captureScreen(page, 'report-locked');
  await pressByKey(page, 'report.unlock');
  await typePin(page, 'report.pin.label', '0000');
  await captureScreen(page, 'report-wrong-pin');
  await pressByKey(page, 'report.pin.forgot');
  await fillByKey(page, { 'auth.password': 'any password' });
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'report-reset-pin-offline');
  await pressByKey(page, 'common.close');
  await pressButton(page, /911/);
  await captureScreen(page, 'report-emergency');
});
