import { DUTY_STATUSES } from '../../domain/hos/limits';
import type { DayLog } from '../../domain/logbook/dayLog';
import { getDayFraction, getRowCenter, listHourMarks } from '../../domain/logbook/gridLayout';
import { getWallTime } from '../../domain/logDay';
import { formatDuration, HOUR_SECONDS, type UnixSeconds } from '../../domain/time';
import { html, type Html } from './html';

const WIDTH = 740;
const LEFT = 72;
const TOP = 20;
const PLOT_WIDTH = 616;
const ROW_HEIGHT = 32;
const BOTTOM = TOP + DUTY_STATUSES.length * ROW_HEIGHT;
const ROW_NAMES = { OFF: 'Off Duty', SB: 'Sleeper', D: 'Driving', ON: 'On Duty' };
const QUARTER_HOUR_SECONDS = HOUR_SECONDS / 4;

function getHourLabel(instant: UnixSeconds, timezone: string): string {
  const hour = Number(getWallTime(instant, timezone).slice(0, 2));
  return { 0: 'Mid', 12: 'Noon' }[hour] ?? String(hour % 12);
}

/** Draws the graph grid of 49 CFR 395.8(g), with every hour labelled and quarter-hour ticks. */
export function renderGridSvg({ range, segments, totals }: DayLog, timezone: string): Html {
  const getX = (instant: UnixSeconds): string =>
    (LEFT + getDayFraction(instant, range) * PLOT_WIDTH).toFixed(1);
  const getY = (status: keyof typeof ROW_NAMES): number => TOP + getRowCenter(status) * ROW_HEIGHT;
  const hourMarks = listHourMarks(range, timezone);
  const hours = hourMarks.map(
    ({ instant }) =>
      html`<path class="rule" d="M${getX(instant)} ${TOP}V${BOTTOM}" />
        <text x="${getX(instant)}" y="${TOP - 6}" text-anchor="middle"
          >${getHourLabel(instant, timezone)}</text
        >`,
  );
  const ticks = hourMarks
    .slice(0, -1)
    .flatMap(({ instant }) =>
      [1, 2, 3].map(
        quarter => `M${getX(instant + quarter * QUARTER_HOUR_SECONDS)} 0v${quarter === 2 ? 9 : 5}`,
      ),
    )
    .join('');
  const rows = DUTY_STATUSES.map(
    status =>
      html`<g transform="translate(0 ${getY(status) - ROW_HEIGHT / 2})">
        <rect class="rule" x="${LEFT}" width="${PLOT_WIDTH}" height="${ROW_HEIGHT}" />
        <path class="rule" d="${ticks}" />
        <text class="row" y="20">${ROW_NAMES[status]}</text>
        <text class="row" x="${WIDTH}" y="20" text-anchor="end"
          >${formatDuration(totals[status])}</text
        >
      </g>`,
  );
  const lines = segments.map((segment, index) => {
    const previous = segments[index - 1];
    const connectorY = getY(previous?.end === segment.start ? previous.status : segment.status);
    const className = segment.event.payload.specialCategory ? 'status dashed' : 'status';
    return html`<path
        class="connector"
        d="M${getX(segment.start)} ${connectorY}V${getY(segment.status)}"
      />
      <path
        class="${className}"
        d="M${getX(segment.start)} ${getY(segment.status)}H${getX(segment.end)}"
      />`;
  });
  return html`<svg viewBox="0 0 ${WIDTH} ${BOTTOM + 2}">${hours}${rows}${lines}</svg>`;
}
