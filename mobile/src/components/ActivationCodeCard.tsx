import type { ActivationCode } from '@gym/contract/activation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDeadline } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

interface ActivationCodeCardProps {
  activationCode: ActivationCode;
  instructions: string;
}

export function ActivationCodeCard({ activationCode, instructions }: ActivationCodeCardProps): ReactNode {
  const { colors } = useTheme();
  const { today } = useGymNow();

  return (
    <Card style={[styles.card, { backgroundColor: colors.accent }]}>
      <Text variant="label" color="ink">
        Works once, until {formatDeadline(activationCode.expiresAt, today)}
      </Text>
      <Text variant="headline" color="ink" selectable aria-live="polite">
        {activationCode.code}
      </Text>
      <Text variant="detail" color="ink">
        {instructions}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.lg, borderRadius: radii.field },
});
