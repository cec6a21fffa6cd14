import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';
import { fonts } from '../tokens';
import { Field, getFieldBoxStyle, type FieldProps } from './Field';

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  value: string;
  onChange: (value: string) => void;
}

export function TextField({ label, hint, error, onChange, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        style={[
          getFieldBoxStyle(colors, { hasError: Boolean(error), isActive: isFocused }),
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, fontSize: 17, paddingVertical: 14 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
