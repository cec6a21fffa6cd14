import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetPostPagesInfiniteQuery } from '../../api/postApi';
import { useGetProfileQuery } from '../../api/profileApi';
import { PostList } from '../../components/post/PostList';
import { QueryView } from '../../components/QueryView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { BUTTON_HEIGHT, radii } from '../../ui/tokens';
import { NoProfilePosts } from './NoProfilePosts';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenuButton } from './ProfileMenuButton';

const skeleton = (
  <Skeleton>
    <SkeletonBlock width={88} height={88} radius={radii.full} />
    <SkeletonBlock height={76} radius={radii.card} />
    <SkeletonBlock height={BUTTON_HEIGHT} radius={radii.full} />
    <SkeletonBlock height={220} radius={radii.card} />
  </Skeleton>
);

export function MemberProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwnProfile = useCurrentUser().id === id;
  const profileQuery = useGetProfileQuery(id);
  const postsQuery = useGetPostPagesInfiniteQuery(`/profiles/${id}/posts`);
  const query = {
    ...postsQuery,
    data: profileQuery.data && postsQuery.data && { profile: profileQuery.data, pages: postsQuery.data.pages },
    error: profileQuery.error ?? postsQuery.error,
    refetch: () => Promise.all([profileQuery.refetch(), postsQuery.refetch()]),
  };
  const menuProfile = isOwnProfile || profileQuery.data?.isFormerMember ? undefined : profileQuery.data;

  return (
    <Screen title="Profile" headerRight={menuProfile && <ProfileMenuButton profile={menuProfile} />}>
      <QueryView query={query} skeleton={skeleton}>
        {({ profile, pages }) => (
          <PostList
            pages={pages}
            query={query}
            isOnProfile
            header={<ProfileHeader profile={profile} isOwnProfile={isOwnProfile} />}
            empty={<NoProfilePosts profile={profile} isOwnProfile={isOwnProfile} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
