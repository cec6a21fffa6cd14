import { ENDING_MEMBERSHIP_DAYS, type Report } from '@gym/contract/reports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { formatDay, formatFullName } from '../../format';
import { Row, RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function EndingMemberships({
  memberships: { totalCount, members },
  today,
}: {
  memberships: Report['endingMemberships'];
  today: string;
}): ReactNode {
  return (
    <Section title="About to end" detail={`${totalCount} in the next ${ENDING_MEMBERSHIP_DAYS} days`}>
      {totalCount === 0 && <Text color="textSecondary">No membership is about to end.</Text>}
      <RowList>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar person={member} />}
            title={formatFullName(member)}
            subtitle={member.planName}
            value={formatDay(member.endsOn, today)}
            onPress={() => router.push(`/desk/members/${member.id}`)}
          />
        ))}
      </RowList>
      {totalCount > members.length && (
        <Text variant="detail" color="textSecondary">
          These are the first {members.length} to end. The owner can export the full list.
        </Text>
      )}
    </Section>
  );
}
