import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetShiftHistoryQuery } from '../../api/workApi';
import { QueryView } from '../../components/QueryView';
import { formatWorkedTime } from '../../components/shiftText';
import { formatCount } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ShiftRow } from './ShiftRow';

export function ShiftHistoryScreen(): ReactNode {
  const { today } = useGymNow();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(parseISO(today), monthOffset);
  const query = useGetShiftHistoryQuery(format(month, 'yyyy-MM'));

  return (
    <Screen title="Shift history">
      <View style={styles.months}>
        <Text variant="headline" role="heading" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => setMonthOffset(monthOffset - 1)} />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <QueryView query={{ ...query, data: query.currentData }} skeleton={<SkeletonRows leading="none" />}>
        {({ shifts, workedMinutes }) => (
          <List
            items={shifts}
            renderItem={(shift) => <ShiftRow shift={shift} />}
            estimatedItemSize={50}
            header={
              shifts.length > 0 ? (
                <Card accessible>
                  <Text variant="hero" style={styles.hours}>
                    {formatWorkedTime(workedMinutes)}
                  </Text>
                  <Text variant="detail" color="textSecondary">
                    worked in {formatCount(shifts.filter((shift) => shift.status === 'closed').length, 'shift')}
                  </Text>
                </Card>
              ) : undefined
            }
            empty={
              <EmptyState
                artworkName="class-strength"
                title="No shifts this month"
                message="A shift appears here when you clock out."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  month: { flex: 1 },
  hours: { textTransform: 'none' },
});
