import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ChipTabs } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { PastBookings } from './PastBookings';
import { UpcomingBookings } from './UpcomingBookings';

const TABS = [
  { value: 'upcoming', title: 'Upcoming' },
  { value: 'past', title: 'Past' },
];

export function BookingsScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(params.tab === 'past' ? 'past' : 'upcoming');

  return (
    <Screen title="My bookings">
      <ChipTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'past' ? <PastBookings /> : <UpcomingBookings />}
    </Screen>
  );
}
