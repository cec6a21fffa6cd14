import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function FeedScreen(): ReactNode {
  return <TabScreen title="Feed">{null}</TabScreen>;
}
