import { act } from '@testing-library/react-native';
import { buildStatusChange } from '../../test/builders';
import { signInWithItems } from '../../test/driving';
import { changeDutyStatus } from '../services/dutyStatus';
import { OFFICER_LOCK } from '../store/officerLockSelectors';

async function renderWithStatus(status) {
  const phone = await signInWithItems(buildStatusChange(status, 60));
  await phone.render();
  return phone;
}

test('the display stays on while Driving', async () => {
  const phone = await renderWithStatus('D');

  expect(phone.simulator.state.isDisplayKeptOn).toBe(true);
});

test('the display may sleep after Driving ends', async () => {
  const phone = await renderWithStatus('D');

  await act(() => changeDutyStatus(phone.services, { status: 'ON', lat: 35, lon: -99 }));

  expect(phone.simulator.state.isDisplayKeptOn).toBe(false);
});

test('the display stays on under the officer lock', async () => {
  const phone = await renderWithStatus('ON');

  await act(() => phone.services.localValues.set(OFFICER_LOCK, true));

  expect(phone.simulator.state.isDisplayKeptOn).toBe(true);
});
