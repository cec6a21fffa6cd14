import { useColorScheme } from 'react-native';

const ACCENT = '#D3F54A';
/** The colour of text on the accent and on artwork, in both themes. */
const INK = '#111316';

const darkColors = {
  background: '#0B0C0E',
  surface: '#17191C',
  surfaceElevated: '#24272B',
  border: '#2A2D32',
  text: '#F6F7F4',
  textSecondary: '#A0A5AD',
  accent: ACCENT,
  ink: INK,
  onInk: '#F6F7F4',
  success: ACCENT,
  warning: '#FFC53D',
  /** Like the accent, a fill with ink on it in both themes. */
  warningFill: '#FFC53D',
  warningSurface: '#282213',
  danger: '#FF7A70',
  dangerSurface: '#28191A',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...darkColors,
  background: '#F6F6F2',
  surface: '#FFFFFF',
  surfaceElevated: '#E9EAE4',
  border: '#DEDFD8',
  text: INK,
  textSecondary: '#5C616A',
  success: '#3B6B00',
  warning: '#8A5A00',
  warningSurface: '#FBEFD2',
  danger: '#C0281E',
  dangerSurface: '#FBE6E2',
};

const darkTheme = { isDark: true, colors: darkColors };
const lightTheme = { isDark: false, colors: lightColors };

export function useTheme(): { isDark: boolean; colors: Colors } {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
