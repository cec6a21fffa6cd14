import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';
import { useTheme, type ColorName } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  icon?: LucideIcon;
  /** An avatar or a thumbnail. It makes the title bold. */
  leading?: ReactNode;
  /** Replaces the chevron. A control here stays outside the row's own touch target. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  value,
  valueColor = 'textSecondary',
  icon: Icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const valueText = value ? (
    <Text variant="detail" color={valueColor} style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;

  const content = (
    <>
      {Icon && <Icon size={20} color={isDestructive ? colors.danger : colors.textSecondary} />}
      {leading}
      <View style={styles.text}>
        <Text variant={leading ? 'bodyStrong' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {onPress && !trailing && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {onPress ? (
        <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {isLargeText && trailing ? <View style={styles.wrappingTrailing}>{trailing}</View> : trailing}
    </View>
  );
}

/** Puts a hairline between its children. */
export function RowList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A RowList on a card, for menus and summaries. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50, paddingVertical: 10 },
  // With large text, a trailing element wider than a switch moves to a line of its own.
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  wideContent: { minWidth: '72%' },
  wrappingTrailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  group: { paddingVertical: 0 },
});
