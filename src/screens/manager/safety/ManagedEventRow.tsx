import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SafetyEvent } from '../../../api/generated/endpoints';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { EVENT_TYPE_ICONS } from '../../safety/eventTypes';

function EventStatusChip({ event }: { event: SafetyEvent }): ReactNode {
  const { t } = useTranslation();
  if (event.voidedAt) {
    return <Chip label={t('safety.manager.voided')} />;
  }
  const commentIcon = event.driverComment ? 'chatbubble' : undefined;
  return event.acknowledgedAt ? (
    <Chip tone="success" icon={commentIcon} label={t('safety.manager.seen')} />
  ) : (
    <Chip tone="warning" icon={commentIcon} label={t('safety.manager.waiting')} />
  );
}

export function ManagedEventRow({ event }: { event: SafetyEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(useAccount().fleet.timezone);
  return (
    <ListRow
      icon={EVENT_TYPE_ICONS[event.type]}
      tone={event.voidedAt ? 'neutral' : 'danger'}
      title={t(`safety.types.${event.type}`)}
      subtitle={joinDetails(event.driverName, format.dateTime(event.occurredAt))}
      trailing={<EventStatusChip event={event} />}
      onPress={() => navigation.navigate('SafetyEventReview', { safetyEventId: event.id })}
    />
  );
}
