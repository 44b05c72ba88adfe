import { callApi, createDriver, createManager } from './support/api';
import {
  drawSignature,
  fetchFileStatus,
  scanBarcode,
  SCANNED_CODE,
  takePhoto,
} from './support/media';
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
import { assignWorkflow, createFleet, openConsoleTab } from './support/work';

async function createTask(kindsByLabel) {
  const { manager, driver } = await createFleet();
  return { manager, driver, task: await assignWorkflow(manager, driver, kindsByLabel) };
}

function scrollUntilVisible(page, locator) {
  return expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(locator).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
}

async function openWorkflow(page) {
  await pressButton(page, 'Tasks, 1 to see');
  await pressButton(page, /^Deliver load 4471/);
}

async function openAssignTab(page, manager) {
  await openApp(page, manager);
  await openConsoleTab(page, 'assign');
}

test('acceptance 7: the third tile stays locked without the required photo', async ({ page }) => {
  const { driver } = await createTask({ Seal: 'scan', Cargo: 'photo', Pallets: 'number' });
  await openApp(page, driver);
  await openWorkflow(page);
  await fillFields(page, { 'Or type it if the label is unreadable': 'SL-1' });
  await pressButton(page, 'Next');

  await expect(page.getByRole('button', { name: 'Add a photo to continue' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Pallets, Locked' })).toBeDisabled();

  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Pallets', exact: true })).toBeEnabled();
});

test('all six tile kinds are answered offline, across a restart, and reach the manager', async ({
  page,
  secondPage,
}) => {
  const { manager, driver, task } = await createTask({
    Seal: 'scan',
    Cargo: 'photo',
    Weight: 'number',
    Remarks: 'text',
    Secured: 'check',
    Receiver: 'signature',
  });
  const fetchTask = () => callApi(manager, 'GET', `/tasks/${task.id}`);
  await openApp(page, driver);
  await openWorkflow(page);
  await setOnline(page, false);
  await pressButton(page, 'Scan barcode');
  await scanBarcode(page);
  await pressButton(page, 'Next');
  await takePhoto(page);
  await pressButton(page, 'Next');
  await fillFields(page, { Weight: '1,234.5' });
  await pressButton(page, 'Next');

  await page.reload();
  await openWorkflow(page);
  await fillFields(page, { Remarks: 'Dock 4' });
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Yes' }).click();
  await pressButton(page, 'Next');
  await drawSignature(page);
  await pressButton(page, 'Complete task');
  await expect(findText(page, 'Nothing due today')).toBeVisible();
  await setOnline(page, true);

  await expect.poll(async () => (await fetchTask()).status).toBe('done');
  for (const fileId of (await fetchTask()).answers.flatMap(answer => answer.fileIds ?? [])) {
    await expect.poll(() => fetchFileStatus(manager, fileId)).toBe(200);
  }
  await openAssignTab(secondPage, manager);
  await openTab(secondPage, 'Done');
  await pressButton(secondPage, /^Deliver load 4471/);
  for (const answerText of [SCANNED_CODE, '1,234.5', 'Dock 4']) {
    await expect(findText(secondPage, answerText)).toBeVisible();
  }
  await expect(secondPage.getByRole('button', { name: 'Receiver', exact: true })).toBeVisible();
});

test('a manager adds, reorders and removes the steps of a form', async ({ page }) => {
  const manager = await createManager();
  await openAssignTab(page, manager);
  await pressButton(page, 'Forms');
  await pressButton(page, 'New form');
  await fillFields(page, { 'Form name': 'Yard check' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Add at least one step.')).toBeVisible();
  for (const [index, kind] of ['Text', 'Photo', 'Number'].entries()) {
    await pressButton(page, 'Add a step');
    await chooseOption(page, kind);
    await fillFields(page, { [`Step ${index + 1} instruction`]: `${kind} step` });
  }

  await page.getByRole('switch', { name: 'Required' }).last().click();
  await pressButton(page, 'Move step 3 up');
  await pressButton(page, 'Remove step 1');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Yard check, 2 steps' })).toBeVisible();
  expect(
    (await callApi(manager, 'GET', '/forms')).find(({ name }) => name === 'Yard check').tiles,
  ).toMatchObject([
    { kind: 'number', label: 'Number step', required: false },
    { kind: 'photo', label: 'Photo step', required: true },
  ]);
});

test('a manager assigns a starter form to every driver with a due time', async ({ page }) => {
  const manager = await createManager();
  const drivers = [await createDriver(manager), await createDriver(manager, 'Dev Okafor')];
  await openAssignTab(page, manager);

  await pressButton(page, 'Assign a task');
  await pressButton(page, 'Form, Choose');
  await chooseOption(page, 'Proof of delivery');
  await pressButton(page, 'Drivers, Choose');
  await page.getByRole('checkbox', { name: 'All drivers' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Assign');

  await expect(
    page.getByRole('button', { name: /^Proof of delivery, .*0 of 4 steps/ }),
  ).toHaveCount(2);
  for (const driver of drivers) {
    expect(await callApi(driver, 'GET', '/me/tasks')).toMatchObject([
      { title: 'Proof of delivery', dueAt: expect.any(String) },
    ]);
  }
});

test('a canceled task leaves the driver’s open screen', async ({ page, secondPage }) => {
  const { manager, driver } = await createTask({ Seal: 'scan' });
  await openApp(page, driver);
  await openWorkflow(page);
  await openAssignTab(secondPage, manager);
  await pressButton(secondPage, /^Deliver load 4471/);

  await pressButton(secondPage, 'Cancel task');
  await secondPage.getByRole('dialog').getByRole('button', { name: 'Cancel task' }).click();

  await expect(findText(page, 'This task is no longer assigned to you')).toBeVisible();
});

test('a task that another manager cancels leaves the open review screen', async ({ page }) => {
  const { manager, task } = await createTask({ Seal: 'scan' });
  await openAssignTab(page, manager);
  await pressButton(page, /^Deliver load 4471/);
  await expect(page.getByRole('button', { name: 'Cancel task' })).toBeVisible();

  await callApi(manager, 'DELETE', `/tasks/${task.id}`);

  await expect(findText(page, 'This task was canceled')).toBeVisible();
});

test('a number that is still being typed shows no error', async ({ page }) => {
  await openApp(page, (await createTask({ Weight: 'number' })).driver);
  await openWorkflow(page);
  await fillFields(page, { Weight: '12..' });
  await expect(findText(page, 'Enter a number, like 24 or 12.5.')).toBeVisible();

  await fillFields(page, { Weight: '12.' });

  await expect(findText(page, 'Enter a number, like 24 or 12.5.')).toHaveCount(0);
});

test('a manager in another time zone reads the due time that they entered', async ({ page }) => {
  const manager = await createManager({ timezone: 'America/Los_Angeles' });
  const driver = await createDriver(manager);
  const dueAt = new Date(Date.now() + 3_600_000);
  await assignWorkflow(manager, driver, { Seal: 'scan' }, dueAt);
  const fleetTime = dueAt.toLocaleTimeString('en-US', {
    timeZone: manager.fleet.timezone,
    timeStyle: 'short',
  });

  await openAssignTab(page, manager);

  await expect(findText(page, fleetTime)).toBeVisible();
});

test('an optional step can be skipped', async ({ page }) => {
  const { manager, driver } = await createFleet();
  const form = (await callApi(manager, 'GET', '/forms')).find(
    ({ name }) => name === 'Incident report',
  );
  await callApi(manager, 'POST', '/tasks', {
    formId: form.id,
    title: 'Deliver load 4471',
    driverIds: [driver.user.id],
  });
  await openApp(page, driver);
  await openWorkflow(page);
  await fillFields(page, { 'What happened?': 'Scraped a bollard' });
  await pressButton(page, 'Next');

  await pressButton(page, 'Skip this step');
  await pressButton(page, 'Skip this step');
  await drawSignature(page);
  await pressButton(page, 'Complete task');

  await expect
    .poll(() => callApi(driver, 'GET', '/me/tasks'))
    .toMatchObject([
      { status: 'done', answers: [{ tileId: 'description' }, { tileId: 'driver' }] },
    ]);
});

test('an assigned task keeps its steps when the form is deleted', async ({ page }) => {
  const { manager, driver, task } = await createTask({ Seal: 'scan', Cargo: 'photo' });
  await callApi(manager, 'DELETE', `/forms/${task.formId}`);
  await openApp(page, driver);

  await openWorkflow(page);

  await expect(page.getByRole('button', { name: 'Cargo, Locked' })).toBeVisible();
});

test('a task that is assigned for next week arrives under Upcoming', async ({ page }) => {
  const { manager, driver } = await createFleet();
  await openApp(page, driver);
  await pressButton(page, 'Tasks');
  await expect(findText(page, 'Nothing due today')).toBeVisible();

  await assignWorkflow(manager, driver, { Seal: 'scan' }, new Date(Date.now() + 7 * 86_400_000));

  await openTab(page, 'Upcoming · 1');
  await expect(findText(page, 'Deliver load 4471')).toBeVisible();
});

test('a page of tasks that fails to load can be retried', async ({ page }) => {
  const { manager, driver } = await createFleet();
  const [{ id: formId }] = await callApi(manager, 'GET', '/forms');
  for (let loadNumber = 1; loadNumber <= 51; loadNumber += 1) {
    await callApi(manager, 'POST', '/tasks', {
      formId,
      title: `Load ${loadNumber}`,
      driverIds: [driver.user.id],
    });
  }
  await page.route(/\/api\/tasks\?.*cursor=[^&]/, route => route.abort());
  await openApp(page, manager);
  await openConsoleTab(page, 'assign');
  await page.getByRole('button', { name: /^Load 51,/ }).hover();
  await scrollUntilVisible(page, findText(page, 'No connection'));

  await page.unrouteAll();
  await pressButton(page, 'Try again');

  await expect(page.getByRole('button', { name: /^Load 1,/ })).toBeAttached();
});
