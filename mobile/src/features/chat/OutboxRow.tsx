import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { messageErrorChanged, messageRemoved, type OutboxMessage } from '../../store/outboxSlice';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';
import { MessageBubble, MessageCaption, messageStyles } from './MessageBubble';

/** A message that is being sent, or that could not be. */
export function OutboxRow({ message: { id, text, photo, error } }: { message: OutboxMessage }): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <View>
      <View style={[messageStyles.outgoing, styles.unsent]}>
        <MessageBubble text={text} isOutgoing />
        {photo && <Image source={{ uri: photo.uri }} alt="Your photo" style={messageStyles.photo} />}
      </View>
      {error ? (
        <>
          <View accessible role="alert">
            <MessageCaption text={`Not sent. ${getErrorMessage(error)}`} color="danger" isOutgoing />
          </View>
          <View style={styles.actions}>
            <Button title="Discard" variant="ghost" size="small" onPress={() => dispatch(messageRemoved(id))} />
            <Button
              title="Send again"
              variant="secondary"
              size="small"
              onPress={() => dispatch(messageErrorChanged({ id, error: null }))}
            />
          </View>
        </>
      ) : (
        <MessageCaption text="Sending…" isOutgoing />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unsent: { opacity: 0.65 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
