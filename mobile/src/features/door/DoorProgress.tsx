import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { BUTTON_HEIGHT, spacing } from '../../ui/tokens';

const STEPS = [
  { name: 'searching', title: 'Searching' },
  { name: 'sending', title: 'Sending' },
  { name: 'opened', title: 'Opened' },
] as const;

/** Hidden from screen readers, since the heading names the current step. */
export function DoorProgress({ currentStep }: { currentStep: (typeof STEPS)[number]['name'] }): ReactNode {
  return (
    <View aria-hidden style={styles.steps}>
      {STEPS.map(({ name, title }) => (
        <Text
          key={name}
          variant="detailStrong"
          color={currentStep === 'opened' ? 'ink' : 'text'}
          style={name !== currentStep && styles.otherStep}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    columnGap: spacing.xl,
    minHeight: BUTTON_HEIGHT / 2,
  },
  otherStep: { opacity: 0.62 },
});
