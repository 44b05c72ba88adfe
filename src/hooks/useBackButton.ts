import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Takes Android's Back while the caller is mounted; without `onBack`, Back does nothing. It
 * subscribes once, because the latest subscriber wins and that must be the caller mounted last.
 */
export function useBackButton(onBack?: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
