import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ConfirmProvider';
import { selectDutyStatus } from '../store/logbookSelectors';
import { selectUnsentCount } from '../store/unsentSelectors';
import { useAction } from './useAction';
import { useUserServices } from './useServices';

/** Returns a function that signs out after warning about unsent records and a running status. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, session } = useUserServices();
  const confirm = useConfirm();
  const { run } = useAction();
  return async () => {
    const unsentCount = selectUnsentCount(store.getState());
    const status = selectDutyStatus(store.getState());
    const warnings = [
      unsentCount > 0 && t('settings.signOutUnsent', { count: unsentCount }),
      (status === 'D' || status === 'ON') &&
        t('settings.signOutOnDuty', { status: t(`common.statuses.${status}`) }),
    ].filter(Boolean);
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: warnings.join(' ') || t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await run(() => session.signOut());
    }
  };
}
