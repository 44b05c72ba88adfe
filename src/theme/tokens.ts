import type { DutyStatus } from '../api/generated/endpoints';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { input: 12, card: 16, sheet: 28, pill: 999 } as const;
export const MINIMUM_TARGET_SIZE = 48;

export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;

const lightColors = {
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  background: '#F5F6FA',
  card: '#FFFFFF',
  text: '#0F172A',
  muted: '#5B6B82',
  border: '#E2E8F0',
  success: '#15803D',
  warning: '#B45309',
  bronze: '#B45309',
  danger: '#DC2626',
  /** The fill of SOS and of count badges, under white text in both themes. */
  alarm: '#DC2626',
  heroStart: '#2563EB',
  heroEnd: '#152D5E',
  onHero: '#FFFFFF',
  onHeroMuted: '#E6EEFF',
  heroOverlay: 'rgba(255, 255, 255, 0.16)',
  heroWarning: '#FBBF24',
  heroDanger: '#FCA5A5',
  heroSuccess: '#4ADE80',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  primary: '#60A5FA',
  onPrimary: '#0B1320',
  accent: '#60A5FA',
  background: '#0B1320',
  card: '#1A2438',
  text: '#FFFFFF',
  muted: '#94A3B8',
  border: '#2E3B52',
  success: '#4ADE80',
  warning: '#FBBF24',
  bronze: '#D0793B',
  danger: '#F87171',
};

const lightTones = {
  neutral: { background: '#EAEEF4', foreground: '#475569' },
  info: { background: '#DBEAFE', foreground: '#1D4ED8' },
  success: { background: '#DCFCE7', foreground: '#166534' },
  warning: { background: '#FEF3C7', foreground: '#92400E' },
  danger: { background: '#FEE2E2', foreground: '#B91C1C' },
  violet: { background: '#EDE9FE', foreground: '#6D28D9' },
  cyan: { background: '#CFFAFE', foreground: '#155E75' },
};

const darkTones: typeof lightTones = {
  neutral: { background: '#2A364D', foreground: '#CBD5E1' },
  info: { background: '#1B3564', foreground: '#93C5FD' },
  success: { background: '#14432A', foreground: '#86EFAC' },
  warning: { background: '#46320F', foreground: '#FCD34D' },
  danger: { background: '#501D22', foreground: '#FCA5A5' },
  violet: { background: '#35256B', foreground: '#C4B5FD' },
  cyan: { background: '#123F4D', foreground: '#67E8F9' },
};

export type ColorName = keyof typeof lightColors;
export type Tone = keyof typeof lightTones;
export type Spacing = keyof typeof spacing;

/** `line` draws the grid; `fill` is dark enough for white text. */
export const dutyColors: Record<DutyStatus, { line: string; fill: string; tone: Tone }> = {
  OFF: { line: '#64748B', fill: '#475569', tone: 'neutral' },
  SB: { line: '#7C3AED', fill: '#7C3AED', tone: 'violet' },
  D: { line: '#16A34A', fill: '#15803D', tone: 'success' },
  ON: { line: '#D97706', fill: '#B45309', tone: 'warning' },
};

export type Theme = { isDark: boolean; colors: typeof lightColors; tones: typeof lightTones };

export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };
