import { MAX_MESSAGE_LENGTH, type ChatAddress } from '@gym/contract/chat';
import { countCharacters } from '@gym/contract/common';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../api/uploadFile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useAppDispatch } from '../../store/hooks';
import { messageQueued } from '../../store/outboxSlice';
import { playSelectionHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;
const LINE_HEIGHT = 20;
const MAX_FONT_SCALE = 2;

export function MessageComposer({ address, bottomInset }: { address: ChatAddress; bottomInset: number }): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const pickPhotos = usePickPhotos();
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<Photo | null>(null);

  // An empty input gets this height, because a multiline input can keep its grown height after it is cleared.
  const singleLineHeight = 2 * spacing.md + LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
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
      {characterCount > COUNTER_THRESHOLD && (
        <Text variant="detail" color={isTooLong ? 'danger' : 'textSecondary'} align="right" aria-live="polite">
          {`${isTooLong ? 'Too long to send: ' : ''}${characterCount}/${MAX_MESSAGE_LENGTH}`}
        </Text>
      )}
      <View style={styles.controls}>
        <IconButton icon={ImageIcon} label="Attach a photo" onPress={attachPhoto} />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSecondary}
          multiline
          value={text}
          onChangeText={setText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            text === '' && { height: singleLineHeight },
            { color: colors.text, backgroundColor: colors.surface },
          ]}
        />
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
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
