import type { DeskOverview, HourlyVisits } from '@gym/contract/desk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatHour } from '../../format';
import { BarChart, type Bar } from '../../ui/BarChart';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The hours still to come show last week's visits as a forecast. */
function toBar({ hour, visitCount, lastWeekVisitCount }: HourlyVisits, currentHour: number): Bar {
  return hour > currentHour
    ? {
        label: `${formatHour(hour)}, ${formatCount(lastWeekVisitCount, 'visit')} last week`,
        value: lastWeekVisitCount,
        isMuted: true,
      }
    : { label: `${formatHour(hour)}, ${formatCount(visitCount, 'visit')}`, value: visitCount };
}

function getAxisLabels(hourlyVisits: HourlyVisits[]): string[] {
  const firstHour = hourlyVisits[0]?.hour ?? 0;
  const hourCount = hourlyVisits.length;
  return [firstHour, firstHour + Math.floor(hourCount / 2), firstHour + hourCount].map(formatHour);
}

export function TodayCard({ overview }: { overview: DeskOverview }): ReactNode {
  const { hourlyVisits, currentHour, sessions } = overview;
  const visitCount = hourlyVisits.reduce((sum, visits) => sum + visits.visitCount, 0);
  const bookedCount = sessions.reduce((sum, session) => sum + session.bookedCount, 0);
  const capacity = sessions.reduce((sum, session) => sum + session.capacity, 0);

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View accessible style={styles.figure}>
          <Text variant="title">{visitCount}</Text>
          <Text variant="detail" color="textSecondary">
            {visitCount === 1 ? 'visit today' : 'visits today'}
          </Text>
        </View>
        <View accessible style={styles.figure}>
          <Text variant="title" align="right">
            {capacity > 0 ? `${Math.round((100 * bookedCount) / capacity)}%` : 0}
          </Text>
          <Text variant="detail" color="textSecondary" align="right">
            {capacity > 0 ? 'of class spots booked' : 'classes today'}
          </Text>
        </View>
      </View>
      <BarChart
        label="Visits by hour"
        bars={hourlyVisits.map((visits) => toBar(visits, currentHour))}
        axisLabels={getAxisLabels(hourlyVisits)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  figure: { flexShrink: 1 },
});
