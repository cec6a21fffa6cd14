import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate } from '../format';
import { playSelectionHaptic } from '../ui/haptics';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const VISIBLE_DAY_COUNT = 7;

interface WeekStripProps {
  dates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
  /** These dates get a dot, which screen readers announce as `markLabel`. */
  markedDates: Set<string>;
  markLabel: string;
}

/** A week of days at a time; the strip scrolls on to later weeks. */
export function WeekStrip({ dates, selectedDate, onSelect, markedDates, markLabel }: WeekStripProps): ReactNode {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const dayWidth = Math.max(MIN_TOUCH_SIZE, (useWindowDimensions().width - 2 * spacing.gutter) / VISIBLE_DAY_COUNT);
  const weekIndex = Math.floor(Math.max(0, dates.indexOf(selectedDate)) / VISIBLE_DAY_COUNT);
  const weekOffset = weekIndex * VISIBLE_DAY_COUNT * dayWidth;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: weekOffset });
  }, [weekOffset]);

  function selectDate(date: string): void {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      snapToInterval={dayWidth}
      decelerationRate="fast"
      // The effect above can run before the days are laid out.
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: weekOffset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const isMarked = markedDates.has(date);
        return (
          <Touchable
            key={date}
            role="tab"
            label={formatDate(date, 'EEEE d MMMM') + (isMarked ? `, ${markLabel}` : '')}
            aria-selected={isSelected}
            onPress={() => selectDate(date)}
            style={[styles.day, { width: dayWidth }, isSelected && { backgroundColor: colors.text }]}
          >
            <Text variant="label" color={isSelected ? 'background' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'EEE')}
            </Text>
            <Text variant="figure" color={isSelected ? 'background' : 'text'}>
              {formatDate(date, 'd')}
            </Text>
            <View
              style={[styles.dot, isMarked && { backgroundColor: isSelected ? colors.background : colors.success }]}
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginVertical: spacing.xs },
  days: { paddingHorizontal: spacing.gutter },
  day: { alignItems: 'center', paddingTop: 10, paddingBottom: 9, borderRadius: spacing.lg },
  dot: { width: 5, height: 5, borderRadius: 3, marginTop: 2 },
});
