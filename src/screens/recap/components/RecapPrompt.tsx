import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { getLogDate } from '../../../domain/logDay';
import { shouldOpenRecap, type RecapContext } from '../../../domain/safety/recap';
import { useUserServices } from '../../../hooks/useServices';
import type { LocalValueKey } from '../../../services/LocalValues';
import { runInBackground } from '../../../services/runInBackground';
import { useAppSelector } from '../../../store/hooks';
import { selectLogbook } from '../../../store/logbookSelectors';
import { selectIsOfficerLocked } from '../../../store/officerLockSelectors';

/** The date, in the phone's time zone, on which the recap last opened by itself. */
const LAST_RECAP_DATE: LocalValueKey<string> = { name: 'lastRecapDate' };

/** Opens the recap at the day's first Off Duty after 14:00. It draws nothing. */
export function RecapPrompt(): ReactNode {
  const navigation = useNavigation();
  const { store, clock, native, deviceId, localValues } = useUserServices();
  const lastChange = useAppSelector(state => selectLogbook(state).lastStatusChange);
  useEffect(() => {
    const context: RecapContext = {
      now: clock.getNow(),
      deviceId,
      timezone: native.device.getTimezone(),
      lastRecapDate: localValues.get(LAST_RECAP_DATE),
      isOfficerLocked: selectIsOfficerLocked(store.getState()),
    };
    if (lastChange && shouldOpenRecap(lastChange, context)) {
      runInBackground(
        'store the recap date',
        localValues.set(LAST_RECAP_DATE, getLogDate(context.now, context.timezone)),
      );
      navigation.navigate('Recap');
    }
  }, [lastChange, navigation, store, clock, native, deviceId, localValues]);
  return null;
}
