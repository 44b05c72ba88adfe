import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useRuntime } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { sosSheetChanged } from '../../store/realtimeSlice';
import { useToast } from '../ToastProvider';

export const HOLD_DURATION_MS = 3000;
const HAPTIC_INTERVAL_MS = 500;
/** A finger drifts in a moving cab. */
const MAXIMUM_DRIFT_POINTS = 60;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type Props = { style?: StyleProp<ViewStyle>; children(isHeld: boolean): ReactNode };

/** Opens the SOS sheet after a 3-second hold, or at once for a screen reader's activation. */
export function SosHoldTarget({ style, children }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { playHaptic } = useRuntime().native;
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    playHaptic('selection');
    const timer = setInterval(() => playHaptic('selection'), HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, playHaptic]);

  const openSheet = useCallback(() => {
    setIsHeld(false);
    playHaptic('warning');
    dispatch(sosSheetChanged('choice'));
  }, [dispatch, playHaptic]);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(MAXIMUM_DRIFT_POINTS)
        .shouldCancelWhenOutside(false)
        .onTouchesDown(() => setIsHeld(true))
        .onStart(() => openSheet())
        .onFinalize((_event, isCompleted) => {
          setIsHeld(false);
          if (!isCompleted) {
            showToast({ tone: 'danger', message: t('sos.holdToast') });
          }
        }),
    [openSheet, showToast, t],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('sos.buttonLabel')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openSheet}
        onAccessibilityTap={openSheet}
        style={style}
      >
        {children(isHeld)}
      </View>
    </GestureDetector>
  );
}
