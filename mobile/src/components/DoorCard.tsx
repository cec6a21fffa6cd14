import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequestDoorOpening } from '../hooks/useRequestDoorOpening';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { BUTTON_HEIGHT, radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

export function DoorCard(): ReactNode {
  const { colors } = useTheme();
  const requestDoorOpening = useRequestDoorOpening();

  return (
    <Touchable label="Open door" onPress={requestDoorOpening} style={[styles.card, { backgroundColor: colors.accent }]}>
      <View style={styles.text}>
        <Text variant="headline" color="ink">
          Open door
        </Text>
        <Text variant="detail" color="ink">
          Tap when you are at the entrance
        </Text>
      </View>
      <View style={[styles.icon, { backgroundColor: colors.ink }]}>
        <LockOpen size={24} color={colors.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.hero,
    padding: spacing.lg,
    paddingLeft: spacing.gutter,
  },
  text: { flex: 1 },
  icon: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
