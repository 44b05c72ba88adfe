import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import type { ClockName } from '../../../domain/hos/types';
import { formatDuration } from '../../../domain/time';
import type { ColorName } from '../../../theme/tokens';

type Props = { clock: ClockName; remainingSeconds: number; limitSeconds: number; color: ColorName };

export function ClockTile({ clock, remainingSeconds, limitSeconds, color }: Props): ReactNode {
  const { t } = useTranslation();
  const name = t(`hours.clocks.${clock}`);
  const duration = formatDuration(remainingSeconds);
  return (
    <Column fill accessible role="timer" aria-label={t('hours.clockLeft', { name, duration })}>
      <Card padding="md" gap="xs">
        <AppText color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </AppText>
        <AppText variant="title" isNumeric allowFontScaling={false}>
          {duration}
        </AppText>
        <ProgressBar fraction={remainingSeconds / limitSeconds} color={color} />
      </Card>
    </Column>
  );
}
