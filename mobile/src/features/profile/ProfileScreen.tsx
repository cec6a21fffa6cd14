import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function ProfileScreen(): ReactNode {
  return <TabScreen title="Profile">{null}</TabScreen>;
}
