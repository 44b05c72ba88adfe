import type { DailySafetyScore } from '../../api/generated/endpoints';

export type ScoreBand = 'excellent' | 'good' | 'fair' | 'poor' | 'none';

export const PERFECT_SCORE = 100;
/** The server gives no score below this distance. */
export const MINIMUM_SCORED_KM = 100;

export function getScoreBand(score: number | undefined): ScoreBand {
  if (score === undefined) {
    return 'none';
  }
  if (score >= 95) {
    return 'excellent';
  }
  if (score >= 80) {
    return 'good';
  }
  return score >= 60 ? 'fair' : 'poor';
}

/** `x` and `y` are fractions of the chart's width and height, from its top left. */
export type ChartPoint = { x: number; y: number };

/** Returns the bottom of the chart's axis: a multiple of 10 below the lowest score, and at most 80. */
export function getChartMinimum(history: DailySafetyScore[]): number {
  const lowestScore = Math.min(...history.map(day => day.score ?? PERFECT_SCORE));
  return Math.max(0, Math.min(80, Math.floor((lowestScore - 1) / 10) * 10));
}

/** Returns one line for each run of consecutive days that have a score. */
export function listChartLines(history: DailySafetyScore[]): ChartPoint[][] {
  const scoreRange = PERFECT_SCORE - getChartMinimum(history);
  const lines: ChartPoint[][] = [];
  history.forEach(({ score }, index) => {
    if (score === undefined) {
      return;
    }
    if (history[index - 1]?.score === undefined) {
      lines.push([]);
    }
    lines[lines.length - 1].push({
      x: index / (history.length - 1),
      y: (PERFECT_SCORE - score) / scoreRange,
    });
  });
  return lines;
}
