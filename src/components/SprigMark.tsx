import { Path } from 'react-native-svg';
import { SPRIG_PATH } from '../constants/sprig';
import { colors } from '../constants/theme';

/** The two sprigs of the app's mark, for an `Svg` whose view box is 140 units square. */
export function SprigMark({ frontColor }: { frontColor: string }) {
  return (
    <>
      <Path
        d={SPRIG_PATH}
        fill={colors.brand}
        transform="translate(64 125) rotate(15) scale(1.1)"
      />
      <Path
        d={SPRIG_PATH}
        fill={frontColor}
        transform="translate(57 125) rotate(-22) scale(0.76)"
      />
    </>
  );
}
