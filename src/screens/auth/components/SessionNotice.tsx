import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { SignedInContext } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { ExpiredSessionReportButton } from '../../report/components/ExpiredSessionReportButton';

/** Says why the user is back at Sign-in: their account was deleted, or their session expired. */
export function SessionNotice(): ReactNode {
  const { t } = useTranslation();
  const expiredAccount = useContext(SignedInContext)?.account;
  const isDeletionConfirmed = useAppSelector(state => state.session.isDeletionConfirmed);
  return (
    <>
      {isDeletionConfirmed && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t('settings.deletion.doneTitle')}
          message={t('settings.deletion.doneMessage')}
        />
      )}
      {expiredAccount && (
        <Banner
          tone="info"
          icon="key-outline"
          title={t('auth.expiredTitle')}
          message={t('auth.expiredMessage')}
        />
      )}
      {expiredAccount?.user.role === 'driver' && <ExpiredSessionReportButton />}
    </>
  );
}
