import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import { fonts, MIN_TOUCH_SIZE, spacing } from '../tokens';

const LINE_HEIGHT = 20;
const MAX_FONT_SCALE = 2;

interface MessageInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A rounded input that grows with its text. Place it in a row beside a send button. */
export function MessageInput({ label, value, onChange, ref }: MessageInputProps): ReactNode {
  const { colors } = useTheme();
  // An empty input gets this height, because a multiline input can keep its grown height after it is cleared.
  const singleLineHeight = 2 * spacing.md + LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      multiline
      value={value}
      onChangeText={onChange}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        value === '' && { height: singleLineHeight },
        { color: colors.text, backgroundColor: colors.surface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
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
