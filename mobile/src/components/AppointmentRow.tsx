import type { Appointment } from '@gym/contract/appointments';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGymNow } from '../hooks/useGymNow';
import { Text } from '../ui/Text';
import { useTheme, type ColorName } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { Thumbnail } from './Artwork';
import { describeAppointmentTime } from './orderText';

const STATUSES: Record<Appointment['status'], { title: string; color: ColorName }> = {
  unscheduled: { title: 'Choose a time', color: 'warning' },
  scheduled: { title: 'Booked', color: 'success' },
  done: { title: 'Done', color: 'textSecondary' },
  cancelled: { title: 'Cancelled', color: 'textSecondary' },
};

export function AppointmentRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { colors } = useTheme();
  const time = describeAppointmentTime(appointment, useGymNow().today);
  const status = STATUSES[appointment.status];

  return (
    <Touchable
      label={`${appointment.name}, ${time}, ${status.title}`}
      onPress={() => router.push(`/appointments/${appointment.id}`)}
      style={styles.row}
    >
      <Thumbnail subject={appointment} />
      <View style={styles.text}>
        <Text variant="name">{appointment.name}</Text>
        <Text variant="detail" color="textSecondary">
          {time}
        </Text>
        <Text variant="detailStrong" color={status.color}>
          {status.title}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
