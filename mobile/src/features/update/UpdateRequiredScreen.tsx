import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useGetGymQuery } from '../../api/gymApi';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';

function getStoreUrl(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  return Platform.OS === 'android'
    ? `https://play.google.com/store/apps/details?id=${android?.package}`
    : (ios?.appStoreUrl ?? 'itms-apps://apps.apple.com');
}

export function UpdateRequiredScreen(): ReactNode {
  const gymQuery = useGetGymQuery();
  const runAction = useRunAction();

  function openStore(): Promise<void> {
    return runAction(async () => {
      await Linking.openURL(getStoreUrl());
    });
  }

  return (
    <Screen title="">
      <ScrollBody>
        <EmptyState
          artworkName="class-hiit"
          title="Update required"
          message="This version of the app no longer works with the gym. Your bookings and membership are safe."
          action={{ title: 'Update the app', onPress: openStore }}
        />
        <Button title="Check again" variant="ghost" onPress={gymQuery.refetch} isPending={gymQuery.isFetching} />
      </ScrollBody>
    </Screen>
  );
}
