import { createManager } from '../support/api';
import { captureQueryStates, captureScreen, pressByKey } from '../support/capture';
import { openApp, test } from '../support/phone';

test('the vehicle list before it loads', async ({ page }) => {
  await openApp(page, await createManager());
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await captureQueryStates(page, 'console-vehicles', '/vehicles', () =>
    pressByKey(page, 'console.tabs.vehicles', 'tab'),
  );
  await captureScreen(page, 'console-vehicles-empty');
});
