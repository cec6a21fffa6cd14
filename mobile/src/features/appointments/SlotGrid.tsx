import type { Slot } from '@gym/contract/appointments';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../format';
import { playSelectionHaptic } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface SlotGridProps {
  slots: Slot[];
  selectedSlot: Slot | undefined;
  onSelect: (slot: Slot) => void;
}

export function SlotGrid({ slots, selectedSlot, onSelect }: SlotGridProps): ReactNode {
  const { colors } = useTheme();

  function selectSlot(slot: Slot): void {
    playSelectionHaptic();
    onSelect(slot);
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {slots.map((slot) => {
        const isSelected = slot === selectedSlot;
        const time = formatClockTime(slot.startsAt);
        return (
          <View key={slot.id} style={styles.cell}>
            <Touchable
              role="radio"
              label={`${time} with ${slot.provider.firstName}`}
              aria-checked={isSelected}
              onPress={() => selectSlot(slot)}
              style={[styles.slot, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
            >
              <Text variant="figure" color={isSelected ? 'ink' : 'text'}>
                {time}
              </Text>
              <Text variant="detail" color={isSelected ? 'ink' : 'textSecondary'} numberOfLines={1}>
                {slot.provider.firstName}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  slot: { alignItems: 'center', padding: spacing.md, borderRadius: radii.field },
});
