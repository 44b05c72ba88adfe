import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useBackButton } from './useBackButton';

function spyOnBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].at(-1)();
}

test('the caller that mounted last keeps Back when an earlier one renders again', () => {
  const pressBack = spyOnBackButton();
  const closedSheets = [];
  const form = renderHook(() => useBackButton(() => closedSheets.push('form')));
  renderHook(() => useBackButton(() => closedSheets.push('confirmation')));

  form.rerender();
  pressBack();

  expect(closedSheets).toEqual(['confirmation']);
});

test('Back calls the latest callback', () => {
  const pressBack = spyOnBackButton();
  const latestCallback = jest.fn();
  const hook = renderHook(useBackButton, { initialProps: jest.fn() });

  hook.rerender(latestCallback);
  pressBack();

  expect(latestCallback).toHaveBeenCalledTimes(1);
});
