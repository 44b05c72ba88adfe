import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Translates a key in the app's current language, so that one script serves every project. */
export function translate(page, key, values = {}) {
  return page.evaluate(options => window.phone.runtime.i18n.t(...options), [key, values]);
}

/** Presses the control whose name starts with the translation of `key`. */
export async function pressByKey(page, key, role = 'button', values = {}) {
  const text = (await translate(page, key, values)).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  await page
    .getByRole(role, { name: new RegExp(`^${text}(,|$)`) })
    .last()
    .click();
}

/** Holds, fails or passes the API calls whose path matches, to reach a loading or an error state. */
export function interceptApi(page, pathPattern, behavior: 'hold' | 'fail') {
  const body = { code: 'internal_error', message: 'intercepted', fieldErrors: [] };
  return page.route(
    `**/api${pathPattern}`,
    route => behavior === 'fail' && route.fulfill({ status: 500, json: body }),
  );
}

async function waitUntilStill(page) {
  let previousImage;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ animations: 'disabled' });
        const isStill = previousImage?.equals(image) ?? false;
        previousImage = image;
        return isStill;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

/** Saves screenshots/<project>/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await waitUntilStill(page);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].any[0]?.message ?? ''}`,
    );
  expect.soft(serious, name).toEqual([]);
}
