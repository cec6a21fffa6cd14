import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError, getFieldBoxStyle } from '../../ui/form/Field';
import { Row } from '../../ui/Row';
import { useTheme } from '../../ui/theme';
import { spacing, typography } from '../../ui/tokens';
import type { Rule } from './ruleGroups';

interface RuleFieldProps {
  rule: Rule;
  /** NaN while the text is not a number. */
  value: number;
  onChange: (value: number) => void;
  error: string | undefined;
}

/** A row that ends in an editable figure. */
export function RuleField({ rule, value, onChange, error }: RuleFieldProps): ReactNode {
  const { colors } = useTheme();
  const [text, setText] = useState(String(value));
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChange(nextText.trim() === '' ? NaN : Number(nextText));
  }

  return (
    <View style={styles.field}>
      <Row
        title={rule.title}
        subtitle={rule.unit}
        trailing={
          <TextInput
            aria-label={`${rule.title}, ${rule.unit}`}
            value={text}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            // The number pad has no minus sign.
            keyboardType={rule.name === 'minimumReaderRssi' ? 'numbers-and-punctuation' : 'number-pad'}
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            style={[
              getFieldBoxStyle(colors, { hasError: Boolean(error), isActive: isFocused }),
              typography.figure,
              styles.input,
              { color: colors.text },
            ]}
          />
        }
      />
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs },
  input: { width: 84, paddingHorizontal: spacing.xs, textAlign: 'center' },
});
