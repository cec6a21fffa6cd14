import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Ends in a ScrollBody or a List. */
  children: ReactNode;
}

/** The frame of a tab: a display title under the status bar. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top + spacing.md }]}>
      <View style={styles.header}>
        {/* At 40 points the title already exceeds body text at 200%, and it shares its line with the actions. */}
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
