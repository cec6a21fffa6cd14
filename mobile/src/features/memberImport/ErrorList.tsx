import type { RowError } from '@gym/contract/imports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../format';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function ErrorRow({ row, message }: RowError): ReactNode {
  return (
    <View accessible aria-label={`Row ${row}: ${message}`} style={styles.row}>
      <View style={styles.rowNumber}>
        <Text variant="label" color="textSecondary">
          Row
        </Text>
        <Text variant="figure" color="danger">
          {row}
        </Text>
      </View>
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

export function ErrorList({ errors, rejectedCount }: { errors: RowError[]; rejectedCount: number }): ReactNode {
  const listedCount = new Set(errors.map((error) => error.row)).size;
  const header = (
    <View style={styles.header}>
      <Section
        title={`${formatCount(rejectedCount, 'row')} left out`}
        detail={listedCount < rejectedCount ? `First ${listedCount}` : undefined}
      >
        <Text color="textSecondary">Correct them in your file and import it again, before or after the rest.</Text>
      </Section>
    </View>
  );

  return (
    <List
      items={errors.map((error) => ({ ...error, id: `${error.row}:${error.field}` }))}
      renderItem={(error) => <ErrorRow {...error} />}
      estimatedItemSize={66}
      header={errors.length > 0 ? header : undefined}
      empty={<EmptyState artworkName="class-hiit" title="No errors" message="Every row can be read." />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  rowNumber: { minWidth: 44 },
  message: { flex: 1 },
});
