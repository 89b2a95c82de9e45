export const colors = {
  page: '#f7faf8',
  card: '#ffffff',
  divider: '#e5efe8',
  cardBorder: '#d5eedd',
  inputBorder: '#7c9486',
  text: '#0f172a',
  secondaryText: '#475569',
  placeholder: '#64748b',
  primary: '#047857',
  onPrimary: '#ffffff',
  primaryTint: '#dcfce7',
  primaryOutline: '#86efac',
  /** For rings, bars and illustrations. White text on it fails WCAG AA. */
  brand: '#43b05c',
  danger: '#b91c1c',
  warning: '#b45309',
  summary: '#1e293b',
  summaryTile: '#334155',
  summaryTrack: '#475569',
  summaryText: '#f5fef2',
  summarySecondaryText: '#cbd5e1',
  figure: '#fbbf24',
  protein: '#a78bfa',
  carb: '#fbbf24',
  fat: '#43b05c',
  sky: '#7dd3fc',
  scrim: 'rgba(15, 23, 42, 0.45)',
} as const;

export const tones = {
  success: { text: '#047857', tint: '#dcfce7' },
  warning: { text: '#b45309', tint: '#fff7ed' },
  danger: { text: '#b91c1c', tint: '#fee2e2' },
  info: { text: '#0c4a6e', tint: '#e0f2fe' },
  neutral: { text: '#475569', tint: '#f1f5f9' },
} as const;

export const fonts = {
  regular: 'Literata-Regular',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 56 },
  figure: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const spacing = { xs: 6, sm: 10, card: 12, md: 16, lg: 24, xl: 32 } as const;
export const radii = { input: 12, button: 14, card: 16, pill: 999 } as const;
export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raised: '0 6px 14px rgba(4, 120, 87, 0.3)',
} as const;

export const TOUCH_TARGET = 44;

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;
export type TextVariant = keyof typeof typography;
