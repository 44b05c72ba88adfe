import type { TFunction } from 'i18next';
import type { FormTileKind, Locale, Task, TaskAnswer } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import { HOUR_SECONDS, toUnixSeconds, type UnixSeconds } from '../../domain/time';
import type { Formatters } from '../../i18n/formatters';

export const TILE_KIND_ICONS: Record<FormTileKind, IconName> = {
  text: 'text-outline',
  number: 'calculator-outline',
  photo: 'camera-outline',
  signature: 'create-outline',
  scan: 'barcode-outline',
  check: 'checkbox-outline',
};

/** A weekday names a date only within this distance from the present. */
const WEEKDAY_RANGE_SECONDS = 3 * 24 * HOUR_SECONDS;

/** Describes when `task` was completed, or else when it is due. */
export function describeTaskTime(
  t: TFunction,
  format: Formatters,
  task: Task,
  now: UnixSeconds,
): string {
  const timestamp = task.completedAt ?? task.dueAt;
  if (!timestamp) {
    return t('tasks.noDueTime');
  }
  const isNearby = Math.abs(toUnixSeconds(timestamp) - now) < WEEKDAY_RANGE_SECONDS;
  const time = isNearby ? format.nearbyTime(timestamp, now) : format.dateTime(timestamp);
  return t(task.completedAt ? 'tasks.completed' : 'tasks.due', { time });
}

export function describeAnswer(
  t: TFunction,
  locale: Locale,
  kind: FormTileKind,
  answer: TaskAnswer | undefined,
): string {
  if (kind === 'check') {
    return t(answer?.checked ? 'tasks.answers.yes' : 'tasks.answers.no');
  }
  if (answer?.fileIds) {
    return kind === 'signature'
      ? t('tasks.answers.signed')
      : t('tasks.answers.photos', { count: answer.fileIds.length });
  }
  // The default of three fraction digits would round what the driver typed.
  return (
    answer?.text ??
    answer?.number?.toLocaleString(`${locale}-US`, { maximumFractionDigits: 10 }) ??
    t('tasks.answers.none')
  );
}
