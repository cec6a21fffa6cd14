import type { Freeze, MemberDetail } from '@gym/contract/members';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useEndFreezeMutation } from '../../api/memberApi';
import { formatDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Row, RowGroup } from '../../ui/Row';

function FreezeRow({ memberId, freeze }: { memberId: string; freeze: Freeze }): ReactNode {
  const [endFreeze, { isLoading }] = useEndFreezeMutation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const isRunning = freeze.startsOn <= useGymNow().today;
  const dateRange = `${formatDate(freeze.startsOn, 'd MMM')} to ${formatDate(freeze.endsOn, 'd MMM')}`;

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: isRunning ? 'End the freeze today?' : 'Remove the freeze?',
      message: 'The end of the membership moves back by the days that are no longer frozen.',
      confirmTitle: isRunning ? 'End freeze' : 'Remove freeze',
      cancelTitle: 'Keep it',
    });
    if (isConfirmed) {
      await runAction(async () => {
        await endFreeze({ memberId, freezeId: freeze.id }).unwrap();
        return isRunning ? 'Freeze ended' : 'Freeze removed';
      });
    }
  }

  const title = isRunning ? 'End' : 'Remove';
  return (
    <Row
      icon={Snowflake}
      title={isRunning ? 'Frozen' : 'Planned freeze'}
      subtitle={dateRange}
      trailing={
        <Button
          title={title}
          label={`${title} the freeze from ${dateRange}`}
          size="small"
          variant="secondary"
          isPending={isLoading}
          onPress={handlePress}
        />
      }
    />
  );
}

export function FreezeRows({ member }: { member: MemberDetail }): ReactNode {
  if (member.freezes.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      {member.freezes.map((freeze) => (
        <FreezeRow key={freeze.id} memberId={member.id} freeze={freeze} />
      ))}
    </RowGroup>
  );
}
