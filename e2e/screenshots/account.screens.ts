import { captureScreen, pressByKey } from '../support/capture';
import { openApp, test } from '../support/phone';

test('sign-in and registration', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await pressByKey(page, 'auth.joinFleet');
  await pressByKey(page, 'auth.joinSubmit');
  await captureScreen(page, 'join-fleet-invalid');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'auth.createFleet');
  await captureScreen(page, 'create-fleet');
  await pressByKey(page, 'common.back');
  await pressByKey(page, 'auth.forgotPassword');
  await captureScreen(page, 'reset-password');
});
