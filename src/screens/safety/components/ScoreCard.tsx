import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SafetySummary } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressRing } from '../../../components/Progress';
import {
  getScoreBand,
  MINIMUM_SCORED_KM,
  PERFECT_SCORE,
  type ScoreBand,
} from '../../../domain/safety/score';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing, type ColorName } from '../../../theme/tokens';
import { describeEventCount } from '../describeEventCount';

const RING_COLORS: Record<ScoreBand, ColorName> = {
  excellent: 'heroSuccess',
  good: 'heroSuccess',
  fair: 'heroWarning',
  poor: 'heroDanger',
  none: 'heroOverlay',
};

export function ScoreCard({ summary }: { summary: SafetySummary }): ReactNode {
  const { score, distanceKm, eventCount, recoveryDate } = summary;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const band = getScoreBand(score);
  const distance = format.distance(distanceKm);
  return (
    <HeroCard>
      <Row gap="lg">
        <View
          accessible
          role="img"
          aria-label={score === undefined ? t('safety.noScore') : t('safety.scoreLabel', { score })}
        >
          <ProgressRing
            size={116}
            strokeWidth={10}
            fraction={(score ?? 0) / PERFECT_SCORE}
            color={RING_COLORS[band]}
            trackColor="heroOverlay"
          >
            {score === undefined ? (
              <Icon name="shield-outline" size={40} color="onHeroMuted" />
            ) : (
              <>
                <AppText variant="display" color="onHero" isNumeric maxFontSizeMultiplier={1.2}>
                  {score}
                </AppText>
                <AppText variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
                  {t('safety.outOf100')}
                </AppText>
              </>
            )}
          </ProgressRing>
        </View>
        <Column gap="xs" align="flex-start" fill>
          <AppText variant="heading" color="onHero" maxFontSizeMultiplier={1.3}>
            {t(`safety.bands.${band}`)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {score === undefined
              ? t('safety.scoreStartsAt', { minimum: format.distance(MINIMUM_SCORED_KM), distance })
              : describeEventCount(t, eventCount, distance)}
          </AppText>
          {score !== undefined && score < PERFECT_SCORE && recoveryDate && (
            <Row gap="xs" style={[styles.pill, { backgroundColor: colors.heroOverlay }]}>
              <Icon name="trending-up" size={14} color="onHero" />
              <AppText variant="small" color="onHero">
                {t('safety.backTo100', { date: format.logDate(recoveryDate, 'monthDay') })}
              </AppText>
            </Row>
          )}
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});
