import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { BadgeCode } from '../../../api/generated/endpoints';
import { badgeColors } from '../../../theme/badgeColors';
import { useTheme } from '../../../theme/ThemeContext';

const HEXAGON_PATH = 'M28 2 52 15.5v29L28 58 4 44.5v-29Z';
const HIGHLIGHT_PATH = 'M28 7.5 47 18.3v23.4L28 52.5 9 41.7V18.3Z';

/** Each glyph is drawn on a 24-unit square, and filled with the even-odd rule. */
const GLYPH_PATHS: Record<BadgeCode, string> = {
  firstDvir:
    'M9 1h6v4H9ZM6 3h1.5v3.5h9V3H18a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2Zm.8 11.7 3.8 3.8 6.6-6.6-1.6-1.6-5 5-2.2-2.2Z',
  streak7:
    'M11 1c5 2 9 8 9 14a8 8 0 0 1-16 0C4 9 12 8 11 1Zm1.5 12c0 3-3.5 3-3.5 5.5a3 3 0 0 0 6 0c0-2-1-4.5-2.5-5.5Z',
  modules5: 'M12 3 24 9v8h-1.8V9.9L12 15 0 9ZM5 13.5l7 3.5 7-3.5V18l-7 3.5L5 18Z',
  streak30: 'M1 6l6 5 5-8 5 8 6-5-2.5 12h-17ZM3.5 19.5h17V22h-17Z',
  distance10000: 'M8 2h8l7 20H1Zm3.3 2v3h1.4V4Zm-.2 5.5v4h1.8v-4Zm-.2 6.5v4.5h2.2V16Z',
};

type Props = { code: BadgeCode; isEarned: boolean; size?: number };

/** A decorative hexagonal badge, grey until it is earned. */
export function BadgeArt({ code, isEarned, size = 56 }: Props): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const fill = isEarned ? `url(#${gradientId})` : colors.border;
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * 60) / 56} viewBox="0 0 56 60">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={badgeColors[code].start} />
            <Stop offset="1" stopColor={badgeColors[code].end} />
          </LinearGradient>
        </Defs>
        <Path d={HEXAGON_PATH} fill={fill} stroke={fill} strokeWidth={4} strokeLinejoin="round" />
        {isEarned && (
          <Path
            d={HIGHLIGHT_PATH}
            fill="none"
            stroke={colors.onHero}
            strokeOpacity={0.3}
            strokeLinejoin="round"
          />
        )}
        <Path
          d={GLYPH_PATHS[code]}
          transform="translate(16 18)"
          fillRule="evenodd"
          fill={isEarned ? colors.onHero : colors.muted}
          fillOpacity={isEarned ? 1 : 0.65}
        />
      </Svg>
    </View>
  );
}
