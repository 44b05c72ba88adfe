import { cleanup } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { stopStartedRuntimes } from './startedRuntimes';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
setUpTests();

// Every test starts on Wednesday, June 10, 2026, at 10:00 in America/Chicago.
beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-10T15:00:00Z') }));

afterEach(() => {
  // Stopping a runtime changes its store, which must not render a screen outside the test.
  cleanup();
  stopStartedRuntimes();
  jest.clearAllTimers();
});
