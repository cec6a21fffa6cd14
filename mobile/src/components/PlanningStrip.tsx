import { PLANNING_DAY_COUNT } from '@gym/contract/planning';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { WeekStrip } from './WeekStrip';

/** Whole weeks, so that the strip opens with today first. */
const PAST_DAY_COUNT = 35;

interface PlanningStripProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  isMarked: (date: string) => boolean;
  markLabel: string;
}

/** The days that staff can plan or look back on, under the selected one's name. */
export function PlanningStrip({ isMarked, ...props }: PlanningStripProps): ReactNode {
  const today = parseISO(useGymNow().today);
  const dates = eachDayOfInterval({
    start: addDays(today, -PAST_DAY_COUNT),
    end: addDays(today, PLANNING_DAY_COUNT),
  }).map((day) => format(day, 'yyyy-MM-dd'));

  return (
    <>
      <Text variant="headline" role="heading" style={styles.heading}>
        {formatDate(props.selectedDate, 'EEEE d MMM')}
      </Text>
      <WeekStrip {...props} dates={dates} markedDates={new Set(dates.filter(isMarked))} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
