import type { PlanningOptions } from '@gym/contract/planning';
import type { StaffSession } from '@gym/contract/schedule';
import { router } from 'expo-router';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { StaffSessionCard } from '../../components/StaffSessionCard';
import { formatClockTime, formatCount, formatDate, formatFullName } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { useChooseOption } from '../../ui/optionSheet';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { sessionFormSchema, toSessionValues } from './sessionForm';
import { SessionWithOptions } from './SessionWithOptions';
import { useSessionActions } from './useSessionActions';

function ManageSession({ session, options }: { session: StaffSession; options: PlanningOptions }): ReactNode {
  const { now } = useGymNow();
  const chooseOption = useChooseOption();
  const runAction = useRunAction();
  const { updateSession, cancelSession, isUpdating, isCancelling } = useSessionActions();
  const isEditable = session.status === 'scheduled' && now < new Date(session.endsAt);

  async function handleSubstitute(): Promise<void> {
    const trainerId = await chooseOption({
      title: 'Substitute trainer',
      options: options.employees
        .filter(({ id }) => id !== session.trainer.id)
        .map((employee) => ({ value: employee.id, title: formatFullName(employee) })),
    });
    if (trainerId) {
      const details = sessionFormSchema.parse({ ...toSessionValues(session), trainerId });
      await runAction(async () => ((await updateSession(session, details)) ? 'Trainer changed' : undefined));
    }
  }

  function handleCancel(): Promise<void> {
    return runAction(async () => ((await cancelSession(session)) ? 'Class cancelled' : undefined));
  }

  return (
    <>
      <ScrollBody>
        <StaffSessionCard
          session={session}
          figure={`${session.bookedCount}/${session.capacity}`}
          figureLabel="Booked"
        />
        {!isEditable && (
          <Notice
            message={
              session.status === 'cancelled'
                ? 'This class was cancelled. Its members were notified and refunded.'
                : 'This class has ended.'
            }
          />
        )}
        <RowGroup>
          <Row title="Time" value={`${formatClockTime(session.startsAt)}–${formatClockTime(session.endsAt)}`} />
          <Row title="Repeats" value={session.isWeekly ? `Every ${formatDate(session.startsAt, 'EEEE')}` : 'No'} />
          <Row title="Price" value={formatCount(session.creditCost, 'credit')} />
        </RowGroup>
        {session.status !== 'cancelled' && (
          <RowGroup>
            <Row
              icon={Users}
              title="Attendees"
              value={session.waitlistCount > 0 ? `${session.waitlistCount} waiting` : undefined}
              onPress={() => router.push(`/work/attendees/${session.id}`)}
            />
            {isEditable && options.employees.length > 1 && (
              <Row
                icon={UserRoundCog}
                title="Substitute trainer"
                onPress={handleSubstitute}
                trailing={isUpdating && <ActivityIndicator />}
              />
            )}
          </RowGroup>
        )}
        {isEditable && <Button title="Cancel class" variant="danger" onPress={handleCancel} isPending={isCancelling} />}
      </ScrollBody>
      {isEditable && (
        <Footer>
          <Button title="Edit class" onPress={() => router.push(`/desk/timetable/${session.id}/edit`)} />
        </Footer>
      )}
    </>
  );
}

export function ManageSessionScreen(): ReactNode {
  return (
    <Screen title="Class">
      <SessionWithOptions>
        {(session, options) => <ManageSession session={session} options={options} />}
      </SessionWithOptions>
    </Screen>
  );
}
