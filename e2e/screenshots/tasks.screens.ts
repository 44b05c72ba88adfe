import { callApi, createManager, signInToDemo } from '../support/api';
import { captureQueryStates, captureScreen, pressByKey, translate } from '../support/capture';
import { scanBarcode, takePhoto } from '../support/media';
import { openApp, pressButton, setOnline, setPermission, test } from '../support/phone';
import { assignWorkflow, createFleet, openConsoleTab } from '../support/work';

async function openTasks(page, driver) {
  await openApp(page, driver);
  await pressByKey(page, 'tasks.title');
}

async function openGroup(page, groupName) {
  await page.getByRole('tab', { name: await translate(page, `tasks.groups.${groupName}`) }).click();
}

/** Opens a task in a new fleet, and returns that fleet's manager and the task. */
async function openNewWorkflow(page, kindsByLabel) {
  const { manager, driver } = await createFleet();
  const task = await assignWorkflow(manager, driver, kindsByLabel);
  await openTasks(page, driver);
  await pressButton(page, /^Deliver load 4471/);
  return { manager, task };
}

async function openAssignTab(page, manager) {
  await openApp(page, manager);
  await openConsoleTab(page, 'assign');
}

test('a driver’s tasks', async ({ page }) => {
  await openTasks(page, await signInToDemo('Maya'));
  await captureScreen(page, 'tasks');
  await openGroup(page, 'upcoming');
  await captureScreen(page, 'tasks-upcoming');
  await openGroup(page, 'done');
  await captureScreen(page, 'tasks-done');
  await pressButton(page, /^Deliver load 4438/);
  await captureScreen(page, 'workflow-done');
});

test('a driver’s tasks before they load', async ({ page }) => {
  const { driver } = await createFleet();
  await captureQueryStates(page, 'tasks', '/me/tasks', () => openTasks(page, driver));
  await captureScreen(page, 'tasks-empty');
});

test('each kind of tile', async ({ page }) => {
  await openNewWorkflow(page, {
    'Scan the seal': 'scan',
    'Photo of the cargo': 'photo',
    'Pallets delivered': 'number',
    'Damage or shortages': 'text',
    'The doors are secured': 'check',
    'Receiver signature': 'signature',
  });
  await captureScreen(page, 'workflow-scan');
  await pressByKey(page, 'tasks.workflow.scan');
  await scanBarcode(page);
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'workflow-photo');
  await takePhoto(page);
  await captureScreen(page, 'workflow-photo-taken');
  await pressByKey(page, 'common.next');
  await page.getByRole('textbox').fill('2,2,2');
  await captureScreen(page, 'workflow-number-invalid');
  await page.getByRole('textbox').fill('22');
  await pressByKey(page, 'common.next');
  await page.getByRole('textbox').fill('One pallet has a torn wrap.');
  await captureScreen(page, 'workflow-text');
  await pressByKey(page, 'common.next');
  await captureScreen(page, 'workflow-check');
  await page.getByRole('checkbox').click();
  await pressByKey(page, 'common.next');
  await setOnline(page, false);
  await captureScreen(page, 'workflow-signature-offline');
});

test('a photo tile with the camera denied', async ({ page }) => {
  await openNewWorkflow(page, { 'Photo of the cargo': 'photo', 'Pallets delivered': 'number' });
  await setPermission(page, 'camera', 'blocked');
  await captureScreen(page, 'workflow-camera-denied');
});

test('a workflow that is cancelled', async ({ page }) => {
  const { manager, task } = await openNewWorkflow(page, { 'Scan the seal': 'scan' });
  await callApi(manager, 'DELETE', `/tasks/${task.id}`);
  await page.getByText(await translate(page, 'tasks.workflow.missingTitle')).waitFor();
  await captureScreen(page, 'workflow-cancelled');
});

test('the fleet’s tasks', async ({ page }) => {
  await openAssignTab(page, await signInToDemo('Dana'));
  await captureScreen(page, 'assign-tasks');
  await pressButton(page, /^Deliver load 4469/);
  await captureScreen(page, 'task-review-open');
  await pressByKey(page, 'tasks.manager.cancel');
  await captureScreen(page, 'task-review-cancel');
  await pressByKey(page, 'tasks.manager.keep');
  await pressByKey(page, 'common.back');
  await openGroup(page, 'done');
  await captureScreen(page, 'assign-tasks-done');
  await pressButton(page, /^Deliver load 4438/);
  await captureScreen(page, 'task-review');
});

test('the fleet’s tasks before they load', async ({ page }) => {
  await openApp(page, await createManager());
  await captureQueryStates(page, 'assign-tasks', '/tasks*', () => openConsoleTab(page, 'assign'));
  await captureScreen(page, 'assign-tasks-empty');
});

test('a task before it loads, and after it is cancelled', async ({ page }) => {
  const { manager, driver } = await createFleet();
  const task = await assignWorkflow(manager, driver, { 'Scan the seal': 'scan' });
  await openAssignTab(page, manager);
  await captureQueryStates(page, 'task-review', '/tasks/*', () =>
    pressButton(page, /^Deliver load 4471/),
  );
  await callApi(manager, 'DELETE', `/tasks/${task.id}`);
  await page.getByText(await translate(page, 'tasks.manager.missingTitle')).waitFor();
  await captureScreen(page, 'task-review-cancelled');
});

test('one driver’s tasks', async ({ page }) => {
  await openApp(page, await signInToDemo('Dana'));
  await openConsoleTab(page, 'drivers');
  await pressButton(page, /^Maya Reyes/);
  await pressByKey(page, 'drivers.sections.work', 'tab');
  await page.getByRole('button', { name: await translate(page, 'tasks.manager.seeAll') }).waitFor();
  await captureQueryStates(page, 'driver-task-list', '/tasks*', () =>
    pressByKey(page, 'tasks.manager.seeAll'),
  );
  await captureScreen(page, 'driver-task-list');
});

test('assigning a task', async ({ page }) => {
  await openAssignTab(page, (await createFleet()).manager);
  await captureQueryStates(page, 'assign-task', '/forms', () =>
    pressByKey(page, 'tasks.assign.open'),
  );
  await pressByKey(page, 'tasks.assign.submit');
  await captureScreen(page, 'assign-task-invalid');
  await pressByKey(page, 'tasks.assign.form');
  await captureScreen(page, 'assign-task-forms');
  await page.getByRole('radio', { name: 'Proof of delivery' }).click();
  await pressByKey(page, 'tasks.assign.drivers');
  await page.getByRole('checkbox', { name: 'Maya Reyes' }).click();
  await pressByKey(page, 'common.done');
  await captureScreen(page, 'assign-task');
  await setOnline(page, false);
  await pressByKey(page, 'tasks.assign.submit');
  await captureScreen(page, 'assign-task-unsaved');
});

test('a fleet with no forms', async ({ page }) => {
  const manager = await createManager();
  for (const form of await callApi(manager, 'GET', '/forms')) {
    await callApi(manager, 'DELETE', `/forms/${form.id}`);
  }
  await openAssignTab(page, manager);
  await captureQueryStates(page, 'forms', '/forms', () => pressByKey(page, 'tasks.forms.title'));
  await captureScreen(page, 'forms-empty');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'tasks.assign.open');
  await captureScreen(page, 'assign-task-empty');
  await pressByKey(page, 'tasks.forms.add');
  await pressByKey(page, 'common.save');
  await captureScreen(page, 'form-editor-invalid');
  await pressByKey(page, 'tasks.forms.addStep');
  await captureScreen(page, 'form-editor-kinds');
});

test('editing a form', async ({ page }) => {
  await openAssignTab(page, await signInToDemo('Dana'));
  await pressByKey(page, 'tasks.forms.title');
  await captureScreen(page, 'forms');
  await pressButton(page, /^Proof of delivery/);
  await captureScreen(page, 'form-editor');
  await pressByKey(page, 'tasks.forms.delete');
  await captureScreen(page, 'form-editor-delete');
  await pressByKey(page, 'common.close');
  // The demo fleet is shared, so the save must not reach the server.
  await setOnline(page, false);
  await page.getByRole('textbox').first().fill('Proof of delivery, reefer');
  await pressByKey(page, 'common.save');
  await captureScreen(page, 'form-editor-unsaved');
});
