import type { Member } from '@gym/contract/profiles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { FollowButton } from '../../components/FollowButton';
import { formatFullName } from '../../format';
import { Row } from '../../ui/Row';

/** `action` replaces the follow button. */
export function MemberRow({ member, action }: { member: Member; action?: ReactNode }): ReactNode {
  return (
    <Row
      leading={<Avatar person={member} size={44} />}
      title={formatFullName(member)}
      subtitle={member.isPrivate ? 'Private profile' : undefined}
      trailing={action ?? <FollowButton member={member} />}
      onPress={() => router.push(`/members/${member.id}`)}
    />
  );
}
