import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';

export type DoorActionName =
  | 'open'
  | 'retry'
  | 'requestPermission'
  | 'openAppSettings'
  | 'openBluetoothSettings'
  | 'openLocationSettings'
  | 'renew'
  | 'getMembership'
  | 'messageReception';

interface DoorActionsProps {
  actionNames: DoorActionName[];
  onStartAttempt: () => void;
  onRequestPermission: () => void;
}

function openMemberships(): void {
  router.dismissTo({ pathname: '/shop', params: { tab: 'memberships' } });
}

export function DoorActions({ actionNames, onStartAttempt, onRequestPermission }: DoorActionsProps): ReactNode {
  const { bluetoothClient } = useDependencies();

  const actions: Record<DoorActionName, { title: string; onPress: () => void }> = {
    open: { title: 'Open door', onPress: onStartAttempt },
    retry: { title: 'Try again', onPress: onStartAttempt },
    requestPermission: { title: 'Continue', onPress: onRequestPermission },
    openAppSettings: { title: 'Open Settings', onPress: () => bluetoothClient.openSettings('app') },
    openBluetoothSettings: { title: 'Open Settings', onPress: () => bluetoothClient.openSettings('bluetooth') },
    openLocationSettings: { title: 'Open Settings', onPress: () => bluetoothClient.openSettings('location') },
    renew: { title: 'Renew membership', onPress: openMemberships },
    getMembership: { title: 'Get a membership', onPress: openMemberships },
    messageReception: { title: 'Message reception', onPress: () => router.replace('/chats/reception') },
  };

  return (
    <View style={styles.actions}>
      {actionNames.map((actionName, index) => (
        <Button key={actionName} {...actions[actionName]} variant={index === 0 ? 'primary' : 'ghost'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
