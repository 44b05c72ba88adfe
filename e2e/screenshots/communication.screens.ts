import { callApi, createDriver, createManager, signInToDemo } from '../support/api';
import { captureQueryStates, captureScreen, interceptApi, pressByKey } from '../support/capture';
import { fillByKey, waitForKey } from '../support/keys';
import { pressShutter } from '../support/media';
import { sendMessage } from '../support/messages';
import { findText, openApp, setOnline, setPermission, test } from '../support/phone';

async function openMessages(page, session) {
  await openApp(page, session);
  await pressByKey(page, 'common.tabs.Messages', 'tab');
}

function openConversation(page, driverName = 'Maya Reyes') {
  return page
    .getByRole('button', { name: new RegExp(`^${driverName}`) })
    .last()
    .click();
}

test("a driver's first messages", async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await captureQueryStates(page, 'messages', '/conversations/*/messages', () =>
    openMessages(page, driver),
  );
  await waitForKey(page, 'messages.noMessages');
  await captureScreen(page, 'messages-empty');
  await sendMessage(driver, driver, 'Loaded in Tulsa. Two pallets look crushed.');
  await sendMessage(manager, driver, 'Send me a photo before you sign for them.');
  await pressByKey(page, 'messages.attach');
  await captureScreen(page, 'messages-attach');
  await pressByKey(page, 'messages.takePhoto');
  await pressShutter(page);
  await captureScreen(page, 'messages-photo');
  await setOnline(page, false);
  await pressByKey(page, 'messages.quickReplies.onMyWay');
  await fillByKey(page, { 'messages.input': 'The receiver wants a new bill of lading.' });
  await captureScreen(page, 'messages-queued');
  await setPermission(page, 'location', 'blocked');
  await pressByKey(page, 'messages.attach');
  await pressByKey(page, 'messages.shareLocation');
  await captureScreen(page, 'messages-location-denied');
});

test("a driver's messages and inbox", async ({ page }) => {
  // A read receipt would change the shared demo fleet.
  await interceptApi(page, '/conversations/*/read', 'hold');
  await openApp(page, await signInToDemo('Maya'));
  await pressByKey(page, 'notifications.title');
  await findText(page, 'No need to answer').waitFor();
  await captureScreen(page, 'inbox');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'common.tabs.Messages', 'tab');
  await captureScreen(page, 'messages');
});

test("a manager's messages and inbox", async ({ page }) => {
  await interceptApi(page, '/conversations/*/read', 'hold');
  await openMessages(page, await signInToDemo('Dana'));
  await findText(page, 'Which trailer').waitFor();
  await captureScreen(page, 'conversations');
  await openConversation(page);
  await findText(page, 'Amarillo moved you').waitFor();
  await captureScreen(page, 'conversation');
  await pressByKey(page, 'common.back');
  await openConversation(page, 'Hana Kim');
  await waitForKey(page, 'messages.silent.message');
  await captureScreen(page, 'conversation-silent');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'notifications.title');
  await captureScreen(page, 'inbox-manager');
});

test('the conversation list before it loads', async ({ page }) => {
  const manager = await createManager();
  await captureQueryStates(page, 'conversations', '/conversations', () =>
    openMessages(page, manager),
  );
  await waitForKey(page, 'messages.noDriversTitle');
  await captureScreen(page, 'conversations-empty');
});

test('a conversation before it loads, and after a deactivation', async ({ page }) => {
  const manager = await createManager();
  const driver = await createDriver(manager);
  await openMessages(page, manager);
  await captureQueryStates(page, 'conversation', '/conversations/*/messages', () =>
    openConversation(page),
  );
  await waitForKey(page, 'messages.managerEmptyMessage');
  await captureScreen(page, 'conversation-empty');
  await sendMessage(driver, driver, 'The keys are in the drop box.');
  await callApi(manager, 'PATCH', `/users/${driver.user.id}`, { active: false });
  await waitForKey(page, 'messages.inactive');
  await captureScreen(page, 'conversation-inactive');
});

test('the inbox before it loads', async ({ page }) => {
  await openApp(page, await createDriver(await createManager()));
  await captureQueryStates(page, 'inbox', '/notifications', () =>
    pressByKey(page, 'notifications.title'),
  );
  await waitForKey(page, 'notifications.emptyTitle');
  await captureScreen(page, 'inbox-empty');
});

test('a message that the server refuses', async ({ page }) => {
  const driver = await createDriver(await createManager());
  await openMessages(page, driver);
  // The contract allows no other fields.
  const payload = { driverId: driver.user.id, text: 'At door 14', unknownField: true };
  await page.evaluate(
    value => window.phone.runtime.userScope.services.outbox.enqueue('message', value),
    payload,
  );
  await waitForKey(page, 'sync.sendAgain');
  await captureScreen(page, 'messages-rejected');
});
