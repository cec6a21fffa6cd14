import type { Post } from '@gym/contract/posts';
import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizePost } from '../../components/post/summarizePost';
import { RemoteImage } from '../../components/RemoteImage';
import { Poster } from '../../ui/Poster';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

export function PinnedNews({ post }: { post: Post }): ReactNode {
  const { colors } = useTheme();
  const { headline, detail } = summarizePost(post);
  const [image] = post.images;
  const isLargeText = useIsLargeText();
  const thumbnail = image ? (
    <RemoteImage imageId={image.id} thumbhash={image.thumbhash} size="small" style={styles.image} />
  ) : (
    <Poster name="class-generic" style={styles.image} />
  );

  return (
    <Touchable
      label={`Gym news: ${headline}`}
      onPress={() => router.push(`/posts/${post.id}`)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      {!isLargeText && thumbnail}
      <View style={styles.text}>
        <View style={styles.label}>
          <Pin size={12} color={colors.success} />
          <Text variant="label" color="success">
            Gym news
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {headline}
        </Text>
        {detail ? (
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  image: { width: 64, height: 64, borderRadius: radii.field },
  text: { flex: 1, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
