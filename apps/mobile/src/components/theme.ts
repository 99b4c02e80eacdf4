import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0a0a0a',
  card: '#18181b',
  raised: '#27272a',
  border: '#27272a',
  outline: '#71717a',
  inactive: '#3f3f46',
  text: '#fafafa',
  muted: '#a1a1aa',
  onAccent: '#0a0a0a',
  accent: '#f4743b',
  green: '#22c55e',
  amber: '#fbbf24',
  red: '#f43f5e',
  /** `red` is below 4.5:1 as text on tinted and raised surfaces. */
  redText: '#fb7185',
  info: '#7dd3fc',
  indigo: '#6366f1',
  slate: '#64748b',
  scrim: '#000000b3',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** A text colour with the tinted surface that it sits on. */
export const tones = {
  neutral: { color: 'muted', backgroundColor: colors.raised },
  accent: { color: 'accent', backgroundColor: '#f4743b1f' },
  green: { color: 'green', backgroundColor: '#22c55e1f' },
  amber: { color: 'amber', backgroundColor: '#fbbf241f' },
  red: { color: 'redText', backgroundColor: '#f43f5e1f' },
  info: { color: 'info', backgroundColor: '#7dd3fc1f' },
} as const satisfies Record<string, { color: ColorName; backgroundColor: string }>;
export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { control: 12, card: 16, pill: 999 } as const;
export const sizes = { control: 48, touchTarget: 44, maxContentWidth: 480 } as const;

export const fonts = {
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
} as const;

/** Limits on the system text size. iOS goes up to 3.6 times, where a title fills the screen. */
export const maxFontScales = { body: 2, headline: 1.5 } as const;

export const textVariants = {
  display: {
    fontFamily: fonts.condensed,
    fontSize: 56,
    lineHeight: 60,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.condensed, fontSize: 32, lineHeight: 39 },
  heading: { fontFamily: fonts.condensed, fontSize: 24, lineHeight: 28 },
  figure: {
    fontFamily: fonts.condensed,
    fontSize: 23,
    lineHeight: 28,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;
