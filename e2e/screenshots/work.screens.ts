import { createDriver, createManager, signInToDemo } from '../support/api';
import { captureScreen, interceptApi, pressByKey, translate } from '../support/capture';
import { drawSignature, scanBarcode, takePhoto } from '../support/media';
import { openApp, pressButton, setOnline, test } from '../support/phone';
import { passUncheckedItems } from '../support/work';

async function openConsoleTab(page, name) {
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, `console.tabs.${name}`, 'tab');
}

test('inspection', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'inspections.tile');
  await captureScreen(page, 'inspections');
  await pressButton(page, /214 ·/);
  await captureScreen(page, 'inspection-detail');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'inspections.types.pre');
  await captureScreen(page, 'inspect-vehicle');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'inspect-review');
  // The demo fleet is shared, so nothing below may reach the server.
  await setOnline(page, false);
  await pressByKey(page, 'inspections.review.acknowledge');
  await passUncheckedItems(page, 5);
  await pressByKey(page, 'inspections.items.brakes');
  await page.getByRole('textbox').fill('Air leak at left rear chamber');
  await takePhoto(page);
  await page.getByRole('switch').click();
  await captureScreen(page, 'inspect-defect');
  await pressByKey(page, 'inspections.defect.save');
  await captureScreen(page, 'inspect-checklist');
  await passUncheckedItems(page);
  await pressByKey(page, 'common.next');
  await page.getByRole('textbox').fill('3000001');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'inspect-odometer-invalid');
  await page.getByRole('textbox').fill('256,420');
  await pressByKey(page, 'common.next');
  await drawSignature(page);
  await captureScreen(page, 'inspect-signature');
  await pressByKey(page, 'inspections.sign.submit');
  await captureScreen(page, 'inspections-offline');
});

test('workflow', async ({ page }) => {
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'tasks.title');
  await captureScreen(page, 'tasks');
  await setOnline(page, false);
  // Late in the day the task is due tomorrow.
  const taskButton = page.getByRole('button', { name: /^Deliver load 4471/ });
  if (!(await taskButton.isVisible())) {
    await page.getByRole('tab', { name: await translate(page, 'tasks.groups.upcoming') }).click();
  }
  await taskButton.click();
  await captureScreen(page, 'workflow-scan');
  await pressByKey(page, 'tasks.workflow.scan');
  await scanBarcode(page);
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'workflow-photo');
  await takePhoto(page);
  await pressByKey(page, 'common.next');
  await page.getByRole('textbox').fill('2,2,');
  await captureScreen(page, 'workflow-number-invalid');
});

test('a new driver', async ({ page }) => {
  await interceptApi(page, '/dvirs*', 'fail');
  await openApp(page, await createDriver(await createManager()));
  await pressByKey(page, 'tasks.title');
  await captureScreen(page, 'tasks-empty');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'inspections.tile');
  await captureScreen(page, 'inspections-error');
  await pressByKey(page, 'inspections.types.pre');
  await captureScreen(page, 'inspect-no-vehicles');
});

test('defects and vehicles', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'defects');
  await captureScreen(page, 'defects');
  await pressByKey(page, 'inspections.defects.resolveItem', 'button', {
    item: await translate(page, 'inspections.items.brakes'),
  });
  await captureScreen(page, 'defect-resolve');
  await pressByKey(page, 'common.close');
  await pressByKey(page, 'console.tabs.vehicles', 'tab');
  await captureScreen(page, 'vehicles-out-of-service');
  await pressByKey(page, 'common.unit', 'button', { unitNo: '117' });
  await captureScreen(page, 'vehicle-detail');
});

test('assigning tasks', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'assign');
  await captureScreen(page, 'assign-tasks');
  await pressByKey(page, 'tasks.groups.done', 'tab');
  await pressButton(page, /^Deliver load 4438/);
  await captureScreen(page, 'task-review');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'tasks.forms.title');
  await captureScreen(page, 'forms');
  await pressButton(page, /^Proof of delivery/);
  await captureScreen(page, 'form-editor');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'tasks.assign.open');
  await pressByKey(page, 'tasks.assign.submit');
  await captureScreen(page, 'assign-task-invalid');
});

test('a new fleet', async ({ page }) => {
  await interceptApi(page, '/tasks*', 'hold');
  await openApp(page, await createManager());
  await openConsoleTab(page, 'defects');
  await captureScreen(page, 'defects-empty');
  await pressByKey(page, 'console.tabs.assign', 'tab');
  await captureScreen(page, 'assign-tasks-loading');
});
