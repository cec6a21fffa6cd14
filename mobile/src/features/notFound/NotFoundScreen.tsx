import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="">
      <ScrollBody>
        <EmptyState
          artworkName="class-generic"
          title="Off track"
          message="This link leads nowhere in the app."
          action={{ title: 'Go to Home', onPress: () => router.replace('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}
