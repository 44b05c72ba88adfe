import type { Task } from '../../api/generated/endpoints';
import { groupTasks, type TaskGroupName } from '../../domain/tasks/schedule';
import { MINUTE_SECONDS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectOwnTasks } from '../../store/taskSelectors';

/** The driver's tasks by group in the phone's time zone, or undefined before the first download. */
export function useTaskGroups(): Record<TaskGroupName, Task[]> | undefined {
  const { device } = useRuntime().native;
  const tasks = useAppSelector(selectOwnTasks);
  const now = useNow(MINUTE_SECONDS);
  return tasks && groupTasks(tasks, now, device.getTimezone());
}
