import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider';
import { describeError } from '../i18n/describeError';
import { useRuntime } from './useServices';

type Action = {
  isRunning: boolean;
  /** Resolves to whether `work` succeeded. A call during another one is ignored. */
  run(work: () => Promise<unknown>, successMessage?: string): Promise<boolean>;
};

/** Runs a save that has no form, and reports its result in a toast. */
export function useAction(): Action {
  const { t } = useTranslation();
  const showToast = useToast();
  const { playHaptic } = useRuntime().native;
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const run: Action['run'] = async (work, successMessage) => {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await work();
      if (successMessage) {
        playHaptic('success');
        showToast({ tone: 'success', message: successMessage });
      }
      return true;
    } catch (error) {
      playHaptic('warning');
      showToast({ tone: 'danger', message: describeError(t, error) });
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };
  return { isRunning, run };
}
