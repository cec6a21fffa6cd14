import type { MemberDetail } from '@gym/contract/members';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { formatFullName } from '../../format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

const MAX_HEADLINE_NAME_LENGTH = 24;

export function MemberHeader({ member }: { member: MemberDetail }): ReactNode {
  const isLargeText = useIsLargeText();
  const name = formatFullName(member);
  const details = [
    `No. ${member.memberNumber}`,
    member.role !== 'member' && member.role,
    !member.isLinked && 'not using the app',
  ];

  return (
    <View style={styles.header}>
      {!isLargeText && <Avatar person={member} size={60} />}
      <View style={styles.text}>
        <Text variant={name.length > MAX_HEADLINE_NAME_LENGTH ? 'section' : 'headline'} role="heading">
          {name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
