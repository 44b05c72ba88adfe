import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

const STATES = [
  ['active', true],
  ['inactive', false],
  ['background', false],
];

test.each(STATES)('the current state %s is foreground: %s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isForeground()).toBe(expected);
});

test.each(STATES)('a change to %s reports foreground: %s', (state, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  lifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
