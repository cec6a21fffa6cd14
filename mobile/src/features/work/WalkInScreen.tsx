import type { WalkInCandidates } from '@gym/contract/attendance';
import { skipToken } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddWalkInMutation, useSearchWalkInCandidatesQuery } from '../../api/workApi';
import { Avatar } from '../../components/Avatar';
import { MemberSearch } from '../../components/MemberSearch';
import { formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { useSearchText } from '../../hooks/useSearchText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

function CandidateRow({
  member,
  sessionId,
}: {
  member: WalkInCandidates['members'][number];
  sessionId: string;
}): ReactNode {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [addWalkIn, { isLoading }] = useAddWalkInMutation();
  const name = formatFullName(member);

  async function handleAdd(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Add ${name}?`,
      message: 'They are marked present, and the class is taken from their plan or credits.',
      confirmTitle: 'Add to class',
      cancelTitle: 'Cancel',
    });
    if (isConfirmed) {
      const request = { id: randomUUID(), sessionId, userId: member.id };
      await runAction(async () => {
        await addWalkIn(request).unwrap();
        router.dismissTo(`/work/attendees/${sessionId}`);
        return `${member.firstName} is in the class`;
      });
    }
  }

  return (
    <Row
      leading={<Avatar person={member} />}
      title={name}
      subtitle={`No. ${member.memberNumber}`}
      trailing={
        <Button
          title="Add"
          label={`Add ${name}`}
          variant="secondary"
          size="small"
          onPress={handleAdd}
          isPending={isLoading}
        />
      }
    />
  );
}

export function WalkInScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const searchText = useSearchText();
  const query = useSearchWalkInCandidatesQuery(searchText.debouncedValue || skipToken);

  return (
    <Screen title="Add a walk-in">
      <MemberSearch
        searchText={searchText}
        query={query}
        renderMember={(member) => <CandidateRow member={member} sessionId={id} />}
        prompt={
          <EmptyState
            artworkName="class-generic"
            title="Who turned up?"
            message="Find the member to give them a free spot."
          />
        }
      />
    </Screen>
  );
}
