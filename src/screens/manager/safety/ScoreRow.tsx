import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverSafetyScore } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { getScoreBand, type ScoreBand } from '../../../domain/safety/score';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/tokens';
import { describeEventCount } from '../../safety/describeEventCount';

const BAND_TONES: Record<ScoreBand, Tone> = {
  excellent: 'success',
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  none: 'neutral',
};

type Props = {
  title: string;
  totals: Pick<DriverSafetyScore, 'driverId' | 'score' | 'eventCount' | 'distanceKm'>;
  leading: ReactNode;
};

/** A driver's score, which opens their safety page. */
export function ScoreRow({ title, totals, leading }: Props): ReactNode {
  const { driverId, score, eventCount } = totals;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useFormat().distance(totals.distanceKm);
  const subtitle =
    score === undefined ? t('safety.bands.none') : describeEventCount(t, eventCount, distance);
  return (
    <Touchable
      accessibilityLabel={[
        title,
        score === undefined ? t('safety.noScore') : t('safety.scoreLabel', { score }),
        subtitle,
      ].join(', ')}
      onPress={() => navigation.navigate('DriverSafety', { driverId })}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={
          <AppText variant="title" tone={BAND_TONES[getScoreBand(score)]} isNumeric>
            {score ?? '–'}
          </AppText>
        }
      />
    </Touchable>
  );
}
