import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { DUTY_STATUSES } from '../../domain/hos/limits';
import { getDayFraction, getRowCenter, listHourMarks } from '../../domain/logbook/gridLayout';
import { getGridTotals, type TimelineSegment } from '../../domain/logbook/timeline';
import { formatDuration, type TimeRange } from '../../domain/time';
import { useTheme } from '../../theme/ThemeContext';
import { dutyColors, fonts } from '../../theme/tokens';

const WIDTH = 334;
const LEFT = 32;
const TOP = 20;
const PLOT_WIDTH = 260;
const ROW_HEIGHT = 30;
const PLOT_HEIGHT = 4 * ROW_HEIGHT;
const HEIGHT = TOP + PLOT_HEIGHT + 2;

type Props = {
  day: TimeRange;
  timezone: string;
  /** Clipped to `day`. */
  segments: TimelineSegment[];
  /** Clipped to `day`. */
  violations?: TimeRange[];
  /** Draws in the text colour alone, for the roadside report. */
  isMonochrome?: boolean;
};

/** The graph grid of 49 CFR 395.8(g), with each status's total. */
export function DutyGrid({
  day,
  timezone,
  segments,
  violations = [],
  isMonochrome,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const hourMarks = useMemo(() => listHourMarks(day, timezone), [day, timezone]);
  const totals = getGridTotals(segments, day);
  const getX = (instant: number): number => LEFT + getDayFraction(instant, day) * PLOT_WIDTH;
  const getY = ({ status }: Pick<TimelineSegment, 'status'>): number =>
    TOP + getRowCenter(status) * ROW_HEIGHT;
  const label = {
    fontFamily: fonts.semibold,
    fontSize: 11,
    fill: isMonochrome ? colors.text : colors.muted,
  };
  const gridColor = isMonochrome ? colors.muted : colors.border;
  const description = DUTY_STATUSES.map(
    status => `${t(`common.statuses.${status}`)} ${formatDuration(totals[status])}`,
  ).join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.grid}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {violations.map(({ start, end }, index) => (
          <Rect
            key={index}
            x={getX(start)}
            y={TOP}
            width={Math.max(2, getX(end) - getX(start))}
            height={PLOT_HEIGHT}
            fill={tones.danger.background}
            stroke={colors.danger}
          />
        ))}
        {hourMarks.map(({ instant, label: text }) => (
          <Fragment key={instant}>
            <Line
              x1={getX(instant)}
              x2={getX(instant)}
              y1={TOP}
              y2={TOP + PLOT_HEIGHT}
              stroke={gridColor}
              strokeWidth={text ? 1 : 0.5}
            />
            {text ? (
              <Text {...label} x={getX(instant)} y={TOP - 7} textAnchor="middle">
                {text}
              </Text>
            ) : null}
          </Fragment>
        ))}
        {DUTY_STATUSES.map(status => (
          <Fragment key={status}>
            <Rect
              x={LEFT}
              y={getY({ status }) - ROW_HEIGHT / 2}
              width={PLOT_WIDTH}
              height={ROW_HEIGHT}
              fill="none"
              stroke={gridColor}
            />
            <Text {...label} x={0} y={getY({ status }) + 4}>
              {status}
            </Text>
            <Text {...label} x={WIDTH} y={getY({ status }) + 4} textAnchor="end" fill={colors.text}>
              {formatDuration(totals[status])}
            </Text>
          </Fragment>
        ))}
        {segments.map((segment, index) => {
          const previous = segments[index - 1];
          const isDashed = segment.event.payload.specialCategory !== undefined;
          return (
            <Fragment key={segment.start}>
              {previous?.end === segment.start && (
                <Line
                  x1={getX(segment.start)}
                  x2={getX(segment.start)}
                  y1={getY(previous)}
                  y2={getY(segment)}
                  stroke={label.fill}
                  strokeWidth={1.5}
                />
              )}
              <Line
                x1={getX(segment.start)}
                x2={getX(segment.end)}
                y1={getY(segment)}
                y2={getY(segment)}
                stroke={isMonochrome ? colors.text : dutyColors[segment.status].line}
                strokeWidth={4}
                strokeLinecap={isDashed ? 'butt' : 'round'}
                strokeDasharray={isDashed ? [4, 3] : undefined}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
