import Svg, { Circle } from 'react-native-svg';
import { colors } from '../constants/theme';
import { SprigMark } from './SprigMark';

export function SprigIllustration({ size = 140 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 140 140" aria-hidden>
      <Circle cx={70} cy={70} r={70} fill={colors.primaryTint} />
      <SprigMark frontColor={colors.primary} />
    </Svg>
  );
}
