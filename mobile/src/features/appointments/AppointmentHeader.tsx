import type { Appointment } from '@gym/contract/appointments';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Artwork';
import { describeAppointmentTime } from '../../components/orderText';
import { useGymNow } from '../../hooks/useGymNow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function AppointmentHeader({ appointment }: { appointment: Appointment }): ReactNode {
  const { today } = useGymNow();

  return (
    <View style={styles.header}>
      <Thumbnail subject={appointment} size={72} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={3} role="heading">
          {appointment.name}
        </Text>
        <Text color="textSecondary">
          {appointment.slot
            ? `Now: ${describeAppointmentTime(appointment, today)}`
            : 'Paid. Choose a time that suits you.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
