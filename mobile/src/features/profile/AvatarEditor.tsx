import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUpdateAvatarMutation } from '../../api/accountApi';
import { Avatar } from '../../components/Avatar';
import { UploadProgress } from '../../components/UploadProgress';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useImageUpload } from '../../hooks/useImageUpload';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { radii, spacing } from '../../ui/tokens';

/** Saves at once, apart from the form below it. */
export function AvatarEditor(): ReactNode {
  const user = useCurrentUser();
  const { progress, pickAndUpload } = useImageUpload();
  const [updateAvatar, { isLoading }] = useUpdateAvatarMutation();
  const runAction = useRunAction();
  const isUploading = progress !== null;

  async function saveAvatar(imageId: string | null): Promise<string> {
    await updateAvatar({ imageId }).unwrap();
    return imageId ? 'Photo saved' : 'Photo removed';
  }

  return (
    <View style={styles.editor}>
      <View style={styles.avatar}>
        <Avatar person={user} size={104} />
        {isUploading && <UploadProgress progress={progress} />}
      </View>
      <View style={styles.actions}>
        <Button
          title={user.avatarImageId ? 'Change photo' : 'Add a photo'}
          variant="secondary"
          size="small"
          isPending={isUploading}
          onPress={() => pickAndUpload(saveAvatar)}
        />
        {user.avatarImageId && !isUploading ? (
          <Button
            title="Remove"
            label="Remove photo"
            variant="ghost"
            size="small"
            isPending={isLoading}
            onPress={() => runAction(() => saveAvatar(null))}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  avatar: { borderRadius: radii.full, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
