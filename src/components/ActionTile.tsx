import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconDisc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  /** Read by screen readers in place of `label`. */
  'aria-label'?: string;
  isLarge?: boolean;
  onPress(): void;
}

/** A button with its icon above its label, for use in `Columns`. */
export function ActionTile({
  icon,
  label,
  'aria-label': ariaLabel = label,
  isLarge,
  onPress,
}: Props) {
  return (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={[styles.tile, isLarge && styles.large]}
    >
      {isLarge ? <IconDisc icon={icon} size={48} /> : <Icon name={icon} />}
      <AppText
        variant={isLarge ? 'label' : 'smallLabel'}
        color={isLarge ? 'text' : 'secondaryText'}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  large: { paddingVertical: spacing.md, gap: spacing.sm },
});
