import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, TestPhone } from '../../../test/TestPhone';

test('a screen reader opens the SOS sheet without holding', async () => {
  const phone = new TestPhone();
  await phone.signIn();
  await phone.render();

  fireEvent(screen.getByRole('button', { name: 'SOS, emergency' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Flag emergency' })).toBeOnTheScreen();
});
