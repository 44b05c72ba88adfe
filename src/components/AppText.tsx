import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { typography, type ColorName, type Tone } from '../theme/tokens';

export type TextVariant = keyof typeof typography;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** The foreground of a tinted surface. It takes precedence over `color`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Uses tabular figures, so that a running clock keeps its width. */
  isNumeric?: boolean;
};

export function AppText(props: Props): ReactNode {
  const { variant = 'body', color = 'text', tone, align, isNumeric, style, ...textProps } = props;
  const { colors, tones } = useTheme();
  const themedStyle: TextStyle = {
    color: tone ? tones[tone].foreground : colors[color],
    textAlign: align,
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    flexShrink: 1,
  };
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[typography[variant], themedStyle, style]}
    />
  );
}
