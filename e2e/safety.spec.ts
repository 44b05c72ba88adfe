import { callApi } from './support/api';
import { interceptApi } from './support/capture';
import { buildSampleFile, chooseFile, createFile } from './support/media';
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
  createAfternoonFleet,
  createCoachingTask,
  createSpeedingEvent,
  fetchSafetySummary,
  waitForCachedData,
} from './support/safety';

async function openConsoleSafety(page, manager) {
  await openApp(page, manager);
  await openTab(page, 'Console');
  await openTab(page, 'Safety');
}

async function openSafety(page, driver) {
  await openApp(page, driver);
  await pressButton(page, /^Safety(,|$)/);
}

test('acceptance 8: an acknowledged speeding event of severity 2 in 500 km scores 88', async ({
  page,
  secondPage,
}) => {
  const { manager, driver } = await createAfternoonFleet();
  await openConsoleSafety(secondPage, manager);
  await pressButton(secondPage, 'Log event');
  await pressButton(secondPage, 'Driver, Choose');
  await chooseOption(secondPage, 'Maya Reyes');
  await pressButton(secondPage, 'What happened, Choose');
  await chooseOption(secondPage, 'Speeding');
  await openTab(secondPage, '2 · Moderate');
  await pressButton(secondPage, 'Save event');
  await expect(findText(secondPage, '1 event in 311 mi')).toBeVisible();
  await openSafety(page, driver);

  await pressButton(page, 'Acknowledge');

  await expect(page.getByRole('img', { name: 'Safety score 88 of 100' })).toBeVisible();
  await expect(findText(page, '−12 points')).toBeVisible();
  await expect
    .poll(async () => (await fetchSafetySummary(driver)).events[0].acknowledgedAt)
    .toBeDefined();
});

test('a comment written offline reaches the manager', async ({ page, secondPage }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createSpeedingEvent(manager, driver);
  await openSafety(page, driver);
  await pressButton(page, 'Comment');
  await setOnline(page, false);
  await fillFields(page, { 'Your comment': 'The sign was down.' });
  await pressButton(page, 'Send comment');
  await expect(page.getByRole('button', { name: 'Edit comment' })).toBeVisible();

  await setOnline(page, true);

  await openConsoleSafety(secondPage, manager);
  await openTab(secondPage, 'Events');
  await pressButton(secondPage, /^Speeding, Maya Reyes/);
  await expect(findText(secondPage, 'The sign was down.')).toBeVisible();
});

test('voiding an event restores the score', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createSpeedingEvent(manager, driver);
  await openConsoleSafety(page, manager);
  await pressButton(page, /^Maya Reyes, Safety score 88/);
  await pressButton(page, /^Speeding, Clinton, OK/);

  await pressButton(page, /^Void event,/);
  await pressButton(page, 'Void event');

  await expect(findText(page, /^Voided$/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('img', { name: 'Safety score 100 of 100' })).toBeVisible();
});

test('a manager assigns coaching for an event and sees it in the list', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  const event = await createSpeedingEvent(manager, driver);
  await openConsoleSafety(page, manager);
  await openTab(page, 'Events');
  await pressButton(page, /^Speeding, Maya Reyes/);
  await pressButton(page, 'Assign coaching');

  await fillFields(page, { 'Note to the driver': 'Watch the work zones.' });
  await pressButton(page, 'Assign');

  await expect(page.getByRole('heading', { name: 'Safety event' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Coaching');
  await expect(findText(page, 'Watch the work zones.')).toBeVisible();
  expect((await fetchSafetySummary(driver)).coachingTasks[0].event.id).toBe(event.id);
});

test('coaching can be completed only after its clip has played', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await openSafety(page, driver);
  const media = { fileId: await createFile(page, manager, 'video'), kind: 'video' };
  const event = await createSpeedingEvent(manager, driver, { media });
  await createCoachingTask(manager, driver, { eventId: event.id });
  await pressButton(page, /^Speeding, Due/);
  await expect(page.getByRole('button', { name: 'Watch the clip to continue' })).toBeDisabled();

  await pressButton(page, /Clip of the event$/);
  await pressButton(page, 'Mark complete');

  await expect
    .poll(async () => (await fetchSafetySummary(driver)).coachingTasks[0].completedAt)
    .toBeDefined();
});

test('coaching with an unviewed lesson stays locked, and opens that lesson', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  const [module] = await callApi(manager, 'GET', '/training/modules');
  await createCoachingTask(manager, driver, { moduleId: module.id });
  await openSafety(page, driver);
  await pressButton(page, new RegExp(`^${module.title}, Due`));
  await expect(page.getByRole('button', { name: 'View the lesson to continue' })).toBeDisabled();

  await pressButton(page, new RegExp(`^${module.title}, Open the lesson`));

  await expect(page.getByRole('heading', { name: module.title }).first()).toBeVisible();
});

test('an event is acknowledged with no signal before Safety was ever opened', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createSpeedingEvent(manager, driver);
  await openApp(page, driver);
  await waitForCachedData(page, ['getSafetySummary']);
  await setOnline(page, false);
  await pressButton(page, /^Safety(,|$)/);

  await pressButton(page, 'Acknowledge');

  await expect(findText(page, /^Acknowledged$/)).toBeVisible();
});

test('coaching that could not be loaded is not called closed', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  const earlierSummary = await fetchSafetySummary(driver);
  await createCoachingTask(manager, driver);
  await page.route('**/api/drivers/*/safety', route => route.fulfill({ json: earlierSummary }));
  await openApp(page, driver);
  await waitForCachedData(page, ['getSafetySummary']);
  await interceptApi(page, '/drivers/*/safety', 'fail');
  await pressButton(page, /^Notifications/);

  await pressButton(page, /New coaching/);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('an event is not saved while its photo is still uploading', async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await openConsoleSafety(page, manager);
  await pressButton(page, /^Maya Reyes, Safety score/);
  await pressButton(page, 'Log event');
  await pressButton(page, 'What happened, Choose');
  await chooseOption(page, 'Speeding');
  await interceptApi(page, '/files?*', 'hold');
  await chooseFile(page, await buildSampleFile(page, 'image'));
  await expect(findText(page, /truck\.png/)).toBeVisible();

  await pressButton(page, 'Save event');

  await expect(findText(page, 'Wait for the upload to finish.')).toBeVisible();
  expect((await fetchSafetySummary(driver)).events).toEqual([]);
});

test("a former driver's event offers no coaching", async ({ page }) => {
  const { manager, driver } = await createAfternoonFleet();
  await createSpeedingEvent(manager, driver);
  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { role: 'manager' });
  await openConsoleSafety(page, manager);
  await openTab(page, 'Events');

  await pressButton(page, /^Speeding, Maya Reyes/);

  await expect(findText(page, 'Not acknowledged yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assign coaching' })).toBeHidden();
});
