export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = SPACING.xl;

export const RADII = { tile: 12, field: 14, card: 20, panel: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const DURATIONS_MS = { fast: 120, medium: 200, slow: 280 } as const;

export const CARD_SHADOW = '0px 2px 10px rgba(30, 41, 38, 0.06)';

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
