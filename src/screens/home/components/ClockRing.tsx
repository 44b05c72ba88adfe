import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { ProgressRing } from '../../../components/Progress';
import type { ClockName } from '../../../domain/hos/types';
import { formatDuration, HOUR_SECONDS } from '../../../domain/time';

type Props = { clock: ClockName; remainingSeconds: number; limitSeconds: number };

export function ClockRing({ clock, remainingSeconds, limitSeconds }: Props): ReactNode {
  const { t } = useTranslation();
  const name = t(`hours.clocks.${clock}`);
  const duration = formatDuration(remainingSeconds);
  return (
    <Column
      gap="xs"
      align="center"
      accessible
      role="timer"
      aria-label={t('hours.clockLeft', { name, duration })}
    >
      <ProgressRing
        size={70}
        strokeWidth={6}
        fraction={remainingSeconds / limitSeconds}
        color={remainingSeconds <= HOUR_SECONDS ? 'heroWarning' : 'onHero'}
        trackColor={remainingSeconds === 0 ? 'heroDanger' : 'heroOverlay'}
      >
        <AppText variant="heading" color="onHero" isNumeric allowFontScaling={false}>
          {duration}
        </AppText>
      </ProgressRing>
      <AppText variant="label" color="onHero" maxFontSizeMultiplier={1.3}>
        {name}
      </AppText>
    </Column>
  );
}
