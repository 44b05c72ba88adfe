import type { TFunction } from 'i18next';
import type { TrainingProgress } from '../../api/generated/endpoints';
import { joinDetails } from '../../domain/text';
import type { Formatters } from '../../i18n/formatters';

/** 4 cards · 5 questions */
export function describeModuleSize(t: TFunction, cardCount: number, questionCount: number): string {
  return joinDetails(
    t('training.cardCount', { count: cardCount }),
    questionCount > 0 && t('training.questionCount', { count: questionCount }),
  );
}

/** Passed Jan 11, 2027 · 2 attempts */
export function describeProgress(
  t: TFunction,
  format: Formatters,
  progress: TrainingProgress,
): string {
  const date = progress.passedAt
    ? t('training.passedOn', { date: format.dateWithYear(progress.passedAt) })
    : t('training.assignedOn', { date: format.dateWithYear(progress.assignedAt) });
  const count = progress.attemptCount;
  return joinDetails(date, count > 1 && t('training.attemptCount', { count }));
}
