import type { TFunction } from 'i18next';
import type { TrainingProgress } from '../../api/generated/endpoints';
import { getTrainingStatus } from '../../domain/training';
import type { Formatters } from '../../i18n/formatters';

/** 4 cards · 5 questions */
export function describeModuleSize(t: TFunction, cardCount: number, questionCount: number): string {
  const cards = t('training.cardCount', { count: cardCount });
  return questionCount > 0
    ? `${cards} · ${t('training.questionCount', { count: questionCount })}`
    : cards;
}

export function describeStatus(t: TFunction, progress: TrainingProgress): string {
  return t(`training.statuses.${getTrainingStatus(progress)}`, { scorePct: progress.scorePct });
}

/** Passed Mon, Jan 11 · 2 attempts */
export function describeProgress(
  t: TFunction,
  format: Formatters,
  progress: TrainingProgress,
): string {
  const date = progress.passedAt
    ? t('training.passedOn', { date: format.date(progress.passedAt) })
    : t('training.assignedOn', { date: format.date(progress.assignedAt) });
  return progress.attemptCount > 1
    ? `${date} · ${t('training.attemptCount', { count: progress.attemptCount })}`
    : date;
}
