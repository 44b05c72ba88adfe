import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fonts, type Theme } from './tokens';

export function buildPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.semibold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.info.background,
      secondaryContainer: tones.info.background,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      surfaceDisabled: tones.neutral.background,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      onSurfaceDisabled: tones.neutral.foreground,
      outline: colors.border,
      error: colors.danger,
    },
  };
}

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, card, text, border, alarm } = colors;
  return {
    dark: isDark,
    colors: { primary, background, card, text, border, notification: alarm },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
