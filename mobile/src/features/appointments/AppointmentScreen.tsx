import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useGetAppointmentQuery } from '../../api/appointmentApi';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { AppointmentDetails } from './AppointmentDetails';
import { SlotPicker } from './SlotPicker';

export function AppointmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetAppointmentQuery(id);
  const [isRescheduling, setIsRescheduling] = useState(false);
  const isChoosingSlot = query.data?.appointment.canSchedule && (isRescheduling || !query.data.appointment.slot);
  const stopRescheduling = (): void => setIsRescheduling(false);

  return (
    <Screen
      title={isChoosingSlot ? 'Choose a time' : 'Appointment'}
      headerRight={
        isRescheduling && (
          <Button title="Keep" label="Keep the current time" variant="ghost" size="small" onPress={stopRescheduling} />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {({ appointment, slots }) =>
          isChoosingSlot ? (
            <SlotPicker
              appointment={appointment}
              slots={slots}
              onRefresh={query.refetch}
              onScheduled={stopRescheduling}
            />
          ) : (
            <AppointmentDetails
              appointment={appointment}
              onRefresh={query.refetch}
              onReschedule={() => setIsRescheduling(true)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
