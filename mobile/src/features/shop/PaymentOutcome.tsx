import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import type { PaymentMessage } from './paymentText';

interface PaymentOutcomeProps extends PaymentMessage {
  orderNumber: number;
  /** Without one, a spinner shows. */
  icon?: LucideIcon;
  isSuccess?: boolean;
}

export function PaymentOutcome({
  orderNumber,
  title,
  message,
  icon: Icon,
  isSuccess = false,
}: PaymentOutcomeProps): ReactNode {
  const { colors } = useTheme();
  const iconColor = isSuccess ? colors.accent : colors.text;

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.card, { backgroundColor: isSuccess ? colors.accent : colors.surface }]}
    >
      <Animated.View
        entering={ZoomIn}
        style={[styles.icon, { backgroundColor: isSuccess ? colors.ink : colors.surfaceElevated }]}
      >
        {Icon ? <Icon size={28} color={iconColor} /> : <ActivityIndicator color={iconColor} />}
      </Animated.View>
      <Text variant="label" color={isSuccess ? 'ink' : 'textSecondary'}>
        Order #{orderNumber}
      </Text>
      <Text variant={isSuccess ? 'hero' : 'title'} color={isSuccess ? 'ink' : 'text'} role="heading">
        {title}
      </Text>
      <Text color={isSuccess ? 'ink' : 'textSecondary'}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, padding: spacing.gutter, gap: spacing.xs },
  icon: {
    width: 60,
    height: 60,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxl,
  },
});
