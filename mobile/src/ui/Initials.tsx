import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { artworkImages } from './artworkImages';
import { Text } from './Text';
import { radii } from './tokens';

const FILL_COLORS = [...new Set(Object.values(artworkImages).map((artwork) => artwork.color))];

function getInitials(name: string): string {
  return name
    .split(' ')
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('');
}

function getFillColor(name: string): string | undefined {
  const codePointSum = Array.from(name).reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  return FILL_COLORS[codePointSum % FILL_COLORS.length];
}

/** A circle with the initials of `name`, on a colour that the name determines unless `color` is given. */
export function Initials({
  name,
  size,
  color = getFillColor(name),
}: {
  name: string;
  size: number;
  color?: string;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
      <Text
        variant="section"
        color="ink"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.54 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
