import { createContext, useContext } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export { darkColors, lightColors, type ColorName, type Colors } from './colors';

export const fonts = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.condensedBold, fontSize: 34, lineHeight: 41 },
  heading: { fontFamily: fonts.condensed, fontSize: 24, lineHeight: 29 },
  section: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
  number: {
    fontFamily: fonts.condensedBold,
    fontSize: 24,
    lineHeight: 29,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export const radius = { small: 8, medium: 12, large: 20, pill: 999 };

export const sizes = { pageMargin: 16, button: 52, touchTarget: 44 };

/** Fixes the palette of a subtree, such as a card that is dark in both themes. */
export const ColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return useContext(ColorsContext) ?? systemColors;
}
