import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useGetMeQuery } from '../../api/authApi';
import { useGetProfileQuery, useSetPrivacyMutation } from '../../api/profileApi';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRunAction } from '../../hooks/useRunAction';
import { SwitchField } from '../../ui/form/SwitchField';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';

export function PrivacyScreen(): ReactNode {
  const user = useCurrentUser();
  const meQuery = useGetMeQuery();
  const profile = useGetProfileQuery(user.id).data;
  const [setPrivacy, { originalArgs, isLoading, isSuccess }] = useSetPrivacyMutation();
  const runAction = useRunAction();
  // The switch shows the requested value until the user has been refetched.
  const isSaving = isLoading || (isSuccess && meQuery.isFetching);
  const isPublic = isSaving && originalArgs ? originalArgs.isProfilePublic : user.isProfilePublic;

  function saveVisibility(isProfilePublic: boolean): Promise<void> {
    return runAction(async () => {
      await setPrivacy({ isProfilePublic }).unwrap();
    });
  }

  return (
    <Screen title="Privacy">
      <ScrollBody>
        <Text variant="title" role="heading">
          {isPublic ? 'Visible to members' : 'Followers only'}
        </Text>
        <Text color="textSecondary">
          {isPublic
            ? 'Any member can see your posts, follow you and send you a message.'
            : 'You approve each follower. Only they see your posts, and only mutual follows can message you.'}
        </Text>
        <RowGroup>
          <SwitchField
            label="Profile visible to members"
            hint="Your contact details and date of birth are never shown."
            value={isPublic}
            onChange={saveVisibility}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon={UserPlus}
            title="Follow requests"
            value={profile?.followRequestCount ? `${profile.followRequestCount} waiting` : undefined}
            onPress={() => router.push('/account/follow-requests')}
          />
          <Row
            icon={Users}
            title="Followers"
            value={profile && String(profile.followerCount)}
            onPress={() => router.push(`/members/${user.id}/followers`)}
          />
          <Row icon={Ban} title="Blocked members" onPress={() => router.push('/account/blocked')} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
