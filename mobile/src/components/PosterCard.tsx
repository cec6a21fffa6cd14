import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useIsLargeText } from '../ui/useIsLargeText';
import { Artwork } from './Artwork';

interface PosterCardProps {
  subject: ComponentProps<typeof Artwork>['subject'];
  title: string;
  detail: string;
  /** The value that the screen is about, such as `11/20` and `Booked`. */
  figure: string;
  figureLabel: string;
}

/** Artwork above a title and one figure: the head of a staff screen. */
export function PosterCard({ subject, title, detail, figure, figureLabel }: PosterCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const figureAlign = isLargeText ? undefined : 'right';

  return (
    <Card style={styles.card}>
      <Artwork subject={subject} style={styles.artwork} />
      <View style={[styles.caption, !isLargeText && styles.inline]}>
        <View style={!isLargeText && styles.text}>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        </View>
        <View accessible aria-label={`${figureLabel}: ${figure}`}>
          <Text variant="headline" align={figureAlign}>
            {figure}
          </Text>
          <Text variant="label" color="textSecondary" align={figureAlign}>
            {figureLabel}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.hero, overflow: 'hidden' },
  artwork: { height: 112 },
  caption: { gap: spacing.md, padding: spacing.lg },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
