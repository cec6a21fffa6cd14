import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useSearchDeskMembersQuery } from '../../api/memberApi';
import { MemberSearch } from '../../components/MemberSearch';
import { useSearchText } from '../../hooks/useSearchText';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { RoleRow } from './RoleRow';

export function AddEmployeeScreen(): ReactNode {
  const searchText = useSearchText();
  const query = useSearchDeskMembersQuery(searchText.debouncedValue || skipToken);

  return (
    <Screen title="Add to the team">
      <MemberSearch
        searchText={searchText}
        query={query}
        renderMember={(member) => <RoleRow person={member} />}
        prompt={
          <EmptyState
            artworkName="class-crossfit"
            title="Who is joining?"
            message="Find someone who has signed in or was imported, and tap them to choose a role."
          />
        }
      />
    </Screen>
  );
}
