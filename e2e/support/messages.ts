import { buildItem, syncItems } from './api';

export function sendMessage(sender, driver, text) {
  return syncItems(sender, [buildItem(sender, 'message', { driverId: driver.user.id, text })]);
}

/** Resolves once the next socket is ready. Call it before the action that opens the socket. */
export async function waitForSocket(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived');
}
