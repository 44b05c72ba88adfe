import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleChip } from '../../components/duty/VehicleChip';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { DayLog } from './components/DayLog';
import { StatusSelector } from './components/StatusSelector';

export function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Hours')} action={<VehicleChip />} />}
      onRefresh={useRefreshAll()}
    >
      <StatusSelector />
      <DayLog />
    </Screen>
  );
}
