import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { openImageViewer } from '../openImageViewer';
import { RemoteImage } from '../RemoteImage';

/** Square photos: four in two rows, fewer in one. A tap opens the image viewer. */
export function PostImages({ images }: { images: { id: string; thumbhash?: string }[] }): ReactNode {
  const imageIds = images.map((image) => image.id);
  const rows = images.length === 4 ? [images.slice(0, 2), images.slice(2)] : [images];

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ id, thumbhash }) => (
            <Touchable
              key={id}
              label={`Photo ${imageIds.indexOf(id) + 1} of ${images.length}`}
              onPress={() => openImageViewer(imageIds, imageIds.indexOf(id))}
              style={styles.cell}
            >
              <RemoteImage
                imageId={id}
                thumbhash={thumbhash}
                size={images.length === 1 ? 'large' : 'medium'}
                style={styles.image}
              />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  image: { width: '100%', aspectRatio: 1, borderRadius: radii.field },
});
