import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1a1a1a',
  surface: '#2a2a2a',
  surfaceRaised: '#333333',
  surfacePressed: '#404040',
  border: '#444444',
  divider: '#353535',
  backdrop: '#000000',
  transparent: 'transparent',

  textPrimary: '#ffffff',
  textSecondary: '#aaaaaa',
  textDisabled: '#858585',
  textOnAccent: '#111111',

  primary: '#4caf50',
  primaryMuted: '#355a37',
  primarySurface: '#27412a',
  secondary: '#ff9800',
  success: '#6fd173',
  warning: '#ffb366',
  danger: '#ff8585',
  link: '#81b0ff',
  logoInk: '#12200f',

  // The white panels that a customer scans or receives: QR, poster, receipt.
  paper: '#ffffff',
  ink: '#111111',
  inkSecondary: '#555555',
} as const;

export type ColorName = keyof typeof colors;

/** A status colour, and its 15% tint for the background behind it. */
export const tones = {
  success: { color: colors.success, tint: '#4caf5026' },
  warning: { color: colors.warning, tint: '#ff980026' },
  danger: { color: colors.danger, tint: '#ff525226' },
  info: { color: colors.link, tint: '#81b0ff26' },
  neutral: { color: colors.textSecondary, tint: '#ffffff14' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { badge: 8, control: 12, panel: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  field: 54,
  icon: 20,
  iconSmall: 16,
  /** A safe area lower than this gets tighter layouts. */
  compactHeight: 700,
} as const;

export const shadows = { floating: '0 6px 20px #00000080' } as const;

export const PRESSED_OPACITY = 0.7;

/** The `maxFontSizeMultiplier` of text that has no room to wrap or scroll. */
export const MAX_TIGHT_FONT_SCALE = 1.15;

// Line heights leave room for Devanagari marks above and below the letters.
export const typography = {
  amount: {
    fontSize: 44,
    lineHeight: 54,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  display: { fontSize: 32, lineHeight: 44, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  labelMedium: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
