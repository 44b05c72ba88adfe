import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StackHeader } from '../../components/Headers';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { WINDOW_LIMIT_SECONDS } from '../../domain/hos/limits';
import { summarizeCycle, type CycleDay } from '../../domain/logbook/cycleDays';
import { canEnterPriorHours } from '../../domain/logbook/priorHours';
import { formatDuration } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useAccount } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectLogbook } from '../../store/logbookSelectors';

function CycleDayRow({ day, isOldest }: { day: CycleDay; isOldest: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCleared = day.countedSeconds < day.workedSeconds;
  return (
    <Column padding="md" gap="sm">
      <Row gap="sm" justify="space-between">
        <Row gap="sm" fill wrap>
          <AppText variant="strong">{format.logDate(day.date)}</AppText>
          {isCleared && <Chip label={t('logbook.cycle.cleared')} />}
          {isOldest && day.countedSeconds > 0 && (
            <Chip tone="success" label={t('logbook.cycle.dropsOut')} />
          )}
        </Row>
        <AppText variant="strong" color={isCleared ? 'muted' : 'text'} isNumeric>
          {formatDuration(day.workedSeconds)}
        </AppText>
      </Row>
      <ProgressBar
        fraction={day.workedSeconds / WINDOW_LIMIT_SECONDS}
        color={isCleared ? 'muted' : 'accent'}
      />
    </Column>
  );
}

export function CycleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, fleet } = useAccount();
  const now = useNow();
  const cycle = summarizeCycle(useAppSelector(selectLogbook), now);
  return (
    <Screen
      header={
        <StackHeader
          title={t('logbook.cycle.title')}
          subtitle={t(`common.cycleRules.${fleet.cycleRule}`)}
        />
      }
    >
      <HeroCard>
        <Row align="flex-end" justify="space-between">
          <Column gap="none" fill>
            <AppText variant="caption" color="onHeroMuted">
              {t('logbook.cycle.available')}
            </AppText>
            <AppText variant="display" color="onHero" isNumeric>
              {formatDuration(cycle.remainingSeconds)}
            </AppText>
          </Column>
          <Column gap="none" align="flex-end" fill>
            <AppText variant="caption" color="onHeroMuted" align="right">
              {t('logbook.cycle.returning')}
            </AppText>
            <AppText
              variant="display"
              color="onHero"
              isNumeric
            >{`+${formatDuration(cycle.returningSeconds)}`}</AppText>
          </Column>
        </Row>
        <ProgressBar
          fraction={cycle.usedSeconds / cycle.limitSeconds}
          color="onHero"
          trackColor="heroOverlay"
        />
        <AppText variant="caption" color="onHeroMuted">
          {t('logbook.cycle.used', {
            used: formatDuration(cycle.usedSeconds),
            limit: formatDuration(cycle.limitSeconds),
          })}
        </AppText>
      </HeroCard>
      <SectionTitle>{t('logbook.cycle.days')}</SectionTitle>
      <RowGroup>
        {cycle.days.map((day, index) => (
          <CycleDayRow key={day.date} day={day} isOldest={index === 0} />
        ))}
      </RowGroup>
      {canEnterPriorHours(user.createdAt, fleet.timezone, now) && (
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            tone="violet"
            title={t('logbook.prior.title')}
            subtitle={t('logbook.prior.cardMessage')}
            onPress={() => navigation.navigate('PriorHours')}
          />
        </RowGroup>
      )}
      <AppText variant="caption" color="muted">
        {t('logbook.cycle.explanation')}
      </AppText>
    </Screen>
  );
}
