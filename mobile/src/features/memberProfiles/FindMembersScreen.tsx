import type { Member } from '@gym/contract/profiles';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { toApiError } from '../../api/apiError';
import { useGetSuggestedMembersQuery, useSearchProfilesQuery } from '../../api/profileApi';
import { CommunityLocked } from '../../components/CommunityLocked';
import { MemberSearch } from '../../components/MemberSearch';
import { QueryError } from '../../components/QueryError';
import { useSearchText } from '../../hooks/useSearchText';
import { EmptyState } from '../../ui/EmptyState';
import { RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { MemberRow } from './MemberRow';

function renderMember(member: Member): ReactNode {
  return <MemberRow key={member.id} member={member} />;
}

export function FindMembersScreen(): ReactNode {
  const searchText = useSearchText();
  const searchQuery = useSearchProfilesQuery(searchText.debouncedValue || skipToken);
  const suggestionsQuery = useGetSuggestedMembersQuery();

  function renderSuggestions(): ReactNode {
    if (!suggestionsQuery.data) {
      return suggestionsQuery.error ? <QueryError query={suggestionsQuery} /> : <SkeletonRows leading="avatar" />;
    }
    const { members } = suggestionsQuery.data;
    if (members.length === 0) {
      return (
        <EmptyState
          artworkName="class-pilates"
          title="Find your people"
          message="Type a name to find someone you train with."
        />
      );
    }
    return (
      <Section title="Suggested">
        <RowList>{members.map(renderMember)}</RowList>
      </Section>
    );
  }

  return (
    <Screen title="Find members">
      {toApiError(suggestionsQuery.error).code === 'community_access_required' ? (
        <CommunityLocked />
      ) : (
        <MemberSearch
          label="Search by name"
          searchText={searchText}
          query={searchQuery}
          renderMember={renderMember}
          prompt={renderSuggestions()}
        />
      )}
    </Screen>
  );
}
