import { Button } from '@gym/mobile/src/ui/Button';
import { Chip } from '@gym/mobile/src/ui/Chip';
import { Section } from '@gym/mobile/src/ui/Section';
import { useTheme } from '@gym/mobile/src/ui/theme';
import { spacing } from '@gym/mobile/src/ui/tokens';
import { Touchable } from '@gym/mobile/src/ui/Touchable';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import type { DevControl, DevControls } from './devControl';

function ControlSection({ control, controls }: { control: DevControl; controls: DevControls }): ReactNode {
  const value = useSyncExternalStore(control.subscribe, control.getValue);

  return (
    <Section title={control.title}>
      <View style={styles.options}>
        {control.options.map((option) => (
          <Chip
            key={option}
            title={option}
            isSelected={option === value}
            onPress={() => controls.setValue(control.title, option)}
          />
        ))}
      </View>
    </Section>
  );
}

/** A handle at the screen's edge that opens the fakes' controls. */
export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        label="Demo controls"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.surfaceElevated }]}
      >
        <Wrench size={12} color={colors.textSecondary} />
      </Touchable>
      <Modal
        visible={isOpen}
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={() => setIsOpen(false)}
      >
        <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.panel}>
          <Button title="Done" onPress={() => setIsOpen(false)} />
          {controls.all.map((control) => (
            <ControlSection key={control.title} control={control} controls={controls} />
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 18,
    height: 48,
    borderTopLeftRadius: 9,
    borderBottomLeftRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: { padding: spacing.gutter, paddingVertical: 48, gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
