import { roleSchema, type Role } from '@gym/contract/roles';
import type { Employee } from '@gym/contract/team';
import type { ReactNode } from 'react';
import { useChangeRoleMutation } from '../../api/teamApi';
import { Avatar } from '../../components/Avatar';
import { formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRunAction } from '../../hooks/useRunAction';
import type { Confirmation } from '../../ports/Dialogs';
import { useChooseOption } from '../../ui/optionSheet';
import { Row } from '../../ui/Row';

const ROLES: Record<Role, { title: string; subtitle: string }> = {
  member: { title: 'Member', subtitle: 'No work screens' },
  trainer: { title: 'Trainer', subtitle: 'Own shifts and attendee lists' },
  staff: { title: 'Staff', subtitle: 'Also front desk, timetable and sales' },
  owner: { title: 'Owner', subtitle: 'Also roles, settings, readers and import' },
};

function findWarning(name: string, role: Role, isSelf: boolean): Pick<Confirmation, 'title' | 'message'> | null {
  if (isSelf) {
    return { title: 'Stop being an owner?', message: 'Only another owner can give you the role back.' };
  }
  if (role === 'owner') {
    return {
      title: `Make ${name} an owner?`,
      message: 'An owner can change every setting and every role, yours included.',
    };
  }
  if (role === 'member') {
    return {
      title: `Remove ${name} from the team?`,
      message: 'Their classes and shifts stay planned until you reassign them.',
    };
  }
  return null;
}

/** A person and their role, which a tap changes. */
export function RoleRow({ person }: { person: Employee }): ReactNode {
  const isSelf = useCurrentUser().id === person.id;
  const chooseOption = useChooseOption();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [changeRole, { isLoading }] = useChangeRoleMutation();
  const name = formatFullName(person) || 'Not activated yet';

  async function chooseRole(): Promise<void> {
    const role = await chooseOption({
      title: name,
      options: roleSchema.options.map((value) => ({ value, ...ROLES[value] })),
      selectedValue: person.role,
    });
    if (!role || role === person.role) {
      return;
    }
    const warning = findWarning(name, role, isSelf);
    if (
      warning &&
      !(await confirm({ ...warning, confirmTitle: 'Change role', cancelTitle: 'Cancel', isDestructive: true }))
    ) {
      return;
    }
    await runAction(async () => {
      await changeRole({ userId: person.id, role }).unwrap();
      return `${name}: ${ROLES[role].title}`;
    });
  }

  return (
    <Row
      leading={<Avatar person={{ ...person, firstName: person.firstName || '?' }} />}
      title={isSelf ? `${name} (you)` : name}
      subtitle={`No. ${person.memberNumber}`}
      value={isLoading ? 'Saving…' : ROLES[person.role].title}
      onPress={chooseRole}
    />
  );
}
