import type { NativeStackNavigationOptions } from 'expo-router';
import { useDependencies } from '../dependencies';
import { fonts } from '../ui/tokens';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    title: '',
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.semiBold, fontSize: 17 },
    ...useDependencies().navigationChrome.headerOptions,
  };
}
