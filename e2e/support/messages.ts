import { buildItem, callApi, createDriver, createManager, syncItems } from './api';
import { openApp } from './phone';

export function sendMessage(sender, driver, text) {
  return syncItems(sender, [buildItem(sender, 'message', { driverId: driver.user.id, text })]);
}

/** Resolves once the next socket is ready. Call it before the action that opens the socket. */
async function waitForSocket(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived');
}

export async function listMessages(reader, driver = reader) {
  return (await callApi(reader, 'GET', `/conversations/${driver.user.id}/messages`)).items;
}

/** Opens the app and waits until it receives realtime events. */
export async function openConnectedApp(page, session) {
  await Promise.all([waitForSocket(page), openApp(page, session)]);
}

export async function createFleet() {
  const manager = await createManager();
  return { manager, driver: await createDriver(manager) };
}
