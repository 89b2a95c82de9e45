import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { colors } from '../constants/theme';
import { AppText } from './AppText';

const DIAMETER = 88;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface Props {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  value: string;
  caption: string;
  color?: string;
}

/** A ring for a summary card. It grows with the text inside it. */
export function RingGauge({ fraction, value, caption, color = colors.brand }: Props) {
  const size = DIAMETER * Math.max(useWindowDimensions().fontScale, 1);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={[styles.gauge, { width: size, height: size }]} accessible>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}
        style={styles.ring}
        aria-hidden
      >
        <Circle {...circle} stroke={colors.summaryTile} />
        {fraction > 0 && (
          <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[Math.min(fraction, 1) * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </G>
        )}
      </Svg>
      <AppText variant="heading" color="summaryText">
        {value}
      </AppText>
      <AppText variant="small" color="summarySecondaryText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
