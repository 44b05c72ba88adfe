import { callApi, createDriver, createManager } from './support/api';
import { openAssignSection } from './support/assign';
import { interceptApi } from './support/capture';
import { buildSampleFile, chooseFile, createFile, pickFile } from './support/media';
import {
  expect,
  fillFields,
  findText,
  getSimulatorState,
  openApp,
  pressButton,
  setOnline,
  test,
} from './support/phone';

async function openDocumentForm(page, manager) {
  await openAssignSection(page, manager, 'documents');
  await pressButton(page, 'Add a document');
}

async function createPermit(page, manager) {
  const fileId = await createFile(page, manager, 'pdf');
  await callApi(manager, 'POST', '/documents', { title: 'Permit', fileId });
}

test('a shared document opens with no signal after a restart', async ({ page, secondPage }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openDocumentForm(secondPage, manager);
  await pickFile(secondPage, 'pdf');
  await fillFields(secondPage, { Title: 'Insurance card' });
  await pressButton(secondPage, 'Share document');
  await expect(
    secondPage.getByRole('button', { name: 'Insurance card, All drivers' }),
  ).toBeVisible();
  await openApp(page, driver);
  await pressButton(page, 'Documents');
  await pressButton(page, 'Download all');
  await expect(findText(page, '1 of 1 available offline')).toBeVisible();

  await setOnline(page, false);
  await page.reload();
  await pressButton(page, 'Documents');
  await pressButton(page, 'Insurance card, Available offline');

  await expect
    .poll(async () => (await getSimulatorState(page)).actions.map(action => action.detail))
    .toContain('Viewer: Insurance card');
});

test('a document that was never opened says that it needs signal', async ({ page }) => {
  const manager = await createManager();
  await createPermit(page, manager);
  await openApp(page, await createDriver(manager));
  await pressButton(page, 'Documents');
  await expect(findText(page, 'Permit')).toBeVisible();
  await setOnline(page, false);

  await pressButton(page, 'Permit, Not downloaded');

  await expect(findText(page, 'This document is not on your phone yet')).toBeVisible();
});

test('a file that only has the name of a PDF is refused', async ({ page }) => {
  await openDocumentForm(page, await createManager());

  await chooseFile(page, {
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });

  await expect(findText(page, 'Dutyline accepts JPEG, PNG, WebP, PDF, MP4 and MOV')).toBeVisible();
});

test("a deleted document leaves the driver's list", async ({ page, secondPage }) => {
  const manager = await createManager();
  await createPermit(page, manager);
  await openApp(secondPage, await createDriver(manager));
  await pressButton(secondPage, 'Documents');
  await pressButton(secondPage, 'Download all');
  await openAssignSection(page, manager, 'documents');

  await pressButton(page, 'Delete Permit');
  await pressButton(page, 'Delete');

  await expect(findText(secondPage, 'No documents yet')).toBeVisible();
});

test('a form that is submitted during its upload says to wait', async ({ page }) => {
  await openDocumentForm(page, await createManager());
  await interceptApi(page, '/files?*', 'hold');
  await chooseFile(page, await buildSampleFile(page, 'pdf'));

  await pressButton(page, 'Share document');

  await expect(findText(page, 'Wait for the upload to finish.')).toBeVisible();
});

test('a suggested title follows a replaced file', async ({ page }) => {
  await openDocumentForm(page, await createManager());
  await pickFile(page, 'image');

  await pressButton(page, 'Remove file');
  await pickFile(page, 'pdf');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Insurance');
});

test('a typed title stays when a file is chosen', async ({ page }) => {
  await openDocumentForm(page, await createManager());
  await fillFields(page, { Title: 'Cab card' });

  await pickFile(page, 'pdf');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Cab card');
});
