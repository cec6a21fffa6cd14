import type { MemberDetail } from '@gym/contract/members';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetMemberDetailQuery } from '../../api/memberApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';

const skeleton = (
  <>
    <SkeletonRows rowCount={1} leading="avatar" />
    <Skeleton>
      <SkeletonBlock height={150} radius={radii.hero} />
      <SkeletonBlock height={200} radius={radii.card} />
    </Skeleton>
  </>
);

interface MemberScreenProps {
  title: string;
  children: (member: MemberDetail, refetch: () => unknown) => ReactNode;
}

/** The frame of every screen under /desk/members/[id]: it loads that member. */
export function MemberScreen({ title, children }: MemberScreenProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMemberDetailQuery(id);

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {(member) => children(member, query.refetch)}
      </QueryView>
    </Screen>
  );
}
