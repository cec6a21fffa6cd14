import type { Member } from '@gym/contract/profiles';
import type { ReactElement, ReactNode } from 'react';
import { useGetMemberPagesInfiniteQuery, type MemberListUrl } from '../../api/profileApi';
import { PagedList } from '../../components/PagedList';
import { SkeletonRows } from '../../ui/Skeleton';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  url: MemberListUrl;
  /** Replaces each row's follow button. */
  renderAction?: (member: Member) => ReactNode;
  empty: ReactElement;
}

export function MemberList({ url, renderAction, empty }: MemberListProps): ReactNode {
  const query = useGetMemberPagesInfiniteQuery(url);

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows leading="avatar" />}
      renderItem={(member) => <MemberRow member={member} action={renderAction?.(member)} />}
      estimatedItemSize={65}
      empty={empty}
    />
  );
}
