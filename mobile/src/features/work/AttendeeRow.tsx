import type { Attendee } from '@gym/contract/attendance';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { BOOKING_STATUS_TAGS } from '../../components/bookingStatusTags';
import { formatClockTime, formatFullName } from '../../format';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface AttendeeRowProps {
  attendee: Attendee;
  /** Absent while attendance cannot be marked. */
  onChange?: (isPresent: boolean) => void;
}

export function AttendeeRow({ attendee: { member, status, enteredAt }, onChange }: AttendeeRowProps): ReactNode {
  const { colors } = useTheme();
  const isPresent = status === 'attended';
  const rowProps = {
    leading: <Avatar person={member} />,
    title: formatFullName(member),
    subtitle: enteredAt ? `Checked in at ${formatClockTime(enteredAt)}` : undefined,
  };

  if (!onChange) {
    return <Row {...rowProps} trailing={<Tag {...BOOKING_STATUS_TAGS[status]} />} />;
  }

  const checkbox = (
    <View
      style={[
        styles.checkbox,
        isPresent ? { backgroundColor: colors.accent } : { borderWidth: 1.5, borderColor: colors.textSecondary },
      ]}
    >
      {isPresent && <Check size={18} strokeWidth={3} color={colors.ink} />}
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      label={[rowProps.title, rowProps.subtitle].filter(Boolean).join(', ')}
      aria-checked={isPresent}
      onPress={() => onChange(!isPresent)}
    >
      <Row {...rowProps} value={status === 'noShow' ? 'No-show' : undefined} valueColor="danger" trailing={checkbox} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: 32, height: 32, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
