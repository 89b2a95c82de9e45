import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, border: colors.primary, text: 'onPrimary' },
  outline: { background: colors.card, border: colors.primaryOutline, text: 'primary' },
  text: { background: 'transparent', border: 'transparent', text: 'primary' },
  /** On a summary card. */
  bright: { background: colors.brand, border: colors.brand, text: 'text' },
  danger: { background: colors.danger, border: colors.danger, text: 'onPrimary' },
  dangerOutline: { background: colors.card, border: tones.danger.tint, text: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  // A wrapped label would leave its icon alone at the edge.
  const showsIcon = !useHasLargeText();
  const { background, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && showsIcon && <Icon name={icon} size={20} color={colors[text]} />
      )}
      <AppText variant="bodyStrong" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
