import { toUnixSeconds } from '../time';
import { applyTaskItems, groupTasks } from './schedule';

const NOON = toUnixSeconds('2026-06-01T12:00:00-05:00');

function buildTask(overrides = {}) {
  return { id: 'task', status: 'open', completedTileCount: 0, tiles: [{}, {}, {}], ...overrides };
}

test('Today lists overdue tasks, then those due today, then those with no due time', () => {
  const undated = buildTask();
  const tonight = buildTask({ dueAt: '2026-06-01T23:59:00-05:00' });
  const overdue = buildTask({ dueAt: '2026-05-30T09:00:00-05:00' });

  expect(groupTasks([undated, tonight, overdue], NOON, 'America/Chicago').today).toEqual([
    overdue,
    tonight,
    undated,
  ]);
});

test('a task that is due at the next midnight is upcoming', () => {
  const task = buildTask({ dueAt: '2026-06-02T00:00:00-05:00' });

  expect(groupTasks([task], NOON, 'America/Chicago').upcoming).toEqual([task]);
});

test('unsent progress marks a task as in progress', () => {
  const progress = { payload: { taskId: 'task', completedTileCount: 2 } };

  expect(applyTaskItems(buildTask(), [progress], [])).toMatchObject({
    status: 'inProgress',
    completedTileCount: 2,
  });
});

test('unsent answers mark a task as done', () => {
  const completion = { payload: { taskId: 'task', answers: [{ tileId: 'seal', text: 'SL-1' }] } };

  expect(applyTaskItems(buildTask(), [], [completion])).toMatchObject({
    status: 'done',
    answers: completion.payload.answers,
  });
});
