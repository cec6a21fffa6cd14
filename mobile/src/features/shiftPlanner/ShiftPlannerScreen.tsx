import type { Shift, ShiftPlan } from '@gym/contract/shifts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGetShiftPlanQuery } from '../../api/shiftPlanApi';
import { Avatar } from '../../components/Avatar';
import { PlanningStrip } from '../../components/PlanningStrip';
import { QueryView } from '../../components/QueryView';
import { formatPlannedTimes } from '../../components/shiftText';
import { formatDay, formatFullName, getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { Row, RowGroup, RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { SHIFT_STATUS_TAGS } from './shiftStatusTags';

// The others follow as these are corrected, and their days are marked in the strip.
const MAX_LISTED_CORRECTION_COUNT = 3;

function PlannerRow({
  shift,
  subtitle,
  trailing,
}: {
  shift: Shift;
  subtitle: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row
      leading={<Avatar person={shift.employee} />}
      title={formatFullName(shift.employee)}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() => router.push(`/desk/shifts/${shift.id}`)}
    />
  );
}

function PlanDay({
  plan: { shifts, shiftsToCorrect },
  refetch,
}: {
  plan: ShiftPlan;
  refetch: () => unknown;
}): ReactNode {
  const { today } = useGymNow();

  return (
    <ScrollBody onRefresh={refetch}>
      {shiftsToCorrect.length > 0 && (
        <RowGroup>
          {shiftsToCorrect.slice(0, MAX_LISTED_CORRECTION_COUNT).map((shift) => (
            <PlannerRow
              key={shift.id}
              shift={shift}
              subtitle={`${formatDay(shift.plannedStartsAt, today)} · ${shift.status === 'missed' ? 'No clock-in' : 'No clock-out'}`}
              trailing={<Tag title="To correct" tone="warning" />}
            />
          ))}
        </RowGroup>
      )}
      {shifts.length === 0 && (
        <EmptyState artworkName="class-strength" title="No shifts this day" message="Add one, once or every week." />
      )}
      <RowList>
        {shifts.map((shift) => (
          <PlannerRow
            key={shift.id}
            shift={shift}
            subtitle={formatPlannedTimes(shift) + (shift.isWeekly ? ' · weekly' : '')}
            trailing={<Tag {...SHIFT_STATUS_TAGS[shift.status]} />}
          />
        ))}
      </RowList>
    </ScrollBody>
  );
}

export function ShiftPlannerScreen(): ReactNode {
  const { today } = useGymNow();
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const query = useGetShiftPlanQuery(date);
  const shiftsToCorrect = query.data?.shiftsToCorrect ?? [];

  return (
    <Screen title="Shift planner">
      <PlanningStrip
        selectedDate={date}
        onSelect={setChosenDate}
        isMarked={(day) => shiftsToCorrect.some((shift) => getGymDate(shift.plannedStartsAt) === day)}
        markLabel="shift to correct"
      />
      <QueryView query={{ ...query, data: query.currentData }} skeleton={<SkeletonRows leading="avatar" />}>
        {(plan) => <PlanDay plan={plan} refetch={query.refetch} />}
      </QueryView>
      {/* Until the first response, `today` comes from the phone's clock and may be the wrong day. */}
      {query.data && (
        <Footer>
          <Button title="Add a shift" icon={Plus} onPress={() => router.push(`/desk/shifts/new?date=${date}`)} />
        </Footer>
      )}
    </Screen>
  );
}
