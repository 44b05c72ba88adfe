import { useEffect, useState } from 'react';
import { useUserServices } from '../../hooks/useServices';
import { hasPin } from '../../services/pin';
import { runInBackground } from '../../services/runInBackground';

/** Reads from the keychain whether the user has a PIN, and again when `refreshKey` changes. */
export function useHasPin(refreshKey?: unknown): boolean | undefined {
  const services = useUserServices();
  const [isSet, setIsSet] = useState<boolean>();
  useEffect(
    () => runInBackground('read the PIN', hasPin(services).then(setIsSet)),
    [services, refreshKey],
  );
  return isSet;
}
