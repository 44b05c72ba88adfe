import type { AssignedModule, TrainingProgress } from '../api/generated/endpoints';
import type { ItemOfKind } from './records';

/** The server grades and awards. The app has these values only to explain the rules. */
export const PASSING_SCORE_PCT = 80;
export const MODULE_POINTS = 20;

export type TrainingStatus = 'notStarted' | 'viewed' | 'failed' | 'passed';

/** A quiz in progress. `null` marks a question that has no answer yet. */
export type QuizDraft = { quizVersion: number; answerIndexes: (number | null)[] };

export function getTrainingStatus(progress: TrainingProgress): TrainingStatus {
  if (progress.passedAt) {
    return 'passed';
  }
  if (progress.attemptCount > 0) {
    return 'failed';
  }
  return progress.viewedAt ? 'viewed' : 'notStarted';
}

/** Adds the views that the server may not know of yet. One from before the assignment does not count. */
export function applyViews(
  module: AssignedModule,
  views: ItemOfKind<'trainingView'>[],
): AssignedModule {
  const { progress } = module;
  const view = views.find(
    ({ payload, occurredAt }) =>
      payload.moduleId === module.id && Date.parse(occurredAt) >= Date.parse(progress.assignedAt),
  );
  if (!view || progress.viewedAt) {
    return module;
  }
  const passedAt = module.questions.length === 0 ? view.occurredAt : undefined;
  return {
    ...module,
    progress: { ...progress, viewedAt: view.occurredAt, passedAt: progress.passedAt ?? passedAt },
  };
}

/** Returns the saved answers, unless the quiz has changed since they were given. */
export function getDraftAnswers(
  module: AssignedModule,
  draft: QuizDraft | undefined,
): QuizDraft['answerIndexes'] {
  return draft?.quizVersion === module.quizVersion
    ? draft.answerIndexes
    : module.questions.map(() => null);
}
