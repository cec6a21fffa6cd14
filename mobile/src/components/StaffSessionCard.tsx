import type { StaffSession } from '@gym/contract/schedule';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { Artwork } from './Artwork';

interface StaffSessionCardProps {
  session: StaffSession;
  /** The count that the screen is about, such as `11/20` and `Booked`. */
  figure: string;
  figureLabel: string;
}

export function StaffSessionCard({ session, figure, figureLabel }: StaffSessionCardProps): ReactNode {
  const { today } = useGymNow();

  return (
    <Card style={styles.card}>
      <Artwork subject={session.classType} style={styles.artwork} />
      <View style={styles.caption}>
        <View style={styles.text}>
          <Text variant="headline" role="heading">
            {session.classType.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatDayAndTime(session.startsAt, today)} · {session.roomName} · {session.trainer.firstName}
          </Text>
        </View>
        <View accessible aria-label={`${figureLabel}: ${figure}`}>
          <Text variant="headline" align="right">
            {figure}
          </Text>
          <Text variant="label" color="textSecondary" align="right">
            {figureLabel}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.hero, overflow: 'hidden' },
  artwork: { height: 112 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
