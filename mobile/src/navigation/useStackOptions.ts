import type { NativeStackNavigationOptions } from 'expo-router';
import { useDependencies } from '../dependencies';
import { useTheme } from '../ui/theme';
import { fonts } from '../ui/tokens';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    title: '',
    // On iOS a native stack decides the status bar's style, and a StatusBar component has no effect.
    statusBarStyle: useTheme().isDark ? 'light' : 'dark',
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.semiBold, fontSize: 17 },
    ...useDependencies().navigationChrome.headerOptions,
  };
}
