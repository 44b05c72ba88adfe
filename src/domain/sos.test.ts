import { buildItem } from '../../test/builders';
import { getCancellationSeconds, getSosStage } from './sos';

function buildRecord(state) {
  return { item: buildItem('sosFlag', {}), state };
}

test.each([
  ['queued', true, 0, 'sending'],
  ['queued', true, 3000, 'queued'],
  ['queued', false, 0, 'queued'],
  ['synced', false, 0, 'delivered'],
  ['rejected', true, 0, 'failed'],
])('a %s flag (online: %s) after %d ms is %s', (state, isOnline, elapsedMs, expectedStage) => {
  expect(getSosStage({ flag: buildRecord(state) }, isOnline, Date.now() + elapsedMs)).toBe(
    expectedStage,
  );
});

test.each([
  ['queued', 'cancelling'],
  ['synced', 'cancelled'],
  ['rejected', 'delivered'],
])('a %s cancellation makes a sent flag %s', (state, expectedStage) => {
  const progress = { flag: buildRecord('synced'), cancellation: buildRecord(state) };

  expect(getSosStage(progress, true, Date.now())).toBe(expectedStage);
});

test.each([
  [0, 10],
  [9999, 1],
  [10_000, 0],
])('after %d ms, %d seconds remain to cancel', (elapsedMs, expectedSeconds) => {
  expect(getCancellationSeconds({ flag: buildRecord('synced') }, Date.now() + elapsedMs)).toBe(
    expectedSeconds,
  );
});
