import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const DIAMETER = 64;

interface Props {
  icon: IconName;
  label: string;
  background: ColorName;
  onPress(): void;
}

/** A recorder button on a summary card, with its label underneath. */
export function RoundControl({ icon, label, background, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.control}>
      <View style={[styles.disc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={30} color={colors.onPrimary} />
      </View>
      <AppText variant="caption" color="summarySecondaryText" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.xs },
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
