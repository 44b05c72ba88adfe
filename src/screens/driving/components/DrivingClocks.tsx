import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ProgressRing } from '../../../components/Progress';
import { CLOCK_NAMES, getFullClocks } from '../../../domain/hos/limits';
import { formatDuration, HOUR_SECONDS } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useHours } from '../../../hooks/useHours';
import { useAccount } from '../../../hooks/useServices';
import type { ColorName } from '../../../theme/tokens';
import { ClockTile } from './ClockTile';

const MAXIMUM_RING_SIZE = 284;
const RING_SHARE_OF_HEIGHT = 0.33;

function getUrgencyColor(remainingSeconds: number): ColorName {
  if (remainingSeconds <= 0) {
    return 'danger';
  }
  return remainingSeconds <= HOUR_SECONDS ? 'warning' : 'accent';
}

/** The clock that runs out first, large, above the other three. */
export function DrivingClocks(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fullClocks = getFullClocks(useAccount().fleet.cycleRule);
  const { now, remaining, deadlines, limitingClock } = useHours();
  const ringSize = Math.min(MAXIMUM_RING_SIZE, useWindowDimensions().height * RING_SHARE_OF_HEIGHT);

  const remainingSeconds = deadlines[limitingClock] - now;
  const color = getUrgencyColor(remainingSeconds);
  const duration = formatDuration(remainingSeconds);
  const caption = t(`tracking.driving.captions.${limitingClock}`);
  const advice =
    remainingSeconds > 0
      ? t('tracking.driving.stopBy', { time: format.time(deadlines[limitingClock]) })
      : t('tracking.driving.stopNow');
  const digits = { fontSize: ringSize * 0.27, lineHeight: ringSize * 0.32 };
  const textVariant = ringSize < 240 ? 'label' : 'heading';
  return (
    <Column gap="lg">
      <Column
        align="center"
        accessible
        role="timer"
        aria-label={`${caption} ${duration}, ${advice}`}
      >
        <ProgressRing
          size={ringSize}
          strokeWidth={ringSize / 16}
          fraction={remainingSeconds / fullClocks[limitingClock]}
          color={color}
          trackColor={remainingSeconds > 0 ? 'card' : 'danger'}
        >
          <AppText
            variant={textVariant}
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.ringText}
          >
            {remainingSeconds > 0 ? caption : t(`hours.exhausted.${limitingClock}`)}
          </AppText>
          <AppText variant="display" isNumeric allowFontScaling={false} style={digits}>
            {duration}
          </AppText>
          <AppText
            variant={textVariant}
            color={color}
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.ringText}
          >
            {advice}
          </AppText>
        </ProgressRing>
      </Column>
      <Row gap="sm" align="stretch">
        {CLOCK_NAMES.filter(clock => clock !== limitingClock).map(clock => (
          <ClockTile
            key={clock}
            clock={clock}
            remainingSeconds={remaining[clock]}
            limitSeconds={fullClocks[clock]}
            color={getUrgencyColor(remaining[clock])}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ ringText: { maxWidth: '68%' } });
