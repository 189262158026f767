import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens/colors';

export type ColorScheme = 'light' | 'dark';

const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Returns a hook that yields the style sheet for the current colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (stylesByScheme[scheme] ??= StyleSheet.create(createStyles(COLORS_BY_SCHEME[scheme])));
  return function useStyles() {
    return getStyles(useContext(ColorSchemeContext));
  };
}
