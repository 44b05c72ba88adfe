import { observeStore } from '../../store/observeStore';
import { runInBackground } from '../runInBackground';
import type { BackgroundService } from '../types';
import { selectQuestionType } from './selectQuestionType';

const ID_PREFIX = 'driving-question-';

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
