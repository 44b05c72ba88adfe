import { test as base, expect } from '@playwright/test';

/** Opens the app at Sign-in or, with a session, at that user's first tab. */
export async function openApp(page, session?) {
  await page.goto('/phone.html');
  await page.waitForFunction(
    () => window.phone?.runtime.store.getState().session.loadStatus === 'ready',
  );
  if (session) {
    await page.evaluate(value => {
      const locale = window.phone.runtime.i18n.language;
      return window.phone.runtime.session.start({ ...value, user: { ...value.user, locale } });
    }, session);
    await expect(page.getByRole('tab').first()).toBeVisible();
  }
}

export function setOnline(page, isOnline) {
  return page.evaluate(value => window.phone.simulator.update({ isOnline: value }), isOnline);
}

/**
 * Lets a test run the phone's clock forward. The server's clock does not follow, and the app would
 * correct itself back at its next sync, so the responses carry the phone's time instead.
 */
export async function installClock(page) {
  await page.clock.install();
  await page.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'responseText');
    Object.defineProperty(XMLHttpRequest.prototype, 'responseText', {
      get() {
        return get
          .call(this)
          .replace(/"serverTime":"[^"]+"/, `"serverTime":"${new Date().toISOString()}"`);
      },
    });
  });
}

export function setGps(page, changes) {
  return page.evaluate(value => window.phone.simulator.setGps(value), changes);
}

export function setPermission(page, name, status) {
  return page.evaluate(values => window.phone.simulator.setPermission(...values), [name, status]);
}

export function getSimulatorState(page) {
  return page.evaluate(() => window.phone.simulator.state);
}

/** Presses a button. A string must be the whole name; a sheet's button wins over one behind it. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).first().click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).last().fill(value);
  }
}

/** Finds text that the user can see. Screens below the current one stay in the document. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export const test = base.extend({
  /** Fails a test whose app throws an uncaught error. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
  /** A second phone, with storage of its own. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
