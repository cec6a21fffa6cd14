import { getThreadPath, type Conversation, type Mailbox } from '@gym/contract/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import type { OutboxMessage } from '../../store/outboxSlice';
import { CountBadge } from '../../ui/CountBadge';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { PeerAvatar } from './PeerAvatar';
import { getPeerName } from './peerName';
import { useOutboxMessages } from './useOutboxMessages';

const OUTGOING_PREFIXES: Record<Mailbox, string> = { chats: 'You: ', inbox: 'Reception: ' };

function getPreview(
  { peer, lastMessage, unreadCount }: Conversation,
  mailbox: Mailbox,
  outboxMessages: OutboxMessage[],
): { text: string; color: ColorName } {
  if (outboxMessages.some((message) => message.error)) {
    return { text: 'A message was not sent', color: 'danger' };
  }
  if (outboxMessages.length > 0) {
    return { text: 'Sending…', color: 'textSecondary' };
  }
  if (!lastMessage) {
    return { text: peer ? 'No messages' : 'Ask us anything', color: 'textSecondary' };
  }
  const prefix = lastMessage.isOutgoing ? OUTGOING_PREFIXES[mailbox] : '';
  return { text: prefix + (lastMessage.text || 'Photo'), color: unreadCount > 0 ? 'text' : 'textSecondary' };
}

export function ConversationRow({
  mailbox,
  conversation,
}: {
  mailbox: Mailbox;
  conversation: Conversation;
}): ReactNode {
  const { now } = useGymNow();
  const { id, peer, lastMessage, unreadCount } = conversation;
  const address = { mailbox, peerId: id };
  const preview = getPreview(conversation, mailbox, useOutboxMessages(address));
  const name = getPeerName(peer);
  const lineCount = useIsLargeText() ? 2 : 1;

  return (
    <Touchable
      label={[name, unreadCount > 0 && `${unreadCount} unread`, preview.text].filter(Boolean).join(', ')}
      onPress={() => router.push(getThreadPath(address))}
      style={styles.row}
    >
      <PeerAvatar peer={peer} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="name" numberOfLines={lineCount} style={styles.fill}>
            {name}
          </Text>
          {lastMessage && (
            <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatAge(lastMessage.sentAt, now)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text color={preview.color} numberOfLines={lineCount} style={styles.fill}>
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
