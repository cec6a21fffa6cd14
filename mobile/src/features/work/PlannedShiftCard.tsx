import type { Shift } from '@gym/contract/shifts';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { formatClockTime, formatDay, formatDeadline } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ShiftCard } from './ShiftCard';
import { useClockIn } from './useClockIn';

const CLOCK_INTERVAL_MS = 5000;

export function PlannedShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { now, today } = useGymNow(CLOCK_INTERVAL_MS);
  const { clockIn, isPending, failure } = useClockIn(shift.id);
  const isTooEarly = now < new Date(shift.clockInOpensAt);

  return (
    <ShiftCard
      shift={shift}
      icon={Clock}
      status={`Next shift · ${formatDay(shift.plannedStartsAt, today)}`}
      statusColor="textSecondary"
      figure={formatClockTime(shift.plannedStartsAt)}
    >
      {failure && <Notice tone="danger" {...failure} />}
      <Button title="Clock in" onPress={clockIn} isPending={isPending} isDisabled={isTooEarly} />
      <Text variant="detail" color="textSecondary" align="center">
        {isTooEarly
          ? `You can clock in from ${formatDeadline(shift.clockInOpensAt, today)}.`
          : `Clock in by ${formatClockTime(shift.clockInClosesAt)}. Your location is read once, to confirm that you are at the gym.`}
      </Text>
    </ShiftCard>
  );
}
