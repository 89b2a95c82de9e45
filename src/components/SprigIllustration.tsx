import Svg, { Circle, Path } from 'react-native-svg';
import { SPRIG_PATH } from '../constants/sprig';
import { colors } from '../constants/theme';

export function SprigIllustration({ size = 140 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 140 140" aria-hidden>
      <Circle cx={70} cy={70} r={70} fill={colors.primaryTint} />
      <Path
        d={SPRIG_PATH}
        fill={colors.brand}
        transform="translate(64 125) rotate(15) scale(1.1)"
      />
      <Path
        d={SPRIG_PATH}
        fill={colors.primary}
        transform="translate(57 125) rotate(-22) scale(0.76)"
      />
    </Svg>
  );
}
