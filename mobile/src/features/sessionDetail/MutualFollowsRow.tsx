import type { Person } from '@gym/contract/common';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';

const MAX_NAME_COUNT = 3;

function describeAttendees(names: string[]): string {
  if (names.length === 1) {
    return `${names[0]} is going`;
  }
  if (names.length <= MAX_NAME_COUNT) {
    return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} are going`;
  }
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  return `${shownNames.join(', ')} and ${names.length - shownNames.length} others are going`;
}

/** Names the user's mutual follows who have booked the session. Renders nothing when there are none. */
export function MutualFollowsRow({ members }: { members: Person[] }): ReactNode {
  if (members.length === 0) {
    return null;
  }

  return (
    <>
      <Divider />
      <Row icon={Users} title={describeAttendees(members.map((member) => member.firstName))} />
    </>
  );
}
