import { MAX_POST_IMAGE_COUNT } from '@gym/contract/posts';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadProgress } from '../../components/UploadProgress';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { PhotoDrafts } from './usePhotoDrafts';

export function PhotoDraftGrid({ drafts, isLocked }: { drafts: PhotoDrafts; isLocked: boolean }): ReactNode {
  const { colors } = useTheme();
  const { photos, addPhotos, removePhoto } = drafts;

  return (
    <View style={styles.grid}>
      {photos.map(({ id, uri, status, progress }, index) => (
        <View key={id} style={[styles.tile, styles.photo, { backgroundColor: colors.surfaceElevated }]}>
          <Image source={{ uri }} accessible alt={`Chosen photo ${index + 1}`} style={StyleSheet.absoluteFill} />
          {status === 'uploading' && <UploadProgress progress={progress} />}
          {status === 'failed' && <Tag title="Not sent" tone="danger" />}
          {!isLocked && (
            <Touchable label={`Remove photo ${index + 1}`} onPress={() => removePhoto(id)} style={styles.remove}>
              <View style={[styles.removeIcon, { backgroundColor: colors.ink }]}>
                <X size={16} color={colors.onInk} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {photos.length < MAX_POST_IMAGE_COUNT && (
        <Touchable
          label="Add photos"
          disabled={isLocked}
          onPress={addPhotos}
          style={[styles.tile, styles.add, { backgroundColor: colors.surface }]}
        >
          <ImagePlus size={24} color={colors.text} />
          <Text variant="detailStrong" align="center" maxFontSizeMultiplier={1.3}>
            Add photos
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '31.2%', aspectRatio: 1, borderRadius: radii.field, overflow: 'hidden', alignItems: 'center' },
  photo: { justifyContent: 'flex-end', paddingBottom: spacing.xs },
  add: { justifyContent: 'center', gap: spacing.xs },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.full },
});
