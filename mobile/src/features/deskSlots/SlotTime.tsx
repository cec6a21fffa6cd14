import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../format';
import { Text } from '../../ui/Text';

export function SlotTime({ startsAt, endsAt }: { startsAt: string; endsAt: string }): ReactNode {
  return (
    <View style={styles.time}>
      <Text variant="figure">{formatClockTime(startsAt)}</Text>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        to {formatClockTime(endsAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 56 },
});
