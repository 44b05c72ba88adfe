import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SafetyEvent } from '../../../api/generated/endpoints';
import type { ChipProps } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { EVENT_TYPE_ICONS } from '../../safety/eventTypes';

function getStatusChip(t: TFunction, event: SafetyEvent): ChipProps {
  if (event.voidedAt) {
    return { label: t('safety.manager.voided') };
  }
  const icon = event.driverComment ? 'chatbubble' : undefined;
  return event.acknowledgedAt
    ? { tone: 'success', icon, label: t('safety.manager.seen') }
    : { tone: 'warning', icon, label: t('safety.manager.waiting') };
}

type Props = {
  event: SafetyEvent;
  /** Set in a list of several drivers' events. */
  showsDriver?: boolean;
};

export function ManagedEventRow({ event, showsDriver }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(useAccount().fleet.timezone);
  return (
    <ListRow
      icon={EVENT_TYPE_ICONS[event.type]}
      tone={event.voidedAt ? 'neutral' : 'danger'}
      title={t(`safety.types.${event.type}`)}
      subtitle={joinDetails(
        showsDriver ? event.driverName : event.locationName,
        format.dateTime(event.occurredAt),
      )}
      chip={getStatusChip(t, event)}
      onPress={() => navigation.navigate('SafetyEventReview', { safetyEventId: event.id })}
    />
  );
}
