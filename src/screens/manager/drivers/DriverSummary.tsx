import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverStatus, User } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { HeroCard } from '../../../components/HeroCard';
import { HeroFigures } from '../../../components/HeroFigures';
import { Column, Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { CLOCK_NAMES } from '../../../domain/hos/limits';
import { joinDetails } from '../../../domain/text';
import { formatDuration } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { dutyColors } from '../../../theme/tokens';
import { describeTimeLeft } from './describeTimeLeft';
import { useDriverStatuses } from './useDriverStatuses';

function ClocksCard({ driver }: { driver: DriverStatus }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(30);
  const { status, unitNo, lastContactAt, remaining } = driver;
  return (
    <HeroCard>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <AppText variant="heading" color="onHero">
            {describeTimeLeft(t, format, driver, now)}
          </AppText>
          <Chip label={t(`common.statuses.${status}`)} tone={dutyColors[status].tone} />
        </Row>
        <AppText variant="caption" color="onHeroMuted">
          {joinDetails(
            unitNo && t('common.unit', { unitNo }),
            lastContactAt
              ? t('drivers.lastContact', { time: format.timeAgo(lastContactAt, now) })
              : t('drivers.noContact'),
          )}
        </AppText>
      </Column>
      <HeroFigures
        figures={CLOCK_NAMES.map(name => ({
          label: t(`hours.clocks.${name}`),
          value: formatDuration(remaining[name]),
        }))}
      />
    </HeroCard>
  );
}

function LiveStatus({ driverId }: { driverId: string }): ReactNode {
  return (
    <QueryView query={useDriverStatuses()}>
      {drivers => {
        const driver = drivers.find(candidate => candidate.driverId === driverId);
        return driver && <ClocksCard driver={driver} />;
      }}
    </QueryView>
  );
}

/** An active driver's clocks, or the reason why the user has none. */
export function DriverSummary({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (user.deletionRequestedAt) {
    const message = t('drivers.deletionMessage', { date: format.date(user.deletionRequestedAt) });
    return (
      <Banner
        tone="neutral"
        icon="trash-outline"
        title={t('drivers.deletionRequested')}
        message={message}
      />
    );
  }
  if (!user.active) {
    return (
      <Banner
        tone="neutral"
        icon="person-remove-outline"
        title={t('console.members.deactivated')}
        message={t('drivers.formerMessage')}
      />
    );
  }
  if (user.role === 'manager') {
    return (
      <Banner
        tone="info"
        icon="briefcase-outline"
        title={t('common.roles.manager')}
        message={t('drivers.managerMessage')}
      />
    );
  }
  return <LiveStatus driverId={user.id} />;
}
