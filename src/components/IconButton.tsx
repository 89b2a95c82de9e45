import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** Without the white square, for use inside a card or a field. */
  isPlain?: boolean;
  color?: string;
}

export function IconButton({ icon, label, onPress, isPlain, color }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.square]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
});
