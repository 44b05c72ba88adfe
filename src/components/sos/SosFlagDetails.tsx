import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeSosFlagMutation, type SosFlag } from '../../api/generated/endpoints';
import { buildMapUrl, formatCoordinates } from '../../domain/sos';
import { MINUTE_SECONDS, toUnixSeconds } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useServices';
import type { Tone } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';

const STATUS_TONES: Record<SosFlag['status'], Tone> = {
  sent: 'danger',
  acknowledged: 'success',
  cancelled: 'neutral',
};

function Fact({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string;
}): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color="muted" />
      <Column gap="none" fill>
        <AppText>{text}</AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** What a manager needs to act on a flag: who, which vehicle, when and where. */
export function SosFlagDetails({
  flag,
  onMessage,
}: {
  flag: SosFlag;
  onMessage(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { links } = useRuntime().native;
  const [acknowledgeFlag] = useAcknowledgeSosFlagMutation();
  const acknowledgement = useAction();
  const mapLink = useAction();
  const { lat, lon, locationName, unitNo, acknowledgedAt } = flag;
  const position = lat !== undefined && lon !== undefined ? { lat, lon } : undefined;
  const coordinates = position && formatCoordinates(position);
  const isLate = toUnixSeconds(flag.receivedAt) - toUnixSeconds(flag.occurredAt) > MINUTE_SECONDS;
  const acknowledgerName = flag.acknowledgedByName ?? t('sos.formerManager');
  return (
    <Column>
      <Row>
        <Avatar name={flag.driverName} />
        <Column gap="none" fill>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="heading">{flag.driverName}</AppText>
            <Chip tone={STATUS_TONES[flag.status]} label={t(`sos.statuses.${flag.status}`)} />
          </Row>
          <AppText variant="caption" color="muted">
            {unitNo ? t('common.unit', { unitNo }) : t('sos.noVehicle')}
          </AppText>
        </Column>
      </Row>
      <Column gap="sm">
        <Fact icon="time-outline" text={format.dateTime(flag.occurredAt)} />
        {isLate && (
          <Fact
            icon="cloud-offline-outline"
            text={t('sos.receivedLate', { time: format.dateTime(flag.receivedAt) })}
          />
        )}
        <Fact
          icon="location-outline"
          text={locationName || coordinates || t('sos.noLocation')}
          detail={locationName ? coordinates : undefined}
        />
        {acknowledgedAt && (
          <Fact
            icon="checkmark-done-outline"
            text={t('sos.stages.acknowledged.title', { name: acknowledgerName })}
            detail={format.dateTime(acknowledgedAt)}
          />
        )}
      </Column>
      <Row gap="sm">
        {position && (
          <Button
            fill
            size="compact"
            variant="secondary"
            icon="map-outline"
            label={t('sos.openMap')}
            onPress={() => mapLink.run(() => links.openUrl(buildMapUrl(position, links.platform)))}
          />
        )}
        <Button
          fill
          size="compact"
          variant="secondary"
          icon="chatbubble-outline"
          label={t('sos.message')}
          onPress={onMessage}
        />
      </Row>
      {flag.status === 'sent' && (
        <Button
          variant="danger"
          label={t('sos.acknowledge')}
          isLoading={acknowledgement.isRunning}
          onPress={() =>
            acknowledgement.run(() => acknowledgeFlag(flag.id).unwrap(), t('sos.acknowledged'))
          }
        />
      )}
    </Column>
  );
}
