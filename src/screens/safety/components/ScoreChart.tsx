import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';
import type { DailySafetyScore } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import {
  getChartMinimum,
  listChartLines,
  PERFECT_SCORE,
  type ChartPoint,
} from '../../../domain/safety/score';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme/ThemeContext';

const CHART_HEIGHT = 84;
/** Keeps the line and its end dot inside the drawing. */
const INSET = 7;

/** The score of each of the last 14 days. It draws nothing until a day has a score. */
export function ScoreChart({ history }: { history: DailySafetyScore[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const lines = listChartLines(history);
  if (lines.length === 0) {
    return null;
  }
  const getX = (fraction: number): number => INSET + fraction * (width - 2 * INSET);
  const getY = (fraction: number): number => INSET + fraction * (CHART_HEIGHT - 2 * INSET);
  const formatPoints = (points: ChartPoint[]): string =>
    points.map(({ x, y }) => `${getX(x)},${getY(y)}`).join(' ');
  const formatDate = (day: DailySafetyScore): string => format.logDate(day.date, 'monthDay');
  const description = history
    .filter(day => day.score !== undefined)
    .map(day => `${formatDate(day)}: ${day.score}`)
    .join(', ');
  return (
    <Card gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <SectionTitle>{t('safety.scoreByDay')}</SectionTitle>
        <AppText
          variant="caption"
          color="muted"
        >{`${formatDate(history[0])} – ${formatDate(history[history.length - 1])}`}</AppText>
      </Row>
      <Row gap="xs" align="stretch" accessible role="img" aria-label={description}>
        <Column justify="space-between" align="flex-end">
          {[PERFECT_SCORE, getChartMinimum(history)].map(score => (
            <AppText
              key={score}
              variant="small"
              color="muted"
              isNumeric
              maxFontSizeMultiplier={1.2}
            >
              {score}
            </AppText>
          ))}
        </Column>
        <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={CHART_HEIGHT}>
            {[0, 1].map(y => (
              <Line
                key={y}
                x1={getX(0)}
                x2={getX(1)}
                y1={getY(y)}
                y2={getY(y)}
                stroke={colors.border}
                strokeDasharray={[3, 4]}
              />
            ))}
            {lines.map(points => {
              const [first, last] = [points[0], points[points.length - 1]];
              return (
                <G key={first.x}>
                  <Polygon
                    points={formatPoints([{ x: first.x, y: 1 }, ...points, { x: last.x, y: 1 }])}
                    fill={colors.accent}
                    fillOpacity={0.1}
                  />
                  <Polyline
                    points={formatPoints(points)}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                  <Circle cx={getX(last.x)} cy={getY(last.y)} r={5} fill={colors.accent} />
                </G>
              );
            })}
          </Svg>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { flex: 1, height: CHART_HEIGHT, overflow: 'hidden' } });
