import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGetConversationsInfiniteQuery } from '../../api/chatApi';
import { QueryView } from '../../components/QueryView';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { ConversationRow } from './ConversationRow';

function openMemberSearch(): void {
  router.push('/members');
}

export function ChatsScreen(): ReactNode {
  const query = useGetConversationsInfiniteQuery();

  return (
    <Screen title="Chats" headerRight={<IconButton icon={SquarePen} label="New chat" onPress={openMemberSearch} />}>
      <QueryView query={query} skeleton={<SkeletonRows leading="avatar" />}>
        {({ pages }) => {
          const [reception, ...directChats] = pages.flatMap((page) => page.items);
          return (
            <List
              header={
                reception && (
                  <Card style={styles.receptionCard}>
                    <ConversationRow mailbox="chats" conversation={reception} />
                  </Card>
                )
              }
              items={directChats}
              renderItem={(conversation) => <ConversationRow mailbox="chats" conversation={conversation} />}
              empty={
                <EmptyState
                  artworkName="class-pilates"
                  title={reception?.lastMessage ? 'No messages from members' : 'No messages'}
                  message="Find someone you train with and say hello."
                  action={{ title: 'Find members', onPress: openMemberSearch }}
                />
              }
              onRefresh={query.refetch}
              paging={query}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  receptionCard: { marginVertical: spacing.sm, paddingVertical: spacing.xs },
});
