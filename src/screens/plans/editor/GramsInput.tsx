import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { AppText } from '../../../components/AppText';
import { fieldStyles } from '../../../components/form/FieldFrame';
import { colors, fonts, spacing, TOUCH_TARGET, typography } from '../../../constants/theme';

const TEXT_WIDTH = 44;

interface Props extends TextInputProps {
  foodName: string;
  error: string | undefined;
  ref?: Ref<TextInput>;
}

/** The compact field beside a food's name, which serves as its visible label. */
export function GramsInput({ foodName, error, ...inputProps }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        isFocused && fieldStyles.focused,
        !!error && fieldStyles.invalid,
      ]}
    >
      <TextInput
        {...inputProps}
        aria-label={t('plans.item.gramsOf', { name: foodName })}
        accessibilityHint={error}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, { width: TEXT_WIDTH * Math.max(fontScale, 1) }]}
      />
      <AppText variant="caption" color="secondaryText" aria-hidden>
        {t('units.g')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.sm, gap: 4 },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'right',
    fontFamily: fonts.semiBold,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
