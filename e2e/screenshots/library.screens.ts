import { createDriver, createManager, signInToDemo } from '../support/api';
import { captureScreen, interceptApi, pressByKey } from '../support/capture';
import { pickFile } from '../support/media';
import { openApp, pressButton, setOnline, test } from '../support/phone';

async function openAssignSection(page, sectionName) {
  await openApp(page, await signInToDemo('Dana'));
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.tabs.assign', 'tab');
  await pressByKey(page, `console.assignSections.${sectionName}`, 'tab');
}

test("a driver's documents and training", async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'documents.title');
  await pressButton(page, /^Cab card/);
  await captureScreen(page, 'documents');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'training.title');
  await captureScreen(page, 'training');
  await pressButton(page, /^Backing into a dock/);
  await captureScreen(page, 'training-image-card');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'training-text-card');
});

test('a quiz and its result', async ({ page }) => {
  await openApp(page, await signInToDemo('Sam'));
  await pressByKey(page, 'training.title');
  await pressButton(page, /^Backing into a dock/);
  await pressByKey(page, 'common.next');
  await page.getByRole('heading', { name: 'Back toward your own side' }).waitFor();
  await pressByKey(page, 'common.next');
  await pressByKey(page, 'training.startQuiz');
  await page.getByRole('radio').first().click();
  await pressByKey(page, 'common.next');
  await page.getByRole('radio').first().click();
  await setOnline(page, false);
  await captureScreen(page, 'training-quiz-offline');
  await setOnline(page, true);
  await pressByKey(page, 'training.submitAnswers');
  await page.getByText('50%', { exact: true }).waitFor();
  await captureScreen(page, 'training-result');
});

test("a manager's training", async ({ page }) => {
  await openAssignSection(page, 'training');
  await captureScreen(page, 'console-training');
  await pressButton(page, /^Hours of Service basics/);
  await captureScreen(page, 'training-results');
  await pressByKey(page, 'training.editor.edit');
  await captureScreen(page, 'training-editor');
  await page.getByRole('radiogroup').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-editor-quiz');
});

test("a manager's documents", async ({ page }) => {
  await openAssignSection(page, 'documents');
  await captureScreen(page, 'console-documents');
  await pressByKey(page, 'documents.add');
  await pickFile(page, 'image');
  await captureScreen(page, 'document-form');
});

for (const state of ['empty', 'loading', 'error']) {
  test(`documents and training, ${state}`, async ({ page }) => {
    if (state !== 'empty') {
      await interceptApi(page, '/me/{documents,training}', state === 'loading' ? 'hold' : 'fail');
    }
    await openApp(page, await createDriver(await createManager()));
    await pressByKey(page, 'documents.title');
    await captureScreen(page, `documents-${state}`);
    await pressByKey(page, 'common.back');
    await pressByKey(page, 'training.title');
    await captureScreen(page, `training-${state}`);
  });
}
