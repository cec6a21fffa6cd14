import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface ChartCardProps {
  figure: string;
  caption: string;
  detail: string;
  children: ReactNode;
}

export function ChartCard({ figure, caption, detail, children }: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="title">{figure}</Text>
        <Text variant="bodyStrong">{caption}</Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
