import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';

export function OutOfServiceBanner({ unitNo }: { unitNo: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('inspections.blocked.title', { unitNo })}
      message={t('inspections.blocked.message')}
    />
  );
}
