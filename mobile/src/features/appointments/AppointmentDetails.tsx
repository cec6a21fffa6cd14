import type { Appointment } from '@gym/contract/appointments';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Avatar } from '../../components/Avatar';
import { serviceKindLabels } from '../../components/orderText';
import { formatClockTime, formatDay, formatDeadline, formatFullName } from '../../format';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useGymNow } from '../../hooks/useGymNow';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Row, RowList } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Tag, type TagTone } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';

const STATUS_TAGS: Record<Appointment['status'], { title: string; tone: TagTone }> = {
  unscheduled: { title: 'Needs a time', tone: 'warning' },
  scheduled: { title: 'Booked', tone: 'accent' },
  done: { title: 'Done', tone: 'neutral' },
  cancelled: { title: 'Cancelled', tone: 'danger' },
};

interface AppointmentDetailsProps {
  appointment: Appointment;
  onRefresh: () => unknown;
  onReschedule: () => void;
}

export function AppointmentDetails({ appointment, onRefresh, onReschedule }: AppointmentDetailsProps): ReactNode {
  const { today } = useGymNow();
  const addToCalendar = useAddToCalendar();
  const { name, slot, status, canSchedule, reschedulableUntil } = appointment;

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <Artwork subject={appointment} style={styles.artwork} />
        <View>
          <View style={styles.heading}>
            <Text variant="title" role="heading" style={styles.name}>
              {name}
            </Text>
            <Tag {...STATUS_TAGS[status]} />
          </View>
          {slot && (
            <Text variant="name" color="textSecondary">
              {formatDay(slot.startsAt, today)} · {formatClockTime(slot.startsAt)}–{formatClockTime(slot.endsAt)}
            </Text>
          )}
        </View>
        <RowList>
          {slot && (
            <Row
              leading={<Avatar person={slot.provider} size={40} />}
              title={formatFullName(slot.provider)}
              subtitle={serviceKindLabels[appointment.kind]}
            />
          )}
          {reschedulableUntil && (
            <Row
              icon={RotateCcw}
              title={
                canSchedule
                  ? `Move it free until ${formatDeadline(reschedulableUntil, today)}`
                  : 'Too late to move it in the app'
              }
            />
          )}
          {slot && status === 'scheduled' && (
            <Row icon={CalendarPlus} title="Add to calendar" onPress={() => addToCalendar({ ...slot, title: name })} />
          )}
          <Row
            icon={ReceiptText}
            title="See the order"
            onPress={() => router.navigate(`/orders/${appointment.orderId}`)}
          />
        </RowList>
      </ScrollBody>
      <Footer>
        {canSchedule ? (
          <Button title="Change the time" variant="secondary" onPress={onReschedule} />
        ) : (
          <Button title="Write to reception" variant="secondary" onPress={() => router.push('/chats/reception')} />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '100%', aspectRatio: 1.6, borderRadius: radii.hero },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
