import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { isBlockingDefect, type Inspection } from '../../../domain/inspections/reports';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/tokens';

type Props = { inspection: Inspection; subject?: 'vehicle' | 'driver' };

function describeResult(
  t: TFunction,
  { defects }: Inspection,
): { label: string; tone: Tone; icon: IconName } {
  const openCount = defects.filter(defect => !defect.resolution).length;
  if (defects.some(isBlockingDefect)) {
    return { label: t('inspections.results.unsafe'), tone: 'danger', icon: 'warning-outline' };
  }
  if (openCount > 0) {
    return {
      label: t('inspections.summary.defects', { count: openCount }),
      tone: 'warning',
      icon: 'alert-circle-outline',
    };
  }
  return defects.length > 0
    ? { label: t('inspections.summary.resolved'), tone: 'info', icon: 'build-outline' }
    : { label: t('inspections.results.passed'), tone: 'success', icon: 'checkmark' };
}

export function InspectionRow({ inspection, subject = 'vehicle' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { label, tone, icon } = describeResult(t, inspection);
  const { syncState = 'synced' } = inspection;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={
        subject === 'vehicle'
          ? t('common.unit', { unitNo: inspection.unitNo })
          : inspection.driverName
      }
      subtitle={joinDetails(
        t(`inspections.types.${inspection.type}`),
        format.dateTime(inspection.signedAt),
        syncState !== 'synced' && t(`inspections.summary.${syncState}`),
      )}
      chip={{ label, tone }}
      onPress={() => navigation.navigate('InspectionDetail', { dvirId: inspection.id })}
    />
  );
}
