import type { ReactNode } from 'react';
import { G, Line, Path, Rect, Text } from 'react-native-svg';
import { convertFromKm } from '../../../src/domain/distance';
import { getDistanceKm } from '../../../src/domain/geo/position';
import { fonts } from '../../../src/theme/tokens';
import type { Projection, Size } from './projection';
import { Towns } from './Towns';

const PALETTES = {
  light: { land: '#E7EEE6', line: '#FFFFFF', town: '#B3C6B6', label: '#55655A' },
  dark: { land: '#14202F', line: '#1E2D41', town: '#364B67', label: '#8FA1B8' },
};
const SCALE_BAR_MAXIMUM_WIDTH = 90;

type Props = { projection: Projection; size: Size; isDark: boolean };

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= value) ?? 1);
}

function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const first = Math.ceil(minimum / step);
  return Array.from(
    { length: Math.floor(maximum / step) - first + 1 },
    (_, index) => (first + index) * step,
  );
}

/** Draws meridians, parallels, towns and a scale bar in place of tiles. */
export function Basemap({ projection, size: { width, height }, isDark }: Props): ReactNode {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const northWest = projection.toPosition({ x: 0, y: 0 });
  const southEast = projection.toPosition({ x: width, y: height });
  const stepDegrees = roundToStep((southEast.lon - northWest.lon) / 5);
  const maximumBarKm = getDistanceKm(
    projection.toPosition({ x: 0, y: height / 2 }),
    projection.toPosition({ x: SCALE_BAR_MAXIMUM_WIDTH, y: height / 2 }),
  );
  const maximumBarMiles = convertFromKm(maximumBarKm, 'mi');
  const barMiles = roundToStep(maximumBarMiles);
  const barWidth = (SCALE_BAR_MAXIMUM_WIDTH * barMiles) / maximumBarMiles;
  return (
    <>
      <Rect width={width} height={height} fill={palette.land} />
      <G stroke={palette.line} strokeWidth={1}>
        {listMultiples(stepDegrees, northWest.lon, southEast.lon).map(lon => {
          const { x } = projection.toPoint({ lat: 0, lon });
          return <Line key={lon} x1={x} x2={x} y1={0} y2={height} />;
        })}
        {listMultiples(stepDegrees, southEast.lat, northWest.lat).map(lat => {
          const { y } = projection.toPoint({ lat, lon: 0 });
          return <Line key={lat} x1={0} x2={width} y1={y} y2={y} />;
        })}
      </G>
      <Towns projection={projection} size={{ width, height }} color={palette.town} />
      <Path d={`M14 14v5h${barWidth}v-5`} fill="none" stroke={palette.label} strokeWidth={1.5} />
      <Text x={barWidth + 20} y={20} fill={palette.label} fontFamily={fonts.semibold} fontSize={10}>
        {`${barMiles} mi`}
      </Text>
    </>
  );
}
