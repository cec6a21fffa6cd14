import { router, useCanGoBack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';

/** The `headerRight` of a root-level screen, which has no screen to go back to when a link opens it. */
export function useExitButton(): ReactNode {
  return useCanGoBack() ? null : <IconButton icon={X} label="Close" onPress={() => router.replace('/')} />;
}
