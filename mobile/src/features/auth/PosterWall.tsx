import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ArtworkImageName } from '../../ui/artworkImages';
import { Poster } from '../../ui/Poster';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const POSTER_ROWS: ArtworkImageName[][] = [
  ['class-boxing', 'class-strength', 'class-generic'],
  ['class-pilates', 'class-spinning', 'class-hiit'],
  ['class-strength', 'class-yoga', 'class-boxing'],
  ['class-generic', 'class-crossfit', 'class-spinning'],
];

/** Tilted class posters that fade into the background under the status bar and above the headline. */
export function PosterWall(): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.wall}>
        {POSTER_ROWS.map((names) => (
          <View key={names.join()} style={styles.row}>
            {names.map((name) => (
              <Poster key={name} name={name} style={styles.poster} />
            ))}
          </View>
        ))}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset="0.18" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.7" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.99" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 180, overflow: 'hidden', alignItems: 'center' },
  wall: { position: 'absolute', bottom: 0, gap: spacing.md, transform: [{ rotate: '-10deg' }] },
  row: { flexDirection: 'row', gap: spacing.md },
  poster: { width: 184, height: 168, borderRadius: radii.hero },
});
