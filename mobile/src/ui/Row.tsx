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
      </View>
      {value ? (
        <Text variant="detail" color={valueColor} align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && !trailing && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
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
  text: { flex: 1 },
  value: { maxWidth: '55%' },
  group: { paddingVertical: 0 },
});
