import type { InboxFilter } from '@gym/contract/chat';
import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useGetInboxInfiniteQuery } from '../../api/chatApi';
import { PagedList } from '../../components/PagedList';
import { ChipTabs } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { ConversationRow } from './ConversationRow';

const TABS: { value: InboxFilter; title: string }[] = [
  { value: 'unanswered', title: 'Needs a reply' },
  { value: 'all', title: 'All' },
];

const EMPTY_TEXTS: Record<InboxFilter, { title: string; message: string }> = {
  unanswered: { title: 'All answered', message: 'No member is waiting for a reply.' },
  all: { title: 'No messages', message: 'What members write to reception appears here for all staff.' },
};

function openMemberSearch(): void {
  router.push('/desk/members');
}

function InboxList({ filter }: { filter: InboxFilter }): ReactNode {
  const query = useGetInboxInfiniteQuery(filter);

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows leading="avatar" />}
      renderItem={(conversation) => <ConversationRow mailbox="inbox" conversation={conversation} />}
      empty={
        <EmptyState
          artworkName="class-pilates"
          {...EMPTY_TEXTS[filter]}
          action={{ title: 'Write to a member', onPress: openMemberSearch }}
        />
      }
    />
  );
}

export function InboxScreen(): ReactNode {
  const [filter, setFilter] = useState<InboxFilter>('unanswered');

  return (
    <Screen title="Inbox" headerRight={<IconButton icon={SquarePen} label="New message" onPress={openMemberSearch} />}>
      <ChipTabs tabs={TABS} value={filter} onChange={setFilter} />
      <InboxList key={filter} filter={filter} />
    </Screen>
  );
}
