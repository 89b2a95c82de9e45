import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../constants/theme';

interface Props {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

/** Decorative: the figure beside it carries the value. */
export function MeterBar({
  fraction,
  color = colors.brand,
  trackColor = colors.summaryTrack,
}: Props) {
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]} aria-hidden>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 3, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
