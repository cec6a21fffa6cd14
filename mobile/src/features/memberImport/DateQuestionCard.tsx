import { dateOrderSchema, IMPORT_FIELD_TITLES, type DateOrder, type DateQuestion } from '@gym/contract/imports';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface DateQuestionCardProps {
  question: DateQuestion;
  order: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateQuestionCard({ question, order, onChange }: DateQuestionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="label" color={order ? 'textSecondary' : 'warning'}>
        {IMPORT_FIELD_TITLES[question.field]}
      </Text>
      <Text variant="section" role="heading">
        Which day is {question.example}?
      </Text>
      {dateOrderSchema.options.map((option) => {
        const title = formatDate(question[option], 'd MMMM yyyy');
        const isChosen = option === order;
        return (
          <Button
            key={option}
            title={title}
            label={isChosen ? `${title}, chosen` : title}
            variant={isChosen ? 'accent' : 'secondary'}
            size="small"
            onPress={() => onChange(option)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
