import type { Profile } from '@gym/contract/profiles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';

/** Says why a profile shows no posts. */
export function NoProfilePosts({ profile, isOwnProfile }: { profile: Profile; isOwnProfile: boolean }): ReactNode {
  const { firstName } = profile;
  if (profile.isFormerMember) {
    return (
      <EmptyState artworkName="class-generic" title="No longer here" message="This member has deleted their account." />
    );
  }
  if (profile.isBlocked) {
    return (
      <EmptyState
        artworkName="class-boxing"
        title={`You blocked ${firstName}`}
        message="You cannot see each other’s posts, or follow or message each other."
      />
    );
  }
  if (!profile.isContentVisible) {
    const message =
      profile.followStatus === 'requested'
        ? `You will see the posts once ${firstName} approves your request.`
        : `Ask to follow ${firstName} to see their posts.`;
    return <EmptyState artworkName="class-yoga" title="This profile is private" message={message} />;
  }
  return (
    <EmptyState
      artworkName="class-hiit"
      title="No posts yet"
      message={isOwnProfile ? 'Share a class, a photo or a record.' : `${firstName} has not shared anything.`}
      action={isOwnProfile ? { title: 'Write a post', onPress: () => router.push('/compose') } : undefined}
    />
  );
}
