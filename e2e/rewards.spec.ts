import { buildItem, createDriver, createVehicle, listServerItems, syncItems } from './support/api';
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
  AFTERNOON_TIMEZONE,
  createAfternoonFleet,
  createKudos,
  syncSixDayStreak,
  waitForCachedData,
} from './support/safety';
import { getTimezoneAtHour } from './support/timezone';

test.use({ timezoneId: AFTERNOON_TIMEZONE });

async function goOffDuty(page) {
  await openTab(page, 'Hours');
  await chooseOption(page, 'Off Duty');
}

test('acceptance 9: a seventh safe day awards the badge, in the recap and on Rewards', async ({
  page,
}) => {
  const { driver } = await createAfternoonFleet();
  await syncSixDayStreak(driver);
  await openApp(page, driver);
  await pressButton(page, 'Rewards');
  await expect(findText(page, '6-day streak')).toBeVisible();
  await pressButton(page, 'Back');

  await goOffDuty(page);

  await expect(findText(page, /^New badge$/)).toBeVisible();
  await expect(findText(page, /^7 safe days$/)).toBeVisible();
  await pressButton(page, 'Done');
  await openTab(page, 'Home');
  await pressButton(page, 'Rewards');
  await expect(page.getByRole('button', { name: /^7 safe days, Earned/ })).toBeVisible();
});

test('acceptance 11: kudos appears in the feed and adds 5 points to the leaderboard', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createAfternoonFleet();
  await openApp(secondPage, manager);
  await openTab(secondPage, 'Console');
  await openTab(secondPage, 'Kudos');
  await pressButton(secondPage, 'Send kudos');
  await pressButton(secondPage, 'Driver, Choose');
  await chooseOption(secondPage, 'Maya Reyes');
  await fillFields(secondPage, { Message: 'Smooth run through the ice.' });
  await pressButton(secondPage, 'Send');
  await expect(findText(secondPage, /^Dana Cole to Maya Reyes/)).toBeVisible();
  await openApp(page, driver);

  await pressButton(page, 'Rewards');

  await expect(page.getByRole('group', { name: 'Rank 1, You, 5 points' })).toBeVisible();
  await expect(findText(page, 'Smooth run through the ice.')).toBeVisible();
});

test('an offline recap shows what the phone knows, and the rest on reconnecting', async ({
  page,
}) => {
  const { driver } = await createAfternoonFleet();
  await syncSixDayStreak(driver);
  await openApp(page, driver);
  await setOnline(page, false);
  await goOffDuty(page);
  await expect(findText(page, /^This is what your phone knows/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Driving: 5:40' })).toBeVisible();

  await setOnline(page, true);

  await expect(findText(page, '7-day streak')).toBeVisible();
});

test('the recap lets the driver leave the vehicle', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  const vehicle = await createVehicle(manager);
  await syncItems(driver, [buildItem(driver, 'vehicleSelection', { vehicleId: vehicle.id })]);
  await openApp(page, driver);
  await pressButton(page, /^Today's recap/);

  await pressButton(page, /^Leave Unit 214/);

  await expect(findText(page, 'Nothing left to do')).toBeVisible();
  await expect
    .poll(async () => (await listServerItems(driver, 'vehicleSelection')).map(item => item.payload))
    .toContainEqual({});
});

test('Rewards opens with no signal before it was ever opened', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createKudos(manager, driver, 'Smooth run through the ice.');
  await openApp(page, driver);
  await waitForCachedData(page, ['getRewards', 'listKudosPages']);
  await setOnline(page, false);

  await pressButton(page, 'Rewards');

  await expect(page.getByRole('group', { name: 'Rank 1, You, 5 points' })).toBeVisible();
  await expect(findText(page, 'Smooth run through the ice.')).toBeVisible();
});

test('the kudos feed shows the latest three until it is expanded', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  for (const loadNumber of [1, 2, 3, 4]) {
    await createKudos(manager, driver, `Thanks for load ${loadNumber}`);
  }
  await openApp(page, driver);
  await pressButton(page, 'Rewards');
  await expect(findText(page, /^Thanks for load/)).toHaveCount(3);

  await pressButton(page, 'Show all kudos');

  await expect(findText(page, 'Thanks for load 1')).toBeVisible();
});

test('the recap opens by itself only once a day', async ({ page }) => {
  const { driver } = await createAfternoonFleet();
  await syncSixDayStreak(driver);
  await openApp(page, driver);
  await goOffDuty(page);
  await pressButton(page, 'Done');
  await chooseOption(page, 'On Duty');
  await expect(page.getByRole('radio', { name: 'On Duty', checked: true })).toBeVisible();

  await chooseOption(page, 'Off Duty');

  await expect(page.getByRole('radio', { name: 'Off Duty', checked: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: "Today's recap" })).toBeHidden();
});

test('drivers with equal points share a rank', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  for (const name of ['Dev Okafor', 'Hana Kim']) {
    await createKudos(manager, await createDriver(manager, name), 'Thank you.');
  }
  await openApp(page, driver);

  await pressButton(page, 'Rewards');

  await expect(page.getByRole('group', { name: /^Rank 1, .*, 5 points/ })).toHaveCount(2);
  await expect(page.getByRole('group', { name: 'Rank 3, You, 0 points' })).toBeVisible();
});

test.describe('on a phone where it is morning', () => {
  test.use({ timezoneId: getTimezoneAtHour(11) });

  test("Off Duty opens no recap, although it is afternoon in the fleet's zone", async ({
    page,
  }) => {
    const { driver } = await createAfternoonFleet();
    await syncSixDayStreak(driver);
    await openApp(page, driver);

    await goOffDuty(page);

    await expect(page.getByRole('radio', { name: 'Off Duty', checked: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: "Today's recap" })).toBeHidden();
  });
});
