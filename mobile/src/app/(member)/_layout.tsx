import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useOutboxDelivery } from '../../features/chat/useOutboxDelivery';
import { useDoorQuickAction } from '../../features/door/useDoorQuickAction';
import { useLiveConnection } from '../../features/live/useLiveConnection';
import { usePushNotifications } from '../../features/notifications/usePushNotifications';
import { RoleGate } from '../../navigation/RoleGate';
import { useStackOptions } from '../../navigation/useStackOptions';

// A deep link opens its screen above the tabs, so that back leads Home.
export const unstable_settings = { anchor: '(tabs)' };

/** Routes that draw their own top edge. Any other route is pushed under the stack header. */
const ROUTE_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  '(tabs)': { headerShown: false },
  'sessions/[id]': { headerShown: false },
  door: { headerShown: false, animation: 'fade_from_bottom' },
  'image-viewer': { headerShown: false, animation: 'fade', statusBarStyle: 'light' },
};

export default function MemberLayout(): ReactNode {
  const stackOptions = useStackOptions();
  useLiveConnection();
  useOutboxDelivery();
  usePushNotifications();
  useDoorQuickAction();

  return (
    <Stack
      screenOptions={({ route }) => ({ ...stackOptions, ...ROUTE_OPTIONS[route.name] })}
      screenLayout={({ route, children }) => <RoleGate routeName={route.name}>{children}</RoleGate>}
    />
  );
}
