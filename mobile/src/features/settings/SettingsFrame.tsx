import type { Settings } from '@gym/contract/settings';
import type { ReactNode } from 'react';
import { useGetSettingsQuery } from '../../api/settingsApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

/** Loads the settings from which a form starts. */
export function SettingsFrame({
  title,
  children,
}: {
  title: string;
  children: (settings: Settings) => ReactNode;
}): ReactNode {
  const query = useGetSettingsQuery();

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {children}
      </QueryView>
    </Screen>
  );
}
