import type { Shift, WorkOverview } from '@gym/contract/shifts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetWorkOverviewQuery } from '../../api/workApi';
import { QueryView } from '../../components/QueryView';
import { formatPlannedTimes } from '../../components/shiftText';
import { getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useRefetchAt } from '../../hooks/useRefetchAt';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Row, RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';
import { OpenShiftCard } from './OpenShiftCard';
import { PlannedShiftCard } from './PlannedShiftCard';
import { ShiftRow } from './ShiftRow';
import { TaughtSessions } from './TaughtSessions';

const RECENT_SHIFT_COUNT = 3;

function CurrentShift({ shift }: { shift: Shift | undefined }): ReactNode {
  if (!shift) {
    return (
      <EmptyState
        artworkName="class-strength"
        title="No shifts planned"
        message="Shifts appear here once the front desk plans them."
      />
    );
  }
  return shift.clockedInAt ? (
    <OpenShiftCard shift={shift} clockedInAt={shift.clockedInAt} />
  ) : (
    <PlannedShiftCard key={shift.id} shift={shift} />
  );
}

function MyShifts({ overview, refetch }: { overview: WorkOverview; refetch: () => unknown }): ReactNode {
  const { today } = useGymNow();
  const { shifts, sessions, history } = overview;
  const plannedShifts = shifts.filter((shift) => shift.status === 'planned');
  const currentShift = shifts.find((shift) => shift.status === 'open') ?? plannedShifts[0];
  const laterShifts = plannedShifts.filter((shift) => shift !== currentShift);
  useRefetchAt(
    plannedShifts.map((shift) => shift.clockInClosesAt),
    refetch,
  );

  return (
    <ScrollBody onRefresh={refetch}>
      {shifts
        .filter((shift) => shift.status === 'missed')
        .map((shift) => (
          <Notice
            key={shift.id}
            tone="warning"
            title={`Missed shift, ${formatPlannedTimes(shift)}`}
            message="If you worked it, ask the front desk to correct it."
          />
        ))}
      <CurrentShift shift={currentShift} />
      <TaughtSessions
        title="Your classes today"
        sessions={sessions.filter((session) => getGymDate(session.startsAt) === today)}
      />
      <Section title="History" detail={`${Math.floor(history.workedMinutes / 60)} h this month`}>
        <RowList>
          {history.shifts.slice(0, RECENT_SHIFT_COUNT).map((shift) => (
            <ShiftRow key={shift.id} shift={shift} />
          ))}
          <Row title="All shifts by month" onPress={() => router.push('/work/history')} />
        </RowList>
      </Section>
      {laterShifts.length > 0 && (
        <Section title="Later shifts">
          <RowList>
            {laterShifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} />
            ))}
          </RowList>
        </Section>
      )}
      <TaughtSessions
        title="Upcoming classes"
        sessions={sessions.filter((session) => getGymDate(session.startsAt) > today)}
      />
      <TaughtSessions
        title="Recent classes"
        sessions={sessions.filter((session) => getGymDate(session.startsAt) < today).reverse()}
      />
    </ScrollBody>
  );
}

export function MyShiftsScreen(): ReactNode {
  const query = useGetWorkOverviewQuery();
  const skeleton = (
    <>
      <Skeleton>
        <SkeletonBlock height={208} radius={radii.hero} />
      </Skeleton>
      <SkeletonRows rowCount={3} />
    </>
  );

  return (
    <Screen title="My shifts">
      <QueryView query={query} skeleton={skeleton}>
        {(overview) => <MyShifts overview={overview} refetch={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
