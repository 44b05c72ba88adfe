import { act } from '@testing-library/react-native';
import { buildStatusChange } from '../../../test/builders';
import { driveFor, MINUTE_MS, signInWithItems } from '../../../test/driving';
import { selectDutyStatus } from '../../store/logbookSelectors';

async function leaveInBackgroundWhileDriving() {
  const phone = await signInWithItems(buildStatusChange('D', 30));
  act(() => phone.simulator.update({ isForeground: false }));
  return phone;
}

test("a phone left behind does not end another phone's Driving", async () => {
  const phone = await leaveInBackgroundWhileDriving();

  await driveFor(phone, 0, 7 * MINUTE_MS);

  expect(selectDutyStatus(phone.getState())).toBe('D');
});

test("a phone that moved with the vehicle ends another phone's Driving", async () => {
  const phone = await leaveInBackgroundWhileDriving();
  await driveFor(phone, 80, MINUTE_MS);

  await driveFor(phone, 0, 7 * MINUTE_MS);

  expect(selectDutyStatus(phone.getState())).toBe('ON');
});
