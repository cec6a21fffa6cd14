import type { ReactNode } from 'react';
import { useDependencies } from '../../../dependencies';
import type { TabsProps } from '../../../ports/NavigationChrome';

const TABS: TabsProps['tabs'] = [
  { name: 'index', title: 'Home' },
  { name: 'timetable', title: 'Timetable' },
  { name: 'feed', title: 'Feed' },
  { name: 'shop', title: 'Shop' },
  { name: 'profile', title: 'Profile' },
];

export default function TabsLayout(): ReactNode {
  const { Tabs } = useDependencies().navigationChrome;
  return <Tabs tabs={TABS} />;
}
