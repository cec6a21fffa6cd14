import type { CurrentUser } from '@gym/contract/users';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetProfileQuery } from '../../api/profileApi';
import { Avatar } from '../../components/Avatar';
import { formatCount, formatFullName } from '../../format';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function ProfileHeader({ user }: { user: CurrentUser }): ReactNode {
  const profile = useGetProfileQuery(user.id).data;
  const name = formatFullName(user);
  const detail = profile
    ? `${formatCount(profile.followerCount, 'follower')} · ${profile.followingCount} following`
    : 'See your public profile';

  return (
    <View style={styles.header}>
      <Touchable label={`${name}, ${detail}`} onPress={() => router.push(`/members/${user.id}`)} style={styles.person}>
        <Avatar person={user} size={56} />
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={2} allowFontScaling={false}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={Pencil} label="Edit profile" onPress={() => router.push('/account/edit')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
