import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const TAIL_RADIUS = 6;
const PHOTO_SIZE = 200;

export function MessageBubble({ text, isOutgoing }: { text: string; isOutgoing: boolean }): ReactNode {
  const { colors } = useTheme();
  if (text === '') {
    return null;
  }

  const sideStyle = isOutgoing
    ? { backgroundColor: colors.accent, borderBottomRightRadius: TAIL_RADIUS }
    : { backgroundColor: colors.surfaceElevated, borderBottomLeftRadius: TAIL_RADIUS };
  return (
    <View style={[styles.bubble, sideStyle]}>
      <Text color={isOutgoing ? 'ink' : 'text'}>{text}</Text>
    </View>
  );
}

export function MessageCaption({
  text,
  isOutgoing,
  color = 'textSecondary',
}: {
  text: string;
  isOutgoing: boolean;
  color?: ColorName;
}): ReactNode {
  return (
    <Text variant="detail" color={color} align={isOutgoing ? 'right' : undefined} style={styles.caption}>
      {text}
    </Text>
  );
}

/** Shared by the rows of sent and unsent messages, so that a message does not move when it is confirmed. */
export const messageStyles = StyleSheet.create({
  incoming: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    maxWidth: '80%',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  outgoing: { alignSelf: 'flex-end', alignItems: 'flex-end', maxWidth: '80%', gap: spacing.xs, paddingTop: spacing.xs },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.card },
});

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  caption: { fontSize: 12, paddingTop: 2, paddingBottom: spacing.xs },
});
