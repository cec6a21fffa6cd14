import type { SlotDay } from '@gym/contract/appointments';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGetSlotDayQuery } from '../../api/deskSlotApi';
import { PlanningStrip } from '../../components/PlanningStrip';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { AppointmentRow } from './AppointmentRow';
import { FreeSlotRow } from './FreeSlotRow';

function SlotDayBody({ day: { appointments, slots }, refetch }: { day: SlotDay; refetch: () => unknown }): ReactNode {
  return (
    <ScrollBody onRefresh={refetch}>
      {appointments.length + slots.length === 0 ? (
        <EmptyState
          artworkName="shop-massage"
          title="Nothing planned"
          message="Publish slots so that members can choose a time."
        />
      ) : (
        <>
          <Section title="Appointments">
            {appointments.length === 0 && <Text color="textSecondary">Nobody has booked this day.</Text>}
            <RowList>
              {appointments.map((appointment) => (
                <AppointmentRow key={appointment.id} appointment={appointment} />
              ))}
            </RowList>
          </Section>
          <Section title="Unbooked slots" detail={formatCount(slots.length, 'slot')}>
            {slots.length === 0 && <Text color="textSecondary">Every slot of this day is booked.</Text>}
            <RowList>
              {slots.map((slot) => (
                <FreeSlotRow key={slot.id} slot={slot} />
              ))}
            </RowList>
          </Section>
        </>
      )}
    </ScrollBody>
  );
}

export function SlotsScreen(): ReactNode {
  const { today } = useGymNow();
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const query = useGetSlotDayQuery(date);

  return (
    <Screen title="Appointments">
      <PlanningStrip
        selectedDate={date}
        onSelect={setChosenDate}
        isMarked={(otherDate) => otherDate === today}
        markLabel="today"
      />
      <QueryView query={{ ...query, data: query.currentData }} skeleton={<SkeletonRows leading="avatar" />}>
        {(day) => <SlotDayBody key={date} day={day} refetch={query.refetch} />}
      </QueryView>
      {/* Until the first response, `today` comes from the phone's clock and may be the wrong day. */}
      {query.data && (
        <Footer>
          <Button
            title="Publish slots"
            icon={Plus}
            onPress={() => router.push({ pathname: '/desk/slots/new', params: { date: date < today ? today : date } })}
          />
        </Footer>
      )}
    </Screen>
  );
}
