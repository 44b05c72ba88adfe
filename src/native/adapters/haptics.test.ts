import { trigger } from 'react-native-haptic-feedback';
import { playHaptic } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('%s plays %s', (pattern, feedbackType) => {
  playHaptic(pattern);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType, { enableVibrateFallback: true });
});
