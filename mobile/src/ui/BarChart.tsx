import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

const MIN_BAR_HEIGHT = 4;
const MAX_WIDE_BAR_COUNT = 24;

export interface Bar {
  /** What a screen reader says for this bar, unique in its chart: `07:00, 12 visits`. */
  label: string;
  value: number;
  /** Drawn faintly, as a forecast is. Bars whose value is not positive always are. */
  isMuted?: boolean;
}

interface BarChartProps {
  /** What the chart shows, for screen readers: `Visits by hour`. */
  label: string;
  bars: Bar[];
  /** Spread evenly under the bars, from the first to the last. */
  axisLabels: string[];
  height?: number;
}

export function BarChart({ label, bars, axisLabels, height = 64 }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const description = bars.filter((bar) => bar.value !== 0).map((bar) => bar.label);

  return (
    <View accessible role="img" aria-label={[label, ...description].join('. ')} style={styles.chart}>
      <View style={[styles.bars, { height, gap: bars.length > MAX_WIDE_BAR_COUNT ? 3 : spacing.xs }]}>
        {bars.map((bar) => (
          <View
            key={bar.label}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height),
                backgroundColor: bar.isMuted || bar.value <= 0 ? colors.surfaceElevated : colors.text,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map((axisLabel, index) => (
          <Text key={index} variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {axisLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
