import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArtworkImageName } from './artworkImages';
import { Button } from './Button';
import { Poster } from './Poster';
import { Text } from './Text';
import { radii, spacing } from './tokens';

interface EmptyStateProps {
  artworkName: ArtworkImageName;
  title: string;
  message?: string;
  action?: { title: string; onPress: () => void; isPending?: boolean };
}

export function EmptyState({ artworkName, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Poster name={artworkName} style={styles.poster} />
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingVertical: 48, paddingHorizontal: spacing.lg },
  poster: {
    width: 160,
    height: 128,
    borderRadius: radii.hero,
    marginBottom: spacing.gutter,
    transform: [{ rotate: '-6deg' }],
  },
  action: { marginTop: spacing.lg },
});
