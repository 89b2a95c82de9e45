import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii } from '../../constants/theme';
import { useRecordingManager } from '../../context/ConsultationContext';

const HEIGHT = 60;
const BAR_WIDTH = 4;
const OLDEST_BAR_OPACITY = 0.35;

/** The recent microphone levels, newest at the right. Decorative. */
export function LevelMeter({ isPaused }: { isPaused: boolean }) {
  const levels = useStore(useRecordingManager().session.meter, meter => meter.levels);
  const backgroundColor = isPaused ? colors.summaryTrack : colors.brand;
  return (
    <View style={styles.meter} aria-hidden>
      {levels.map((level, index) => {
        const height = BAR_WIDTH + level * (HEIGHT - BAR_WIDTH);
        const opacity = OLDEST_BAR_OPACITY + ((1 - OLDEST_BAR_OPACITY) * index) / levels.length;
        return <View key={index} style={[styles.bar, { height, opacity, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
