import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const radii = { field: 14, card: 20, hero: 24, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

export const fonts = {
  display: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
};

const display: TextStyle = { fontFamily: fonts.display, textTransform: 'uppercase' };

export const typography = {
  hero: { ...display, fontSize: 56, lineHeight: 58 },
  title: { ...display, fontSize: 40, lineHeight: 44 },
  headline: { ...display, fontSize: 32, lineHeight: 36 },
  section: { ...display, fontSize: 24, lineHeight: 28 },
  /** Times, prices and counts, whose units keep their case. */
  figure: { fontFamily: fonts.display, fontSize: 24, lineHeight: 28 },
  name: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
