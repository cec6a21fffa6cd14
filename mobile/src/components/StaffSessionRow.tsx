import type { StaffSession } from '@gym/contract/schedule';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../format';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useIsCompact } from '../ui/useIsCompact';
import { useIsLargeText } from '../ui/useIsLargeText';
import { Thumbnail } from './Artwork';

interface StaffSessionRowProps {
  classType: Pick<StaffSession['classType'], 'name' | 'artworkName' | 'imageId'>;
  startsAt: string;
  isCancelled?: boolean;
  /** One line each, under the class name. */
  details: string[];
  onPress: () => void;
}

export function StaffSessionRow({
  classType,
  startsAt,
  isCancelled = false,
  details,
  onPress,
}: StaffSessionRowProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const startTime = formatClockTime(startsAt);
  const time = (
    <Text variant="figure" style={styles.time}>
      {startTime}
    </Text>
  );

  return (
    <Touchable
      label={[`${classType.name} at ${startTime}`, ...details].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && time}
      {!isCompact && <Thumbnail subject={classType} size={52} />}
      <View style={styles.text}>
        {isLargeText && time}
        <Text variant="name" style={isCancelled && styles.cancelled}>
          {classType.name}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  time: { minWidth: 50 },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
