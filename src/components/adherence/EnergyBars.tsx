import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { AdherenceDay, AdherenceStatus } from '../../domain/adherence';
import type { CalendarDate } from '../../types/records';

const MINIMUM_BAR_HEIGHT = 4;
/** Keeps a target line that no bar reaches inside the chart. */
const TARGET_HEADROOM = 1.08;

const BAR_COLORS: Record<AdherenceStatus, string> = {
  below: colors.figure,
  met: colors.brand,
  exceeded: colors.sky,
  noData: colors.placeholder,
  noTarget: colors.summarySecondaryText,
};

function Bar({ height, color, isDimmed }: { height: number; color: string; isDimmed: boolean }) {
  const animatedStyle = useAnimatedStyle(() => ({
    height: withTiming(height),
    opacity: withTiming(isDimmed ? 0.35 : 1),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, animatedStyle]} />;
}

interface Props {
  days: readonly AdherenceDay[];
  height: number;
  /** Draws each day's target as a dashed line, for a summary card. */
  showsTarget?: boolean;
  /** Dims every other bar. */
  selectedDate?: CalendarDate;
}

/** Decorative: the text beside it carries the values. */
export function EnergyBars({ days, height, showsTarget, selectedDate }: Props) {
  const maximumKcal = Math.max(
    1,
    ...days.flatMap(day => [day.activeKcal ?? 0, day.target * TARGET_HEADROOM]),
  );
  const toHeight = (kcal: number) => (kcal / maximumKcal) * height;
  const toX = (index: number) => `${(index / days.length) * 100}%`;
  // Consecutive days with one target share a line, so that its dashes are even.
  const targetRuns = days
    .map(({ target }, index) => ({ target, index }))
    .filter(({ target, index }) => target !== days[index - 1]?.target);
  return (
    <View style={[styles.chart, { height }]} aria-hidden>
      {days.map(day => (
        <View key={day.date} style={styles.column}>
          <Bar
            height={Math.max(toHeight(day.activeKcal ?? 0), MINIMUM_BAR_HEIGHT)}
            color={BAR_COLORS[day.status]}
            isDimmed={selectedDate !== undefined && selectedDate !== day.date}
          />
        </View>
      ))}
      {showsTarget && (
        <Svg width="100%" height={height} style={styles.targets}>
          {targetRuns.map(
            ({ target, index }, runIndex) =>
              target > 0 && (
                <Line
                  key={index}
                  x1={toX(index)}
                  x2={toX(targetRuns[runIndex + 1]?.index ?? days.length)}
                  y1={height - toHeight(target)}
                  y2={height - toHeight(target)}
                  stroke={colors.summaryText}
                  strokeDasharray="4 4"
                />
              ),
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '68%', borderRadius: 4 },
  targets: { position: 'absolute', left: 0, top: 0 },
});
