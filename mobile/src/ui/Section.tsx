import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Quiet text at the end of the heading; with `onPressDetail` it is a link. */
  detail?: string;
  onPressDetail?: () => void;
  children?: ReactNode;
}

export function Section({ title, detail, onPressDetail, children }: SectionProps): ReactNode {
  const detailText = detail ? (
    <Text variant="detailStrong" color="textSecondary">
      {detail}
    </Text>
  ) : null;

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {onPressDetail ? (
          <Touchable label={`${detail}: ${title}`} onPress={onPressDetail} style={styles.link}>
            {detailText}
          </Touchable>
        ) : (
          detailText
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', alignItems: 'flex-end' },
});
