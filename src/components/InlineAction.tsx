import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { spacing, TOUCH_TARGET } from '../constants/theme';

interface Props {
  icon: IconName;
  label: string;
  /** For screen readers, where `label` repeats on the screen. */
  spokenLabel?: string;
  onPress(): void;
}

/** A green, left-aligned action inside a card. */
export function InlineAction({ icon, label, spokenLabel = label, onPress }: Props) {
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} />
      <AppText variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
