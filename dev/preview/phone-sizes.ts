/** Screen sizes and safe area insets, in points. */
export const PHONE_SIZES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

export type PhoneSize = keyof typeof PHONE_SIZES;
