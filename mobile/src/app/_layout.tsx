import type { CurrentUser } from '@gym/contract/users';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useGetMeQuery } from '../api/authApi';
import { useDependencies } from '../dependencies';
import { usePendingSignOut } from '../features/auth/usePendingSignOut';
import { useErrorReportDelivery } from '../features/monitoring/useErrorReportDelivery';
import { useIsUpdateRequired } from '../features/update/useIsUpdateRequired';
import { RootProviders } from '../navigation/RootProviders';
import { useStackOptions } from '../navigation/useStackOptions';
import { useAppSelector } from '../store/hooks';
import { useRefetchTriggers } from '../store/useRefetchTriggers';
import { useTheme } from '../ui/theme';

export { ErrorScreen as ErrorBoundary } from '../features/monitoring/ErrorScreen';

type EntryRoute = 'update-required' | 'sign-in' | 'suspended' | 'onboarding' | '(member)';

/** The one top-level route that this user may see. */
function getEntryRoute(user: CurrentUser | null, isUpdateRequired: boolean): EntryRoute {
  if (isUpdateRequired) {
    return 'update-required';
  }
  if (!user) {
    return 'sign-in';
  }
  if (user.isSuspended) {
    return 'suspended';
  }
  return user.isOnboarded ? '(member)' : 'onboarding';
}

export default function RootLayout(): ReactNode {
  const { sheetOptions, SheetFrame } = useDependencies().navigationChrome;
  const { colors } = useTheme();
  const stackOptions = useStackOptions();
  const user = useAppSelector((state) => state.auth.user);
  const entryRoute = getEntryRoute(user, useIsUpdateRequired());

  useGetMeQuery(undefined, { skip: user === null });
  useRefetchTriggers();
  usePendingSignOut();
  useErrorReportDelivery();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <RootProviders>
      <Stack
        screenOptions={stackOptions}
        screenLayout={({ route, children }) =>
          route.name === 'options' ? <SheetFrame>{children}</SheetFrame> : children
        }
      >
        <Stack.Protected guard={entryRoute === '(member)'} redirectTo={entryRoute}>
          <Stack.Screen name="(member)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === 'onboarding'} redirectTo={entryRoute}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === 'suspended'} redirectTo={entryRoute}>
          <Stack.Screen name="suspended" />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === 'sign-in'} redirectTo={entryRoute}>
          <Stack.Screen name="sign-in" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === '(member)' || entryRoute === 'onboarding'} redirectTo={entryRoute}>
          <Stack.Screen name="activation" />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === 'update-required'} redirectTo={entryRoute}>
          <Stack.Screen name="update-required" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null} redirectTo={entryRoute}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Screen name="terms" />
        <Stack.Screen
          name="options"
          options={{ headerShown: false, contentStyle: { backgroundColor: colors.surface }, ...sheetOptions }}
        />
      </Stack>
    </RootProviders>
  );
}
