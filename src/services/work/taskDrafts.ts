import type { Task, TaskAnswer } from '../../api/generated/endpoints';
import type { TaskDraft } from '../../domain/tasks/workflow';
import { queueUploads } from '../files/fileActions';
import type { LocalValueKey } from '../LocalValues';
import type { UserServices } from '../types';

const TASK_DRAFT_PREFIX = 'taskDraft/';

export function getTaskDraftKey(taskId: string): LocalValueKey<TaskDraft> {
  return { name: TASK_DRAFT_PREFIX + taskId };
}

/** Queues the driver's progress for managers, unless `task` is already that far. */
export async function reportTaskProgress(
  services: UserServices,
  task: Task,
  completedTileCount: number,
): Promise<void> {
  if (completedTileCount > task.completedTileCount) {
    await services.outbox.enqueue('taskProgress', { taskId: task.id, completedTileCount });
  }
}

export async function completeTask(
  services: UserServices,
  taskId: string,
  answers: TaskAnswer[],
): Promise<void> {
  await services.outbox.enqueue('taskCompletion', { taskId, answers });
  await queueUploads(
    services,
    answers.flatMap(answer => answer.fileIds ?? []),
  );
  await services.localValues.remove(getTaskDraftKey(taskId));
}

/** Removes the drafts of tasks that are cancelled or done, which lets their photos expire. */
export async function removeObsoleteTaskDrafts(
  { store, localValues }: UserServices,
  serverTasks: Task[],
): Promise<void> {
  const openKeyNames = serverTasks
    .filter(({ status }) => status !== 'done')
    .map(({ id }) => getTaskDraftKey(id).name);
  for (const name of Object.keys(store.getState().localValues)) {
    if (name.startsWith(TASK_DRAFT_PREFIX) && !openKeyNames.includes(name)) {
      await localValues.remove({ name });
    }
  }
}
