import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { ReportButton } from '../report/components/ReportButton';
import { DayLogView } from './components/DayLogView';
import { SpecialCategoryBar } from './components/SpecialCategoryBar';
import { StatusSelector } from './components/StatusSelector';

export function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Hours')} action={<ReportButton />} />}
      onRefresh={useRefreshAll()}
    >
      <StatusSelector />
      <SpecialCategoryBar />
      <DayLogView />
    </Screen>
  );
}
