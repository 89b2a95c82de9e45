import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../constants/theme';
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
  if (isDisabled) {
    return (
      <FieldFrame {...texts}>
        <View
          accessible
          role="group"
          aria-label={`${texts.label}, ${text}`}
          style={[fieldStyles.box, styles.readOnly]}
        >
          <AppText style={styles.text}>{text}</AppText>
        </View>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}, ${text || placeholder}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, styles.box, !!texts.error && fieldStyles.invalid]}
      >
        <AppText color={text ? 'text' : 'placeholder'} style={styles.text}>
          {text || placeholder}
        </AppText>
        <Icon name={icon} size={18} color={colors.secondaryText} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 8, gap: 2 },
  readOnly: { borderColor: colors.divider, backgroundColor: tones.neutral.tint },
  text: { flex: 1, paddingVertical: spacing.xs },
});
