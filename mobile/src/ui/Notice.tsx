import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { useTheme, type ColorName } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { useIsLargeText } from './useIsLargeText';

const TONES = {
  info: { fill: 'surface', iconColor: 'textSecondary', icon: Info },
  warning: { fill: 'warningSurface', iconColor: 'warning', icon: TriangleAlert },
  danger: { fill: 'dangerSurface', iconColor: 'danger', icon: CircleAlert },
} satisfies Record<string, { fill: ColorName; iconColor: ColorName; icon: LucideIcon }>;

export interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { title: string; onPress: () => void; isPending?: boolean };
}

/** An inline banner. */
export function Notice({ tone = 'info', icon, title, message, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const Icon = icon ?? TONES[tone].icon;
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[TONES[tone].fill] },
        action && !isLargeText && styles.noticeWithAction,
      ]}
    >
      <Icon size={18} color={colors[TONES[tone].iconColor]} />
      <View accessible role={tone === 'info' ? undefined : 'alert'} aria-live="polite" style={styles.text}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="detail" color={title ? 'textSecondary' : 'text'}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          variant={isLargeText ? 'secondary' : 'ghost'}
          size="small"
          style={isLargeText ? styles.stackedAction : styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  noticeWithAction: { paddingRight: 0 },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%' },
  stackedAction: { width: '100%', marginBottom: spacing.md },
});
