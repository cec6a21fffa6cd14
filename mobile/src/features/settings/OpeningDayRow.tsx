import type { DayHours } from '@gym/contract/gym';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { SwitchField } from '../../ui/form/SwitchField';
import { Text } from '../../ui/Text';
import { BUTTON_HEIGHT, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

const DEFAULT_HOURS: DayHours = { opensAt: '07:00', closesAt: '22:00' };
// A time picker has no 24:00, so closing at 00:00 stands for the end of the day.
const END_OF_DAY = '24:00';
const PICKER_MIDNIGHT = '00:00';

interface OpeningDayRowProps {
  dayName: string;
  /** Undefined on a closed day. */
  hours: DayHours | undefined;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (hours: DayHours | undefined) => void;
  onCopyToAllDays: (hours: DayHours) => void;
}

export function OpeningDayRow({
  dayName,
  hours,
  isExpanded,
  onToggle,
  onChange,
  onCopyToAllDays,
}: OpeningDayRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const hoursText = hours ? `${hours.opensAt}–${hours.closesAt}` : 'Closed';
  const isInvalid = hours !== undefined && hours.closesAt <= hours.opensAt;
  const validColor = hours ? 'text' : 'textSecondary';

  return (
    <View>
      <Touchable
        label={`${dayName}, ${hoursText}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[styles.summary, !isLargeText && styles.inline]}
      >
        <Text variant="name">{dayName}</Text>
        <Text variant="figure" color={isInvalid ? 'danger' : validColor}>
          {hoursText}
        </Text>
      </Touchable>
      {isExpanded && (
        <View style={styles.editor}>
          <SwitchField
            label={`Open on ${dayName}`}
            value={hours !== undefined}
            onChange={(isOpen) => onChange(isOpen ? DEFAULT_HOURS : undefined)}
          />
          {hours && (
            <>
              <DateTimeField
                label="Opens"
                mode="time"
                value={hours.opensAt}
                initialValue={hours.opensAt}
                onChange={(opensAt) => onChange({ ...hours, opensAt })}
              />
              <DateTimeField
                label="Closes"
                hint="Choose 00:00 for midnight."
                error={isInvalid ? 'Closing time must be after opening time' : undefined}
                mode="time"
                value={hours.closesAt === END_OF_DAY ? PICKER_MIDNIGHT : hours.closesAt}
                initialValue={DEFAULT_HOURS.closesAt}
                onChange={(time) => onChange({ ...hours, closesAt: time === PICKER_MIDNIGHT ? END_OF_DAY : time })}
              />
              <Button
                title="Use for every day"
                variant="secondary"
                size="small"
                onPress={() => onCopyToAllDays(hours)}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: BUTTON_HEIGHT, paddingVertical: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editor: { gap: spacing.sm, paddingBottom: spacing.lg },
});
