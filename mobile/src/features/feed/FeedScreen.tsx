import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { ChatsButton } from '../../components/ChatsButton';
import { ChipTabs } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/TabScreen';
import { DiscoverPosts } from './DiscoverPosts';
import { FollowingPosts } from './FollowingPosts';

type FeedTab = 'following' | 'discover';

const TABS: { value: FeedTab; title: string }[] = [
  { value: 'following', title: 'Following' },
  { value: 'discover', title: 'Discover' },
];

export function FeedScreen(): ReactNode {
  const [tab, setTab] = useState<FeedTab>('following');

  return (
    <TabScreen
      title="Feed"
      actions={
        <>
          <IconButton icon={Search} label="Find members" onPress={() => router.push('/members')} />
          <IconButton icon={SquarePen} label="New post" onPress={() => router.push('/compose')} />
          <ChatsButton />
        </>
      }
    >
      <ChipTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'following' ? <FollowingPosts onDiscover={() => setTab('discover')} /> : <DiscoverPosts />}
    </TabScreen>
  );
}
