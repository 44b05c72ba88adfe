import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/generated/endpoints';
import {
  EMPTY_TASK_DRAFT,
  evaluateTiles,
  findNextIndex,
  type TaskDraft,
  type TileEntry,
  type TileState,
} from '../../domain/tasks/workflow';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useUserServices } from '../../hooks/useServices';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { runInBackground } from '../../services/runInBackground';
import { completeTask, getTaskDraftKey, reportTaskProgress } from '../../services/work/taskDrafts';

type WorkflowControls = {
  draft: TaskDraft;
  states: TileState[];
  /** The main action: the next tile, completion, or disabled with what is missing. */
  action: { label: string; isDisabled: boolean; isLoading: boolean; onPress(): void };
  editEntry(tileId: string, entry: TileEntry): void;
  openTile(index: number): void;
};

export function useWorkflow(task: Task): WorkflowControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useUserServices();
  const { run, isRunning } = useAction();
  const draftKey = getTaskDraftKey(task.id);
  const [draft, saveDraft] = useStoredDraft(
    draftKey,
    () => services.localValues.get(draftKey) ?? EMPTY_TASK_DRAFT,
  );
  const states = evaluateTiles(task.tiles, draft, useLocale());
  const nextIndex = findNextIndex(states, draft.currentIndex);
  const blockingState = states.slice(0, draft.currentIndex + 1).find(state => !state.isValid);

  const openTile = (index: number): void => {
    saveDraft({ ...draft, currentIndex: index });
    runInBackground('report task progress', reportTaskProgress(services, task, index));
  };
  const submitAnswers = async (): Promise<void> => {
    const answers = states.flatMap(state => state.answer ?? []);
    if (await run(() => completeTask(services, task.id, answers), t('tasks.workflow.completed'))) {
      navigation.goBack();
    }
  };
  const getActionLabel = (): string => {
    if (blockingState) {
      return t(`tasks.workflow.blockers.${blockingState.tile.kind}`);
    }
    if (nextIndex === undefined) {
      return t('tasks.workflow.complete');
    }
    return t(states[draft.currentIndex]?.answer ? 'common.next' : 'tasks.workflow.skip');
  };
  return {
    draft,
    states,
    action: {
      label: getActionLabel(),
      isDisabled: blockingState !== undefined,
      isLoading: isRunning,
      onPress: nextIndex === undefined ? submitAnswers : () => openTile(nextIndex),
    },
    editEntry: (tileId, entry) =>
      saveDraft({ ...draft, entriesByTileId: { ...draft.entriesByTileId, [tileId]: entry } }),
    openTile,
  };
}
