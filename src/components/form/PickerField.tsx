import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles, type FieldTexts } from './FieldFrame';

interface Props extends FieldTexts {
  /** The formatted value, or an empty string. */
  text: string;
  placeholder: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a native picker. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...texts
}: Props) {
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}, ${text || placeholder}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[fieldStyles.box, styles.box, !!texts.error && fieldStyles.invalid]}
      >
        <AppText color={text ? 'text' : 'placeholder'} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!isDisabled && <Icon name={icon} size={18} color={colors.secondaryText} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 8, gap: 2 },
  text: { flex: 1, paddingVertical: spacing.xs },
});
