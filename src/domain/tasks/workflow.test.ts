import { evaluateTiles, findNextIndex, isIncompleteNumber, toggleSign } from './workflow';

const TILES = [
  { id: 'weight', kind: 'number', required: false },
  { id: 'cargo', kind: 'photo', required: true },
  { id: 'secured', kind: 'check', required: true },
];

function evaluateEntries(entriesByTileId) {
  return evaluateTiles(TILES, { currentIndex: 0, entriesByTileId }, 'en');
}

function listLocks(entriesByTileId) {
  return evaluateEntries(entriesByTileId).map(state => state.isLocked);
}

test('an empty required tile locks the next one, and an empty optional tile does not', () => {
  expect(listLocks({})).toEqual([false, false, true]);
});

test('a photo unlocks the next tile', () => {
  expect(listLocks({ cargo: { fileIds: ['photo'] } })).toEqual([false, false, false]);
});

test.each(['1,5', 'abc', '1000000001'])('the optional number "%s" locks every later tile', text => {
  expect(listLocks({ weight: { text }, cargo: { fileIds: ['photo'] } })).toEqual([
    false,
    true,
    true,
  ]);
});

test('zero is an answer', () => {
  expect(evaluateEntries({ weight: { text: '0' } })[0].answer).toEqual({
    tileId: 'weight',
    number: 0,
  });
});

test('a required checkbox must be checked', () => {
  expect(evaluateEntries({ secured: { checked: false } })[2].isValid).toBe(false);
});

test('the next tile is the first later one without an answer', () => {
  expect(findNextIndex(evaluateEntries({ cargo: { fileIds: ['photo'] } }), 0)).toBe(2);
});

test('toggleSign adds and removes a minus sign', () => {
  expect([toggleSign('10'), toggleSign('-10')]).toEqual(['-10', '10']);
});

test.each([
  ['-', true],
  ['12.', true],
  ['1,234.', true],
  ['12..', false],
  ['abc.', false],
  ['1,5', false],
])('isIncompleteNumber("%s") is %s', (text, expected) => {
  expect(isIncompleteNumber(text)).toBe(expected);
});
