import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface ChangePreviewProps {
  label: string;
  currentValue: string;
  /** Null while the form is incomplete. */
  nextValue: string | null;
}

/** A value now, and what saving the form makes it. */
export function ChangePreview({ label, currentValue, nextValue }: ChangePreviewProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Card
      accessible
      aria-label={nextValue ? `${label}: from ${currentValue} to ${nextValue}` : `${label}: ${currentValue}`}
      style={styles.card}
    >
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="headline" color={nextValue ? 'textSecondary' : 'text'}>
          {currentValue}
        </Text>
        {nextValue ? (
          <>
            <ArrowRight size={20} color={colors.textSecondary} />
            <Text variant="headline">{nextValue}</Text>
          </>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
