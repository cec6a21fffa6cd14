import { RECEPTION_ID, type ChatAddress, type ThreadPage } from '@gym/contract/chat';
import type { Person } from '@gym/contract/common';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { chatApi } from '../../api/chatApi';
import { useGetGymQuery } from '../../api/gymApi';
import { useGymNow } from '../../hooks/useGymNow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { describeOpeningHours } from './describeOpeningHours';
import { PeerAvatar } from './PeerAvatar';
import { getPeerName } from './peerName';
import { ThreadMenuButton } from './ThreadMenuButton';

// The back button and the menu button, with their margins. A native header does not constrain its title view.
const HEADER_BUTTONS_WIDTH = 144;
const MAX_HEADER_FONT_SCALE = 1.2;

function PeerTitle({ peer, subtitle }: { peer: Person | null; subtitle: string | undefined }): ReactNode {
  const width = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;

  return (
    <View style={[styles.title, { width }]}>
      <PeerAvatar peer={peer} size={40} />
      <View style={styles.lines}>
        <Text variant="name" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {getPeerName(peer)}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function ReceptionTitle(): ReactNode {
  const { today, clockTime } = useGymNow();
  const { data: gym } = useGetGymQuery();
  const hasOpeningHours = gym && gym.openingHours.length > 0;
  return (
    <PeerTitle
      peer={null}
      subtitle={hasOpeningHours ? describeOpeningHours(gym.openingHours, today, clockTime) : undefined}
    />
  );
}

export function ThreadHeader({ address, thread }: { address: ChatAddress; thread: ThreadPage | undefined }): ReactNode {
  // The persisted list names the peer while the thread loads, and offline.
  const conversations = chatApi.endpoints.getConversations
    .useInfiniteQueryState()
    .data?.pages.flatMap((page) => page.items);
  const peer = thread?.peer ?? conversations?.find(({ id }) => id === address.peerId)?.peer;

  if (address.peerId === RECEPTION_ID) {
    return <Stack.Screen options={{ title: getPeerName(null), headerTitle: () => <ReceptionTitle /> }} />;
  }
  if (!peer) {
    return <Stack.Screen options={{ title: 'Chat' }} />;
  }

  const isFormerMember = thread?.restriction === 'chat_former_member';
  return (
    <Stack.Screen
      options={{
        title: getPeerName(peer),
        headerTitle: () => (
          <PeerTitle peer={peer} subtitle={address.mailbox === 'inbox' ? 'Reception chat' : undefined} />
        ),
        headerRight: () => !isFormerMember && <ThreadMenuButton mailbox={address.mailbox} peer={peer} />,
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
