import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetAttendanceFiguresQuery } from '../../api/profileApi';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function Tile({ count, label }: { count: number | undefined; label: string }): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <Text variant="headline" color={count === undefined ? 'textSecondary' : 'text'}>
        {count ?? '–'}
      </Text>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Card>
  );
}

export function AttendanceTiles(): ReactNode {
  const figures = useGetAttendanceFiguresQuery().data;

  return (
    <View style={styles.tiles}>
      <Tile count={figures?.classCount} label={figures?.classCount === 1 ? 'class' : 'classes'} />
      <Tile count={figures?.weeklyStreak} label="week streak" />
      <Tile count={figures?.monthClassCount} label="this month" />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.xs },
});
