import { MAX_MESSAGE_LENGTH, type ChatAddress } from '@gym/contract/chat';
import { countCharacters } from '@gym/contract/common';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../api/uploadFile';
import { CharacterCounter } from '../../components/CharacterCounter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useAppDispatch } from '../../store/hooks';
import { messageQueued } from '../../store/outboxSlice';
import { MessageInput } from '../../ui/form/MessageInput';
import { playSelectionHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

export function MessageComposer({ address, bottomInset }: { address: ChatAddress; bottomInset: number }): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const pickPhotos = usePickPhotos();
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<Photo | null>(null);

  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const hasContent = characterCount > 0 || photo !== null;
  useDiscardGuard({ isDirty: hasContent, isSubmitting: false });

  async function attachPhoto(): Promise<void> {
    const [pickedPhoto] = await pickPhotos(1);
    setPhoto(pickedPhoto ?? photo);
  }

  function queueMessage(): void {
    playSelectionHaptic();
    dispatch(messageQueued({ id: randomUUID(), address, text: text.trim(), photo }));
    setText('');
    setPhoto(null);
  }

  return (
    <View style={[styles.composer, { paddingBottom: bottomInset, borderTopColor: colors.border }]}>
      {photo && (
        <View style={styles.attachment}>
          <Image source={{ uri: photo.uri }} alt="Attached photo" style={styles.attachedPhoto} />
          <IconButton icon={X} label="Remove photo" onPress={() => setPhoto(null)} />
        </View>
      )}
      {characterCount > COUNTER_THRESHOLD && <CharacterCounter text={text} maxLength={MAX_MESSAGE_LENGTH} />}
      <View style={styles.controls}>
        <IconButton icon={ImageIcon} label="Attach a photo" onPress={attachPhoto} />
        <MessageInput label="Message" value={text} onChange={setText} />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant={hasContent ? 'primary' : 'elevated'}
          isDisabled={!hasContent || isTooLong}
          onPress={queueMessage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { borderTopWidth: 1, paddingTop: spacing.md, paddingHorizontal: spacing.gutter, gap: spacing.sm },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  attachedPhoto: { width: 72, height: 72, borderRadius: radii.field },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
