import {
  buildItem,
  callApi,
  createDriver,
  createManager,
  createVehicle,
  signInToDemo,
  syncItems,
} from '../support/api';
import {
  captureQueryStates,
  captureScreen,
  interceptApi,
  pressByKey,
  translate,
} from '../support/capture';
import { createFile } from '../support/media';
import { findText, openApp, pressButton, setOnline, test } from '../support/phone';
import {
  AFTERNOON_TIMEZONE,
  createAfternoonFleet,
  createCoachingTask,
  createSpeedingEvent,
  syncSixDayStreak,
} from '../support/safety';

async function waitForText(page, key, values = {}) {
  await findText(page, await translate(page, key, values))
    .first()
    .waitFor();
}

test('safety and coaching of a working driver', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'safety.title');
  await waitForText(page, 'safety.toReview');
  await captureScreen(page, 'safety');
  await pressByKey(page, 'safety.comment.add');
  await captureScreen(page, 'safety-comment');
  await pressByKey(page, 'common.close');
  await pressButton(page, new RegExp(await translate(page, 'safety.coaching.due', { date: '' })));
  await captureScreen(page, 'safety-coaching-lesson');
});

test('rewards of a working driver', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'rewards.title');
  await waitForText(page, 'rewards.leaderboard');
  await captureScreen(page, 'rewards');
  await findText(page, 'Smooth run through the ice.').evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'rewards-kudos');
  await pressByKey(page, 'rewards.badges.streak30.name');
  await captureScreen(page, 'rewards-badge');
});

for (const [name, titleKey, pathPattern] of [
  ['safety', 'safety.title', '/drivers/*/safety'],
  ['rewards', 'rewards.title', '/rewards'],
]) {
  test(`${name} of a new driver`, async ({ page }) => {
    const driver = await createDriver(await createManager());
    await captureQueryStates(page, name, pathPattern, async () => {
      await openApp(page, driver);
      await pressByKey(page, titleKey);
    });
    await captureScreen(page, `${name}-empty`);
  });
}

test('the recap of a new driver', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await pressByKey(page, 'rewards.recap.title');
  await waitForText(page, 'rewards.recap.noEvents');
  await captureScreen(page, 'recap-empty');
  for (const [behavior, name] of [
    ['fail', 'recap-error'],
    ['hold', 'recap-loading'],
  ] as const) {
    await pressByKey(page, 'common.done');
    await interceptApi(page, '/recap', behavior);
    await pressByKey(page, 'rewards.recap.title');
    await captureScreen(page, name);
  }
});

test('coaching with a clip, until it is withdrawn', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await openApp(page, driver);
  const media = { fileId: await createFile(page, manager, 'video'), kind: 'video' };
  const event = await createSpeedingEvent(manager, driver, { media });
  const task = await createCoachingTask(manager, driver, { eventId: event.id });
  await pressByKey(page, 'safety.title');
  await pressByKey(page, 'safety.types.speeding');
  await captureScreen(page, 'safety-coaching');
  await callApi(manager, 'DELETE', `/coaching-tasks/${task.id}`);
  await waitForText(page, 'safety.coaching.missingTitle');
  await captureScreen(page, 'safety-coaching-closed');
});

test('coaching opened from its notification before it loads', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createCoachingTask(manager, driver);
  await captureQueryStates(page, 'safety-coaching', '/drivers/*/safety', async () => {
    await openApp(page, driver);
    await pressByKey(page, 'notifications.title');
    await pressButton(page, /Ease off at the first orange sign/);
  });
});

test('a driver with reviewed events', async ({ page }) => {
  await openApp(page, await signInToDemo('Luis'));
  await pressByKey(page, 'safety.title');
  await waitForText(page, 'safety.reviewed');
  await captureScreen(page, 'safety-reviewed');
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
    await waitForText(page, 'rewards.recap.newBadge');
    await captureScreen(page, 'recap');
    await pressByKey(page, 'common.done');
    await setOnline(page, false);
    await pressByKey(page, 'common.tabs.Home', 'tab');
    await pressByKey(page, 'rewards.recap.title');
    await captureScreen(page, 'recap-offline');
  });
});

async function openConsole(page, manager) {
  await openApp(page, manager);
  await pressByKey(page, 'common.tabs.Console', 'tab');
}

test("a driver's safety page and one of their events", async ({ page }) => {
  await openConsole(page, await signInToDemo('Dana'));
  await pressByKey(page, 'console.tabs.safety', 'tab');
  await captureScreen(page, 'console-safety');
  await captureQueryStates(page, 'console-safety-driver', '/drivers/*/safety', () =>
    pressButton(page, /^Luis Torres/),
  );
  await captureScreen(page, 'console-safety-driver');
  await captureQueryStates(page, 'console-safety-event', '/safety-events/*', () =>
    pressByKey(page, 'safety.types.phoneUse'),
  );
  await captureScreen(page, 'console-safety-event');
  await pressByKey(page, 'safety.manager.assignCoaching');
  await captureScreen(page, 'console-coaching-form-event');
});

test('the lists and forms of the Safety tab', async ({ page }) => {
  await openConsole(page, await signInToDemo('Dana'));
  await pressByKey(page, 'console.tabs.safety', 'tab');
  await pressByKey(page, 'safety.manager.views.events', 'tab');
  await captureScreen(page, 'console-safety-events');
  await pressByKey(page, 'safety.manager.views.coaching', 'tab');
  await captureScreen(page, 'console-coaching');
  await pressByKey(page, 'safety.manager.coach');
  await captureScreen(page, 'console-coaching-form');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'safety.manager.logEvent');
  await pressByKey(page, 'safety.form.saveEvent');
  await captureScreen(page, 'console-safety-form');
  await pressByKey(page, 'safety.form.type');
  await captureScreen(page, 'console-safety-form-types');
});

test('voiding an event', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createSpeedingEvent(manager, driver);
  await openConsole(page, manager);
  await pressByKey(page, 'console.tabs.safety', 'tab');
  await pressByKey(page, 'safety.manager.views.events', 'tab');
  await pressByKey(page, 'safety.types.speeding');
  await pressByKey(page, 'safety.manager.void');
  await captureScreen(page, 'console-safety-event-void');
  await pressByKey(page, 'safety.manager.void');
  await waitForText(page, 'safety.manager.voidedToast');
  await captureScreen(page, 'console-safety-event-voided');
});

test('the Kudos tab', async ({ page }) => {
  await openConsole(page, await signInToDemo('Dana'));
  await pressByKey(page, 'console.tabs.kudos', 'tab');
  await captureScreen(page, 'console-kudos');
  await pressByKey(page, 'rewards.leaderboard', 'tab');
  await captureScreen(page, 'console-leaderboard');
  await pressByKey(page, 'rewards.kudos.send');
  await captureScreen(page, 'console-kudos-form');
});

for (const [name, pathPattern, tabKeys] of [
  ['safety', '/safety-scores', ['console.tabs.safety']],
  ['safety-events', '/safety-events', ['console.tabs.safety', 'safety.manager.views.events']],
  ['coaching', '/coaching-tasks', ['console.tabs.safety', 'safety.manager.views.coaching']],
  ['kudos', '/kudos', ['console.tabs.kudos']],
  ['leaderboard', '/leaderboard', ['console.tabs.kudos', 'rewards.leaderboard']],
] as const) {
  test(`the ${name} list of a new fleet`, async ({ page }) => {
    await openConsole(page, await createManager());
    await captureQueryStates(page, `console-${name}`, pathPattern, async () => {
      for (const key of tabKeys) {
        await pressByKey(page, key, 'tab');
      }
    });
    await captureScreen(page, `console-${name}-empty`);
  });
}
