import { callApi, createDriver, createManager, signInToDemo } from '../support/api';
import { openAssignSection } from '../support/assign';
import { captureQueryStates, captureScreen, pressByKey, translate } from '../support/capture';
import { createFile } from '../support/media';
import { chooseOption, openApp, pressButton, setOnline, test } from '../support/phone';

const TEXT_CARD = {
  kind: 'text',
  heading: 'Check the straps early',
  body: 'Cargo settles in the first miles. Stop, and tighten anything that has come loose.',
};
const QUIZ = [
  {
    text: 'When do you first check the straps?',
    options: ['At delivery', 'In the first miles'],
    answerIndex: 1,
    explanation: 'Cargo settles early in a trip.',
  },
  {
    text: 'A strap is cut. What do you do?',
    options: ['Replace it', 'Tie a knot in it', 'Drive slowly'],
    answerIndex: 0,
    explanation: 'A damaged strap does not hold its rated load.',
  },
];

async function openTraining(page, driver) {
  await openApp(page, driver);
  await pressByKey(page, 'training.title');
}

/** Opens a new module as a new driver, and returns a function that withdraws it. */
async function openLesson(page, manager, content) {
  const driver = await createDriver(manager);
  const request = { title: 'Securing cargo', cards: [TEXT_CARD], quiz: [], ...content };
  const { id } = await callApi(manager, 'POST', '/training/modules', request);
  const assignmentsPath = `/training/modules/${id}/assignments`;
  await callApi(manager, 'POST', assignmentsPath, { driverIds: [driver.user.id] });
  await openTraining(page, driver);
  await pressButton(page, /^Securing cargo/);
  return () => callApi(manager, 'DELETE', `${assignmentsPath}/${driver.user.id}`);
}

async function chooseAnswers(page, firstAnswer, secondAnswer) {
  await chooseOption(page, firstAnswer);
  await pressByKey(page, 'common.next');
  await chooseOption(page, secondAnswer);
}

async function submitAnswers(page, expectedTitleKey) {
  await pressByKey(page, 'training.submitAnswers');
  await page.getByText(await translate(page, expectedTitleKey)).waitFor();
}

test("a driver's training", async ({ page }) => {
  await openTraining(page, await signInToDemo('Maya'));
  await captureScreen(page, 'training');
  await pressButton(page, /^Backing into a dock/);
  await captureScreen(page, 'training-image-card');
  await pressByKey(page, 'common.next');
  await page.getByRole('heading', { name: 'Back toward your own side' }).waitFor();
  await captureScreen(page, 'training-text-card');
});

test("a driver's training before it loads", async ({ page }) => {
  const driver = await createDriver(await createManager());
  await captureQueryStates(page, 'training', '/me/training', () => openTraining(page, driver));
  await captureScreen(page, 'training-empty');
});

test('a quiz and its results', async ({ page }) => {
  await openLesson(page, await createManager(), { quiz: QUIZ });
  await pressByKey(page, 'training.startQuiz');
  await captureScreen(page, 'training-quiz');
  await chooseAnswers(page, 'At delivery', 'Replace it');
  await setOnline(page, false);
  await captureScreen(page, 'training-quiz-offline');
  await setOnline(page, true);
  await submitAnswers(page, 'training.result.failed');
  await captureScreen(page, 'training-result-failed');
  await pressByKey(page, 'training.result.retake');
  await chooseAnswers(page, 'In the first miles', 'Replace it');
  await submitAnswers(page, 'training.result.passed');
  await captureScreen(page, 'training-result-passed');
});

test('a video lesson with no quiz', async ({ page }) => {
  const manager = await createManager();
  const fileId = await createFile(page, manager, 'video');
  await openLesson(page, manager, { cards: [{ ...TEXT_CARD, kind: 'video', fileId }] });
  await captureScreen(page, 'training-video-card');
  await setOnline(page, false);
  await pressByKey(page, 'media.video.play');
  await captureScreen(page, 'training-video-card-offline');
  await pressByKey(page, 'training.finish');
  await captureScreen(page, 'training-completion');
});

test('a withdrawn lesson', async ({ page }) => {
  const withdrawModule = await openLesson(page, await createManager(), {});
  await withdrawModule();
  await page.getByText(await translate(page, 'training.goneTitle')).waitFor();
  await captureScreen(page, 'training-withdrawn');
});

test("a manager's training", async ({ page }) => {
  await openAssignSection(page, await signInToDemo('Dana'), 'training');
  await captureScreen(page, 'assign-training');
  await pressButton(page, /^Hours of Service basics/);
  await captureScreen(page, 'module-results');
  await pressByKey(page, 'training.library.assign');
  await captureScreen(page, 'module-assign');
  await pressByKey(page, 'common.close');
  await pressByKey(page, 'training.library.content', 'tab');
  await captureScreen(page, 'module-content');
  await pressByKey(page, 'training.editor.edit');
  await captureScreen(page, 'module-editor');
});

test("a driver's routes and training on their page", async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressButton(page, /^Maya Reyes/);
  await pressByKey(page, 'drivers.sections.work', 'tab');
  await page.getByRole('button', { name: /^Backing into a dock/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-of-driver');
});

test("a manager's library before it loads", async ({ page }) => {
  const manager = await createManager();
  for (const { id } of await callApi(manager, 'GET', '/training/modules')) {
    await callApi(manager, 'DELETE', `/training/modules/${id}`);
  }
  await captureQueryStates(page, 'assign-training', '/training/modules', () =>
    openAssignSection(page, manager, 'training'),
  );
  await captureScreen(page, 'assign-training-empty');
  await pressByKey(page, 'training.library.add');
  await pressByKey(page, 'training.editor.kinds.video', 'tab');
  await pressByKey(page, 'training.editor.addQuestion');
  await pressByKey(page, 'common.save');
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'module-editor-invalid');
});

test('a module before it loads', async ({ page }) => {
  await openAssignSection(page, await createManager(), 'training');
  await captureQueryStates(page, 'module', '/training/modules/*', () =>
    pressButton(page, /^Hours of Service basics/),
  );
  await captureScreen(page, 'module-results-empty');
});
