export const LIGHT_COLORS = {
  background: '#F8F5F0',
  surface: '#FFFFFF',
  text: '#1E2422',
  textMuted: '#5C6561',
  border: '#E6E1D8',
  inputBorder: '#858D89',
  primary: '#0F6B5C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF0EB',
  error: '#B3261E',
  errorContainer: '#FCE8E6',
  warning: '#7F5200',
  warningContainer: '#FDF0D5',
  scrim: 'rgba(18, 22, 21, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#121615',
  surface: '#1D2321',
  text: '#ECF0EE',
  textMuted: '#A2ADA8',
  border: '#2F3835',
  inputBorder: '#717C77',
  primary: '#63D3BB',
  onPrimary: '#06251F',
  primaryContainer: '#173A33',
  error: '#FFB4AB',
  errorContainer: '#45201C',
  warning: '#F2C46B',
  warningContainer: '#3B2F12',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background pairs that meet AA contrast in both themes. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'background' },
  info: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  medium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** A title is large already, and beyond this scale a word such as "Upcoming" outgrows a small phone. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.5 };

/** The size of `1rem` in a browser with default settings. */
export const DEFAULT_ROOT_FONT_SIZE = 16;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, input: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const INLINE_LAYOUT_MIN_WIDTH = 280;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const CONTENT_MAX_WIDTH = 640;
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';
