import type { RootState } from '../../store';
import { observeStore } from '../../store/observeStore';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { selectIsMoving, selectStopDeadline } from '../../store/trackingSelectors';
import { runInBackground } from '../runInBackground';
import type { BackgroundService } from '../types';
import { selectPendingGap } from './gaps';

const ID_PREFIX = 'driving-question-';

/** The question to ask now. None is asked of a driver who is moving, or in front of an officer. */
export function selectQuestionType(state: RootState): 'stop' | 'gap' | undefined {
  if (selectIsMoving(state) || selectIsOfficerLocked(state)) {
    return undefined;
  }
  if (selectStopDeadline(state) !== undefined) {
    return 'stop';
  }
  return selectPendingGap(state) && 'gap';
}

/** Mirrors the open question as a notification, because another app is usually in front. */
export const startQuestionNotifications: BackgroundService = ({ store, native, i18n }) => {
  const cancelNotifications = (types: string[]): void =>
    runInBackground(
      'cancel the driving question',
      native.notifications.cancel(types.map(type => ID_PREFIX + type)),
    );
  const unsubscribe = observeStore(store, selectQuestionType, (type, previousType) => {
    if (previousType) {
      cancelNotifications([previousType]);
    }
    if (type) {
      const display = native.notifications.display({
        id: ID_PREFIX + type,
        channel: { id: 'drivingQuestions', name: i18n.t('tracking.questions.channel') },
        title: i18n.t(`tracking.questions.${type}.title`),
        body: i18n.t(`tracking.questions.${type}.summary`),
      });
      runInBackground('show the driving question', display);
    }
  });
  return () => {
    unsubscribe();
    cancelNotifications(['stop', 'gap']);
  };
};
