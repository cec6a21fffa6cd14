import type { MemberSearchResult } from '@gym/contract/members';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useSearchDeskMembersQuery } from '../../api/memberApi';
import { Avatar } from '../../components/Avatar';
import { MemberSearch } from '../../components/MemberSearch';
import { formatFullName } from '../../format';
import { useSearchText } from '../../hooks/useSearchText';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

function renderMember(member: MemberSearchResult): ReactNode {
  return (
    <Row
      leading={<Avatar person={member} size={44} />}
      title={formatFullName(member)}
      subtitle={[`No. ${member.memberNumber}`, member.phone].filter(Boolean).join(' · ')}
      value={member.isSuspended ? 'Suspended' : undefined}
      valueColor="danger"
      onPress={() => router.push(`/desk/members/${member.id}`)}
    />
  );
}

function openNewMember(): void {
  router.push('/desk/members/new');
}

export function MemberSearchScreen(): ReactNode {
  const searchText = useSearchText();
  const query = useSearchDeskMembersQuery(searchText.debouncedValue || skipToken);

  return (
    <Screen title="Members" headerRight={<IconButton icon={UserPlus} label="Add a member" onPress={openNewMember} />}>
      <MemberSearch
        searchText={searchText}
        query={query}
        renderMember={renderMember}
        noMatchAction={{ title: 'Add a new member', onPress: openNewMember }}
        prompt={
          <EmptyState
            artworkName="shop-membership"
            title="Who is at the desk?"
            message="Type part of a name, four or more digits of a phone number, or a member number."
          />
        }
      />
    </Screen>
  );
}
