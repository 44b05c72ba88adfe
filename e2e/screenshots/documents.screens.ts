import { createDriver, createManager, signInToDemo } from '../support/api';
import { openAssignSection } from '../support/assign';
import { captureQueryStates, captureScreen, interceptApi, pressByKey } from '../support/capture';
import { buildSampleFile, chooseFile, pickFile } from '../support/media';
import { openApp, pressButton, setOnline, test } from '../support/phone';

async function openDriverDocuments(page, driver) {
  await openApp(page, driver);
  await pressByKey(page, 'documents.title');
}

test("a driver's documents", async ({ page }) => {
  await openDriverDocuments(page, await signInToDemo('Maya'));
  await pressButton(page, /^Cab card/);
  await captureScreen(page, 'documents');
  await setOnline(page, false);
  await pressByKey(page, 'documents.saveAll');
  await captureScreen(page, 'documents-download-offline');
});

test("a driver's documents before they load", async ({ page }) => {
  const driver = await createDriver(await createManager());
  await captureQueryStates(page, 'documents', '/me/documents', () =>
    openDriverDocuments(page, driver),
  );
  await captureScreen(page, 'documents-empty');
});

test("a manager's documents", async ({ page }) => {
  await openAssignSection(page, await signInToDemo('Dana'), 'documents');
  await captureScreen(page, 'assign-documents');
  await pressButton(page, /. Cab card/);
  await captureScreen(page, 'document-delete');
});

test("a manager's documents before they load", async ({ page }) => {
  const manager = await createManager();
  await captureQueryStates(page, 'assign-documents', '/documents', () =>
    openAssignSection(page, manager, 'documents'),
  );
  await captureScreen(page, 'assign-documents-empty');
});

test('the document form', async ({ page }) => {
  await openAssignSection(page, await createManager(), 'documents');
  await pressByKey(page, 'documents.add');
  await pressByKey(page, 'documents.oneDriver', 'radio');
  await pressByKey(page, 'documents.submit');
  await captureScreen(page, 'document-form-invalid');
  await pressByKey(page, 'documents.wholeFleet', 'radio');
  await pickFile(page, 'image');
  await captureScreen(page, 'document-form');
  await pressByKey(page, 'media.upload.remove');
  await setOnline(page, false);
  await chooseFile(page, await buildSampleFile(page, 'pdf'));
  await captureScreen(page, 'document-form-offline');
  await setOnline(page, true);
  await interceptApi(page, '/files?*', 'hold');
  await chooseFile(page, await buildSampleFile(page, 'pdf'));
  await captureScreen(page, 'document-form-uploading');
});
