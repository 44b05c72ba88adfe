import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { scaleText } from './largeText';
import { listLayoutProblems } from './layoutChecks';
import { setOnline } from './phone';

/** A screen that hides less than this below its edge gets no second screenshot. */
const MINIMUM_OVERFLOW_POINTS = 120;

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

/** Holds or fails the API calls whose path matches, to reach a loading or an error state. */
export function interceptApi(page, pathPattern, behavior: 'hold' | 'fail') {
  const body = { code: 'internal_error', message: 'intercepted', fieldErrors: [] };
  return page.route(
    `**/api${pathPattern}`,
    route => behavior === 'fail' && route.fulfill({ status: 500, json: body }),
  );
}

async function waitUntilStill(page) {
  const { fontScale } = test.info().project.metadata;
  let previousImage;
  await expect
    .poll(
      async () => {
        if (fontScale) {
          await scaleText(page, fontScale);
        }
        const image = await page.screenshot({ animations: 'disabled' });
        const isStill = previousImage?.equals(image) ?? false;
        previousImage = image;
        return isStill;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

function saveScreenshot(page, name) {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  return page.screenshot({ path, animations: 'disabled' });
}

/** Returns the handle of the scroll view at the lower middle of the screen, if it overflows. */
async function findOverflowingView(page) {
  const handle = await page.evaluateHandle(minimumOverflow => {
    let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight * 0.65);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    const overflow = element ? element.scrollHeight - element.clientHeight - element.scrollTop : 0;
    return overflow >= minimumOverflow ? element : null;
  }, MINIMUM_OVERFLOW_POINTS);
  return handle.asElement();
}

async function saveScrolledScreenshot(page, name) {
  const view = await findOverflowingView(page);
  if (!view) {
    return;
  }
  const initialOffset = await view.evaluate(element => element.scrollTop);
  await view.evaluate(element => (element.scrollTop = element.scrollHeight));
  await waitUntilStill(page);
  await saveScreenshot(page, `${name}.end`);
  await view.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].any[0]?.message ?? ''}`,
    );
}

/**
 * Saves screenshots/<project>/<name>.png, and <name>.end.png for the end of a long screen. It
 * fails the test on a serious accessibility violation or a layout problem.
 */
export async function captureScreen(page, name) {
  await waitUntilStill(page);
  await saveScreenshot(page, name);
  const problems = [...(await listSeriousViolations(page)), ...(await listLayoutProblems(page))];
  expect.soft(problems, name).toEqual([]);
  await saveScrolledScreenshot(page, name);
}

/**
 * Captures <name>-error, <name>-loading and <name>-offline of the screen that `openScreen` opens,
 * and leaves the phone online. The responses for `pathPattern` must not be cached yet, so for data
 * that the app loads at start-up, `openScreen` also opens the app.
 */
export async function captureQueryStates(page, name, pathPattern, openScreen) {
  await interceptApi(page, pathPattern, 'fail');
  await openScreen();
  const retryButton = page.getByRole('button', { name: await translate(page, 'common.retry') });
  await retryButton.last().waitFor();
  await captureScreen(page, `${name}-error`);

  await setOnline(page, false);
  await retryButton.last().click();
  await captureScreen(page, `${name}-offline`);

  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(`**/api${pathPattern}`, route => released.then(() => route.continue()));
  await setOnline(page, true);
  await page.getByRole('progressbar').filter({ visible: true }).first().waitFor();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
}
