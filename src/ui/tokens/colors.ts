export const LIGHT_COLORS = {
  canvas: '#FBF8F3',
  card: '#FFFFFF',
  fill: '#F1EDE5',
  outline: '#E6E1D7',
  text: '#1E2926',
  textMuted: '#5C6863',
  primary: '#126A57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEFE6',
  accent: '#F3C39B',
  accentContainer: '#FCEEDF',
  info: '#2F6690',
  infoContainer: '#E5EFF7',
  caution: '#87500D',
  cautionContainer: '#FBEACB',
  error: '#AE342D',
  errorContainer: '#FBE4E0',
  taken: '#1B8269',
  late: '#E9A63F',
  missed: '#DB6355',
  skipped: '#A3ADA8',
  /** A glyph on `late`, `missed` or `skipped`. */
  onStatus: '#1E2926',
  /** The selected segment of a control whose track is `fill`. */
  raised: '#FFFFFF',
  /** The border of a text input, which must show on `card` as well as on `canvas`. */
  fieldOutline: '#DAD4C8',
  scrim: 'rgba(17, 25, 23, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: '#111917',
  card: '#1B2522',
  fill: '#26322E',
  outline: '#2E3B37',
  text: '#EEF3F0',
  textMuted: '#A2B0AA',
  primary: '#6FD3B4',
  onPrimary: '#08251D',
  primaryContainer: '#173A31',
  accent: '#C98F5E',
  accentContainer: '#382A1D',
  info: '#93C2E8',
  infoContainer: '#1B2E3D',
  caution: '#F2C072',
  cautionContainer: '#3B2D13',
  error: '#F59C92',
  errorContainer: '#41211E',
  taken: '#4FC3A1',
  late: '#E9A63F',
  missed: '#DB6355',
  skipped: '#6F7C77',
  onStatus: '#111917',
  raised: '#3B4A45',
  fieldOutline: '#46554F',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

/** Pairs of a tinted background and the foreground that is legible on it. */
export const TINTS = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accentContainer', foreground: 'caution' },
  info: { background: 'infoContainer', foreground: 'info' },
  caution: { background: 'cautionContainer', foreground: 'caution' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'fill', foreground: 'textMuted' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tint = keyof typeof TINTS;
