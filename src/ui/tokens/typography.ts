/** One family per weight: Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The largest factor that the phone's text size setting applies. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 22, lineHeight: 27, weight: 'bold', maxScale: 1.6 },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 'semibold', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The text scale limit inside fixed geometry, such as a calendar cell or the progress ring. */
export const COMPACT_MAX_SCALE = 1.2;
