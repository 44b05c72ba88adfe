import {
  buildItem,
  createDriver,
  createManager,
  createVehicle,
  signInToDemo,
  syncItems,
} from '../support/api';
import { captureScreen, interceptApi, pressByKey } from '../support/capture';
import { createFile } from '../support/media';
import { openApp, setOnline, test } from '../support/phone';
import {
  AFTERNOON_TIMEZONE,
  createAfternoonFleet,
  createCoachingTask,
  createSpeedingEvent,
  syncSixDayStreak,
} from '../support/safety';

const DRIVER_SCREENS = {
  safety: 'safety.title',
  rewards: 'rewards.title',
  recap: 'rewards.recap.title',
};

async function scrollDown(page, distance) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

async function captureDriverScreens(page, stateName) {
  for (const [name, key] of Object.entries(DRIVER_SCREENS)) {
    await pressByKey(page, key);
    await captureScreen(page, `${name}-${stateName}`);
    await pressByKey(page, 'common.back');
  }
}

test('safety and rewards of a working driver', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'safety.title');
  await captureScreen(page, 'safety');
  await pressByKey(page, 'safety.comment.add');
  await captureScreen(page, 'safety-comment');
  await pressByKey(page, 'common.close');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'rewards.title');
  await captureScreen(page, 'rewards');
  await scrollDown(page, 2000);
  await captureScreen(page, 'rewards-kudos');
  await pressByKey(page, 'rewards.badges.streak30.name');
  await captureScreen(page, 'rewards-badge');
});

test('safety and rewards of a new driver', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await captureDriverScreens(page, 'empty');
});

for (const [behavior, stateName] of [
  ['hold', 'loading'],
  ['fail', 'error'],
] as const) {
  test(`safety and rewards in the ${stateName} state`, async ({ page }) => {
    await interceptApi(page, '/{drivers/*/safety,rewards,recap}', behavior);
    await openApp(page, await createDriver(await createManager()));
    await captureDriverScreens(page, stateName);
  });
}

test('coaching with a clip', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await openApp(page, driver);
  const media = { fileId: await createFile(page, manager, 'video'), kind: 'video' };
  const event = await createSpeedingEvent(manager, driver, { media });
  await createCoachingTask(manager, driver, { eventId: event.id });
  await pressByKey(page, 'safety.title');
  await pressByKey(page, 'safety.types.speeding');
  await captureScreen(page, 'safety-coaching');
});

test.describe('in the afternoon', () => {
  test.use({ timezoneId: AFTERNOON_TIMEZONE });

  test('the recap', async ({ page }) => {
    const { manager, driver } = await createAfternoonFleet();
    const vehicle = await createVehicle(manager);
    await syncSixDayStreak(driver);
    await syncItems(driver, [buildItem(driver, 'vehicleSelection', { vehicleId: vehicle.id })]);
    await openApp(page, driver);
    await pressByKey(page, 'common.tabs.Hours', 'tab');
    await pressByKey(page, 'common.statuses.OFF', 'radio');
    await captureScreen(page, 'recap');
    await pressByKey(page, 'common.done');
    await setOnline(page, false);
    await pressByKey(page, 'common.tabs.Home', 'tab');
    await pressByKey(page, 'rewards.recap.title');
    await captureScreen(page, 'recap-offline');
  });
});

test('the Safety tab of the console', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.tabs.safety', 'tab');
  await captureScreen(page, 'console-safety');
  await page
    .getByRole('button', { name: /^Luis Torres/ })
    .last()
    .click();
  await captureScreen(page, 'console-safety-driver');
  await pressByKey(page, 'safety.types.phoneUse');
  await captureScreen(page, 'console-safety-event');
  await pressByKey(page, 'safety.manager.assignCoaching');
  await captureScreen(page, 'console-coaching-form');
});

test('the lists and forms of the console', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.tabs.safety', 'tab');
  await pressByKey(page, 'safety.manager.views.events', 'tab');
  await captureScreen(page, 'console-safety-events');
  await pressByKey(page, 'safety.manager.views.coaching', 'tab');
  await captureScreen(page, 'console-coaching');
  await pressByKey(page, 'safety.manager.logEvent');
  await pressByKey(page, 'safety.form.saveEvent');
  await captureScreen(page, 'console-safety-form');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'console.tabs.kudos', 'tab');
  await captureScreen(page, 'console-kudos');
  await pressByKey(page, 'rewards.kudos.send');
  await captureScreen(page, 'console-kudos-form');
});
