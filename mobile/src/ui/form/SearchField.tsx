import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../IconButton';
import { useTheme } from '../theme';
import { fonts, radii, spacing } from '../tokens';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" variant="ghost" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontFamily: fonts.regular, fontSize: 15 },
});
