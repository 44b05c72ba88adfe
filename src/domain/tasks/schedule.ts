import type { Task } from '../../api/generated/endpoints';
import { getDayRange, getLogDate } from '../logDay';
import type { ItemOfKind } from '../records';
import { toUnixSeconds, type UnixSeconds } from '../time';

export type TaskGroupName = 'today' | 'upcoming' | 'done';

export function isTaskOverdue({ status, dueAt }: Task, now: UnixSeconds): boolean {
  return status !== 'done' && dueAt !== undefined && toUnixSeconds(dueAt) < now;
}

function getDueTime({ dueAt }: Task): UnixSeconds {
  return dueAt ? toUnixSeconds(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Today holds overdue tasks, then those due today in `timezone`, then those with no due time. */
export function groupTasks(
  tasks: Task[],
  now: UnixSeconds,
  timezone: string,
): Record<TaskGroupName, Task[]> {
  const endOfToday = getDayRange(getLogDate(now, timezone), timezone).end;
  const isUpcoming = (task: Task): boolean =>
    task.dueAt !== undefined && getDueTime(task) >= endOfToday;
  const getCompletionMs = (task: Task): number => Date.parse(task.completedAt ?? task.createdAt);
  const openTasks = tasks
    .filter(task => task.status !== 'done')
    .sort((a, b) => getDueTime(a) - getDueTime(b));
  return {
    today: openTasks.filter(task => !isUpcoming(task)),
    upcoming: openTasks.filter(isUpcoming),
    done: tasks
      .filter(task => task.status === 'done')
      .sort((a, b) => getCompletionMs(b) - getCompletionMs(a)),
  };
}

/** Applies the phone's progress and completion items, which the server's `task` may not include yet. */
export function applyTaskItems(
  task: Task,
  progressItems: ItemOfKind<'taskProgress'>[],
  completionItems: ItemOfKind<'taskCompletion'>[],
): Task {
  if (task.status === 'done') {
    return task;
  }
  const completion = completionItems.find(({ payload }) => payload.taskId === task.id);
  if (completion) {
    return {
      ...task,
      status: 'done',
      answers: completion.payload.answers,
      completedAt: completion.occurredAt,
      completedTileCount: task.tiles.length,
    };
  }
  const tileCounts = progressItems
    .filter(({ payload }) => payload.taskId === task.id)
    .map(({ payload }) => payload.completedTileCount);
  const completedTileCount = Math.max(task.completedTileCount, ...tileCounts);
  return { ...task, completedTileCount, status: completedTileCount > 0 ? 'inProgress' : 'open' };
}
