import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildStatusChange } from '../../../test/builders';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { OFFICER_LOCK } from '../../store/officerLockSelectors';

async function renderLockedPhone(items = []) {
  const phone = new TestPhone();
  await phone.signIn({ items });
  await phone.services.localValues.set(OFFICER_LOCK, true);
  await phone.render();
  return phone;
}

test("Android's Back is consumed, and the report stays locked", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLockedPhone();
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener);

  const isConsumed = listeners.reverse().some(listener => listener());

  expect(isConsumed).toBe(true);
  expect(screen.getByLabelText('Unlock')).toBeOnTheScreen();
});

test('the lock holds when the session expires', async () => {
  const phone = await renderLockedPhone();

  await act(() => phone.runtime.session.updateAccount({ status: 'expired' }));
  await advanceTime();

  expect(screen.getByLabelText('Unlock')).toBeOnTheScreen();
});

test('the report shows no hours warning', async () => {
  await renderLockedPhone([buildStatusChange('D', 500)]);

  expect(screen.queryByText(/break/i)).toBeNull();
});
