import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { useOptionRequest } from '../../ui/optionSheet';
import { Row, RowList } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const MAX_HEIGHT_RATIO = 0.65;

/** The sheet that `useChooseOption` opens. */
export function OptionsScreen(): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const request = useOptionRequest();
  const chosenValueRef = useRef<string | null>(null);

  // Reporting on unmount covers swipe and back dismissal, and lets the caller present a dialog straight away.
  useEffect(() => () => request?.onClose(chosenValueRef.current), [request]);

  if (!request) {
    return <Redirect href="/" />;
  }

  function selectValue(value: string): void {
    if (chosenValueRef.current === null) {
      chosenValueRef.current = value;
      router.back();
    }
  }

  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, spacing.md) }}>
      <View collapsable={false} style={styles.header}>
        <Text variant="section" role="heading" style={styles.title}>
          {request.title}
        </Text>
        <IconButton icon={X} label="Close" variant="elevated" onPress={() => router.back()} />
      </View>
      <ScrollView
        nestedScrollEnabled
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerStyle={styles.options}
      >
        <RowList>
          {request.options.map(({ value, ...option }) => (
            <Row
              key={value}
              {...option}
              onPress={() => selectValue(value)}
              trailing={
                <View>
                  {value === request.selectedValue && <Check size={20} color={colors.success} aria-label="Selected" />}
                </View>
              }
            />
          ))}
        </RowList>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  options: { paddingHorizontal: spacing.gutter },
});
