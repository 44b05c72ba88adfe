import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SafetyEvent } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { TintedIcon } from '../../../components/TintedIcon';
import { getLogDate } from '../../../domain/logDay';
import { joinDetails } from '../../../domain/text';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';
import { EVENT_TYPE_ICONS, SEVERITY_NAMES } from '../eventTypes';
import { EventMedia } from './EventMedia';

type Props = PropsWithChildren<{ event: SafetyEvent; onClipEnd?(): void }>;

/** An event with its cost, its clip or photo, and the driver's comment. `children` go below them. */
export function EventCard({ event, onClipEnd, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { timezone } = useAccount().fleet;
  const format = useFormat(timezone);
  const today = getLogDate(useNow(MINUTE_SECONDS), timezone);
  const dropOutText = t(
    event.dropOutDate > today ? 'safety.event.dropsOut' : 'safety.event.droppedOut',
    { date: format.logDate(event.dropOutDate, 'monthDay') },
  );
  return (
    <Card padding="md">
      <Row>
        <TintedIcon
          icon={EVENT_TYPE_ICONS[event.type]}
          tone={event.voidedAt ? 'neutral' : 'danger'}
        />
        <Column gap="none" fill>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="strong">{t(`safety.types.${event.type}`)}</AppText>
            {event.scoreCost !== undefined && (
              <Chip
                tone="danger"
                label={
                  event.scoreCost > 0
                    ? t('safety.event.cost', { count: event.scoreCost })
                    : t('safety.event.costBelowOne')
                }
              />
            )}
          </Row>
          <AppText variant="caption" color="muted">
            {joinDetails(format.dateTime(event.occurredAt), event.locationName)}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(
              t(`safety.severities.${SEVERITY_NAMES[event.severity - 1]}`),
              !event.voidedAt && dropOutText,
            )}
          </AppText>
        </Column>
      </Row>
      {event.media && <EventMedia media={event.media} onClipEnd={onClipEnd} />}
      {event.driverComment ? (
        <Row
          gap="sm"
          padding="md"
          align="flex-start"
          style={[styles.comment, { backgroundColor: tones.neutral.background }]}
        >
          <Icon name="chatbubble-outline" size={18} tone="neutral" />
          <AppText variant="caption">{event.driverComment}</AppText>
        </Row>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ comment: { borderRadius: radii.input } });
