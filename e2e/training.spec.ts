import { callApi, createDriver, createManager } from './support/api';
import { openAssignSection } from './support/assign';
import { createFile, pickFile } from './support/media';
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

const TEXT_CARD = { kind: 'text', heading: 'Get out and look', body: 'Walk the path first.' };
const QUESTION = {
  text: 'Which side?',
  options: ['Blind side', 'Sight side'],
  answerIndex: 1,
  explanation: 'You can see it.',
};

async function assignModule(manager, content) {
  const driver = await createDriver(manager);
  const { id } = await callApi(manager, 'POST', '/training/modules', {
    title: 'Backing',
    cards: [TEXT_CARD],
    quiz: [],
    ...content,
  });
  await callApi(manager, 'POST', `/training/modules/${id}/assignments`, {
    driverIds: [driver.user.id],
  });
  return { driver, moduleId: id };
}

/** Assigns a module to a new driver and opens it. Returns a function that fetches the progress on the server. */
async function openLesson(page, manager, content) {
  const { driver, moduleId } = await assignModule(manager, content);
  await openApp(page, driver);
  await pressButton(page, /^Training/);
  await pressButton(page, /^Backing/);
  return async () =>
    (await callApi(manager, 'GET', `/training/modules/${moduleId}`)).results[0].progress;
}

test('a manager builds a module and assigns it to every driver', async ({ page }) => {
  const manager = await createManager();
  const [driver] = [await createDriver(manager), await createDriver(manager, 'Dev Okafor')];
  await openAssignSection(page, manager, 'training');
  await pressButton(page, 'New module');
  await fillFields(page, { Title: 'Backing', Heading: 'Use a spotter', Text: 'Agree on signals.' });
  await pressButton(page, 'Add a card');
  await page.getByRole('tab', { name: 'Image' }).last().click();
  await pickFile(page, 'image');
  await fillFields(page, { Heading: 'Get out and look', Text: 'Walk the path first.' });
  await pressButton(page, 'Move up: Card 2');
  await pressButton(page, 'Add a question');
  await fillFields(page, {
    Question: 'Which side?',
    'Answer 1': 'Blind side',
    'Answer 2': 'Sight side',
  });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Some fields need your attention.')).toBeVisible();
  await chooseOption(page, 'Answer 2 is correct');
  await pressButton(page, 'Save');

  await pressButton(page, 'Backing, Not assigned');
  await pressButton(page, 'Assign to drivers');
  await pressButton(page, /^Drivers,/);
  await page.getByRole('checkbox', { name: 'All drivers' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Assign');

  await expect(page.getByRole('heading', { name: '0 of 2 passed' })).toBeVisible();
  const [module] = await callApi(driver, 'GET', '/me/training');
  expect(module.cards).toEqual([
    { ...TEXT_CARD, kind: 'image', fileId: expect.any(String) },
    { kind: 'text', heading: 'Use a spotter', body: 'Agree on signals.' },
  ]);
  expect(module.questions).toEqual([
    { text: 'Which side?', options: ['Blind side', 'Sight side'] },
  ]);
});

test('a driver fails a quiz, reviews it and passes the retake', async ({ page }) => {
  const fetchProgress = await openLesson(page, await createManager(), { quiz: [QUESTION] });
  await pressButton(page, 'Start quiz');
  await chooseOption(page, 'Blind side');
  await pressButton(page, 'Submit answers');
  await expect(findText(page, 'Correct: Sight side')).toBeVisible();

  await pressButton(page, 'Retake quiz');
  await chooseOption(page, 'Sight side');
  await pressButton(page, 'Submit answers');

  await expect(findText(page, '+20 points')).toBeVisible();
  expect(await fetchProgress()).toMatchObject({
    attemptCount: 2,
    scorePct: 100,
    passedAt: expect.any(String),
  });
});

test('a module without a quiz is finished with no signal and passed on reconnection', async ({
  page,
}) => {
  const fetchProgress = await openLesson(page, await createManager(), {
    cards: [TEXT_CARD, TEXT_CARD],
  });
  await setOnline(page, false);
  await pressButton(page, 'Next');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');
  await expect(findText(page, 'You are all caught up')).toBeVisible();

  await setOnline(page, true);

  await expect.poll(fetchProgress).toHaveProperty('passedAt');
});

test("a driver's page shows their training, and opens a module's results", async ({ page }) => {
  const manager = await createManager();
  const { driver, moduleId } = await assignModule(manager, { quiz: [QUESTION] });
  await callApi(driver, 'POST', `/training/modules/${moduleId}/attempts`, {
    quizVersion: 1,
    answerIndexes: [1],
  });
  await openApp(page, manager);
  await openTab(page, 'Console');
  await pressButton(page, /^Maya Reyes/);
  await openTab(page, 'Work');

  await pressButton(page, /^Backing, Passed .*100%$/);

  await expect(page.getByRole('heading', { name: '1 of 1 passed' })).toBeVisible();
});

test("a withdrawn module leaves the driver's phone", async ({ page, secondPage }) => {
  const manager = await createManager();
  await openLesson(secondPage, manager, {});
  await openAssignSection(page, manager, 'training');
  await pressButton(page, /^Backing/);

  await pressButton(page, /^Maya Reyes/);
  await pressButton(page, 'Withdraw');

  await expect(findText(secondPage, 'This lesson is no longer assigned to you')).toBeVisible();
});

test('a quiz that is edited during an attempt starts again with its new questions', async ({
  page,
}) => {
  const manager = await createManager();
  const { driver, moduleId } = await assignModule(manager, { quiz: [QUESTION] });
  await openApp(page, driver);
  await pressButton(page, /^Training/);
  await pressButton(page, /^Backing/);
  await pressButton(page, 'Start quiz');
  await chooseOption(page, 'Sight side');

  await callApi(manager, 'PUT', `/training/modules/${moduleId}`, {
    title: 'Backing',
    cards: [TEXT_CARD],
    quiz: [{ ...QUESTION, text: 'Which side is safer?' }],
  });

  await expect(findText(page, 'Which side is safer?')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit answers' })).toBeDisabled();
});

test('a video card plays to its end', async ({ page }) => {
  const manager = await createManager();
  const fileId = await createFile(page, manager, 'video');
  await openLesson(page, manager, { cards: [{ ...TEXT_CARD, kind: 'video', fileId }] });

  await pressButton(page, /^Play video/);

  await expect(page.locator('video')).toHaveJSProperty('ended', true, { timeout: 30_000 });
});
