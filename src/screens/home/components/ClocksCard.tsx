import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { HeroCard } from '../../../components/HeroCard';
import { Column, Row } from '../../../components/Layout';
import { CLOCK_NAMES, getFullClocks } from '../../../domain/hos/limits';
import { HOUR_SECONDS, MINUTE_SECONDS } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useHours } from '../../../hooks/useHours';
import { useAccount } from '../../../hooks/useServices';
import { ClockRing } from './ClockRing';

export function ClocksCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fullClocks = getFullClocks(useAccount().fleet.cycleRule);
  const { now, status, remaining, deadlines, limitingClock, recoveryTime } = useHours();
  const secondsLeft = deadlines[limitingClock] - now;
  const isWorking = status === 'D' || status === 'ON';
  const availableCaption = status === 'D' ? 'hours.driveUntil' : 'hours.driveUntilIfStarted';
  const exhaustedCaption = isWorking ? 'hours.returnIfResting' : 'hours.returnAt';
  return (
    <HeroCard>
      <Row justify="space-between" gap="xs" wrap>
        <Column gap="none" style={styles.deadline}>
          <AppText variant="caption" color="onHeroMuted">
            {t(recoveryTime ? exhaustedCaption : availableCaption)}
          </AppText>
          <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
            {format.nearbyTime(recoveryTime ?? deadlines[limitingClock], now)}
          </AppText>
        </Column>
        {secondsLeft === 0 && (
          <Chip tone="danger" icon="hand-left" label={t(`hours.exhausted.${limitingClock}`)} />
        )}
        {secondsLeft > 0 && secondsLeft <= HOUR_SECONDS && (
          <Chip
            tone="warning"
            icon={limitingClock === 'break' ? 'cafe' : 'alarm'}
            label={t(limitingClock === 'break' ? 'hours.breakIn' : 'hours.stopIn', {
              minutes: Math.ceil(secondsLeft / MINUTE_SECONDS),
            })}
          />
        )}
      </Row>
      <Row justify="space-between" gap="none" align="flex-start">
        {CLOCK_NAMES.map(clock => (
          <ClockRing
            key={clock}
            clock={clock}
            remainingSeconds={remaining[clock]}
            limitSeconds={fullClocks[clock]}
          />
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ deadline: { flexShrink: 1 } });
