import type { AppointmentOutcomeRequest, SlotDay } from '@gym/contract/appointments';
import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useCloseAppointmentMutation } from '../../api/deskSlotApi';
import { formatFullName } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { useChooseOption, type Option } from '../../ui/optionSheet';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { SlotTime } from './SlotTime';

const OUTCOMES = {
  done: { status: 'done' },
  replaced: { status: 'cancelled', isReplaced: true },
  forfeited: { status: 'cancelled', isReplaced: false },
} satisfies Record<string, AppointmentOutcomeRequest>;

const OUTCOME_OPTIONS: Option<keyof typeof OUTCOMES>[] = [
  { value: 'done', title: 'Mark as done', icon: Check },
  {
    value: 'replaced',
    title: 'Cancel and let them rebook',
    subtitle: 'They choose a new time at no cost',
    icon: CalendarSync,
  },
  {
    value: 'forfeited',
    title: 'Cancel as used',
    subtitle: 'For a no-show: no new appointment',
    icon: X,
    isDestructive: true,
  },
];

export function AppointmentRow({ appointment }: { appointment: SlotDay['appointments'][number] }): ReactNode {
  const [closeAppointment, { isLoading }] = useCloseAppointmentMutation();
  const chooseOption = useChooseOption();
  const runAction = useRunAction();
  const { now } = useGymNow();
  const { id, slot, member, status } = appointment;
  if (!slot) {
    return null;
  }
  const hasStarted = new Date(slot.startsAt) <= now;

  async function handleUpdate(): Promise<void> {
    const options = OUTCOME_OPTIONS.filter((option) => hasStarted || option.value !== 'done');
    const choice = await chooseOption({ title: formatFullName(member), options });
    if (choice) {
      await runAction(async () => {
        await closeAppointment({ appointmentId: id, outcome: OUTCOMES[choice] }).unwrap();
        return choice === 'done' ? 'Marked as done' : 'Appointment cancelled';
      });
    }
  }

  return (
    <Row
      leading={<SlotTime startsAt={slot.startsAt} endsAt={slot.endsAt} />}
      title={formatFullName(member)}
      subtitle={`${appointment.name} · ${slot.provider.firstName}`}
      onPress={() => router.push(`/desk/members/${member.id}`)}
      trailing={
        status === 'scheduled' ? (
          <Button
            title="Update"
            label={`Update the appointment of ${formatFullName(member)}`}
            size="small"
            variant={hasStarted ? 'primary' : 'secondary'}
            isPending={isLoading}
            onPress={handleUpdate}
          />
        ) : (
          <Tag title={status === 'done' ? 'Done' : 'Cancelled'} tone={status === 'done' ? 'accent' : 'neutral'} />
        )
      }
    />
  );
}
