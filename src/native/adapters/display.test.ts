import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepDisplayOn } from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('keeps the display on', () => {
  keepDisplayOn();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('lets the display sleep again on release', () => {
  const release = keepDisplayOn();

  release();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
