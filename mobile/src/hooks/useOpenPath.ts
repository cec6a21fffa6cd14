import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

const TAB_PATH_PATTERN = /^\/(timetable|feed|shop|profile)?(\?|$)/;

/**
 * Opens `path` whichever screen is on top, as a push or a quick action must. `navigate` alone would stack a second tab
 * bar on a pushed screen, and a second member stack on a root route such as the options sheet.
 */
export function useOpenPath(): (path: string) => void {
  // The imported router throws during the first render, which is when a push or a quick action launches the app.
  const router = useRouter();
  const navigation = useNavigation();

  return useCallback(
    (path) => (TAB_PATH_PATTERN.test(path) || !navigation.isFocused() ? router.dismissTo(path) : router.navigate(path)),
    [navigation, router],
  );
}
