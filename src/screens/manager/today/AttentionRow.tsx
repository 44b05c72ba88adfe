import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttentionItem, AttentionKind } from '../../../api/generated/endpoints';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import type { UnixSeconds } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import type { Formatters } from '../../../i18n/formatters';
import type { Tone } from '../../../theme/tokens';
import { describeNearLimit } from '../drivers/describeTimeLeft';

const ICONS: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  sos: { icon: 'alert-circle', tone: 'danger' },
  violation: { icon: 'warning-outline', tone: 'danger' },
  nearLimit: { icon: 'timer-outline', tone: 'warning' },
  unsafeVehicle: { icon: 'construct-outline', tone: 'warning' },
  drivingEdit: { icon: 'create-outline', tone: 'violet' },
  unsignedLogs: { icon: 'document-text-outline', tone: 'info' },
  overdueTask: { icon: 'clipboard-outline', tone: 'cyan' },
  overdueCoaching: { icon: 'school-outline', tone: 'cyan' },
};

function describeItem(
  t: TFunction,
  format: Formatters,
  item: AttentionItem,
  now: UnixSeconds,
): { title: string; subtitle: string } {
  const {
    name,
    occurredAt,
    count = 0,
    violations = [],
    clock = 'drive',
    remainingSeconds = 0,
  } = item;
  const date = item.date && format.logDate(item.date, 'monthDay');
  switch (item.kind) {
    case 'sos':
      return {
        title: t('today.items.sos', { name }),
        subtitle: joinDetails(
          t('today.items.sosWaiting'),
          occurredAt && format.timeAgo(occurredAt, now),
        ),
      };
    case 'violation':
      return {
        title: t('today.items.violation'),
        subtitle: joinDetails(name, date, ...violations.map(type => t(`today.violations.${type}`))),
      };
    case 'nearLimit':
      return { title: describeNearLimit(t, clock, remainingSeconds), subtitle: name };
    case 'unsafeVehicle':
      return {
        title: t('today.items.unsafeVehicle', { name }),
        subtitle: t('today.items.openDefects', { count }),
      };
    case 'drivingEdit':
      return { title: t('today.items.drivingEdit'), subtitle: joinDetails(name, date) };
    case 'unsignedLogs':
      return { title: t('drivers.unsignedLogs', { count }), subtitle: name };
    case 'overdueTask':
      return {
        title: t('today.items.overdue', { title: item.title }),
        subtitle: joinDetails(
          name,
          occurredAt && t('today.items.due', { date: format.dateTime(occurredAt) }),
        ),
      };
    case 'overdueCoaching':
      return {
        title: t('today.items.overdueCoaching'),
        subtitle: joinDetails(name, t('today.items.due', { date })),
      };
  }
}

export function AttentionRow({ item, now }: { item: AttentionItem; now: UnixSeconds }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openItem = (): void => {
    switch (item.kind) {
      case 'sos':
        return navigation.navigate('Tabs', { screen: 'Console', params: { tab: 'sos' } });
      case 'unsafeVehicle':
        return navigation.navigate('Tabs', { screen: 'Console', params: { tab: 'defects' } });
      case 'overdueTask':
        return navigation.navigate('TaskReview', { taskId: item.recordId });
      case 'overdueCoaching':
        return navigation.navigate('DriverSafety', { driverId: item.recordId });
      default:
        return navigation.navigate('DriverDetail', { driverId: item.recordId, date: item.date });
    }
  };
  return (
    <ListRow {...ICONS[item.kind]} {...describeItem(t, format, item, now)} onPress={openItem} />
  );
}
