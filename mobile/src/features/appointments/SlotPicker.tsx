import type { Appointment, Slot } from '@gym/contract/appointments';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheduleAppointmentMutation } from '../../api/appointmentApi';
import { getErrorMessage } from '../../api/getErrorMessage';
import { WeekStrip } from '../../components/WeekStrip';
import { formatClockTime, formatDay, formatDayAndTime, getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { playOutcomeHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { AppointmentHeader } from './AppointmentHeader';
import { SlotGrid } from './SlotGrid';

/** From today to the last slot, and at least a week. */
function getDates(today: string, slotDates: string[]): string[] {
  const start = parseISO(today);
  const end = max([addDays(start, 6), ...slotDates.map((date) => parseISO(date))]);
  return eachDayOfInterval({ start, end }).map((day) => format(day, 'yyyy-MM-dd'));
}

interface SlotPickerProps {
  appointment: Appointment;
  slots: Slot[];
  onRefresh: () => unknown;
  onScheduled: () => void;
}

export function SlotPicker({ appointment, slots, onRefresh, onScheduled }: SlotPickerProps): ReactNode {
  const { today } = useGymNow();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [scheduleAppointment, { isLoading, error, reset }] = useScheduleAppointmentMutation();
  const [chosenDate, setChosenDate] = useState<string>();
  const [slotId, setSlotId] = useState<string>();

  const slotDates = slots.map((slot) => getGymDate(slot.startsAt));
  const date = chosenDate ?? slotDates[0] ?? today;
  const daySlots = slots.filter((slot) => getGymDate(slot.startsAt) === date);
  const selectedSlot = daySlots.find((slot) => slot.id === slotId);

  function selectSlot(slot: Slot): void {
    reset();
    setSlotId(slot.id);
  }

  async function bookSlot(slot: Slot): Promise<void> {
    const result = await scheduleAppointment({ appointmentId: appointment.id, slotId: slot.id });
    if (result.error) {
      playOutcomeHaptic('error');
      return;
    }
    showToast({ tone: 'success', message: `Booked for ${formatDayAndTime(slot.startsAt, today)}.` });
    onScheduled();
  }

  if (slots.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <EmptyState
          artworkName={appointment.artworkName}
          title="No free times yet"
          message="Your appointment is kept. Come back from My bookings when the gym has published more times."
          action={{ title: 'Write to reception', onPress: () => router.push('/chats/reception') }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <AppointmentHeader appointment={appointment} />
        <View style={styles.fullWidth}>
          <WeekStrip
            dates={getDates(today, slotDates)}
            selectedDate={date}
            onSelect={setChosenDate}
            markedDates={new Set(slotDates)}
            markLabel="has free times"
          />
        </View>
        <Section title={formatDay(date, today)} detail={`${daySlots.length} free`}>
          {daySlots.length === 0 && (
            <Text color="textSecondary">No free times this day. Days with a dot have some.</Text>
          )}
          <SlotGrid slots={daySlots} selectedSlot={selectedSlot} onSelect={selectSlot} />
        </Section>
      </ScrollBody>
      <Footer>
        {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        <Button
          title={
            selectedSlot
              ? `Book ${formatClockTime(selectedSlot.startsAt)}–${formatClockTime(selectedSlot.endsAt)}`
              : 'Select a time'
          }
          isDisabled={!selectedSlot || !isOnline}
          isPending={isLoading}
          onPress={() => selectedSlot && bookSlot(selectedSlot)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
});
