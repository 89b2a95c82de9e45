import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type TextInput, type TextInputProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BoxedInput } from '../../../components/form/BoxedInput';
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
  return (
    <BoxedInput
      {...inputProps}
      isInvalid={!!error}
      boxStyle={styles.box}
      aria-label={t('plans.item.gramsOf', { name: foodName })}
      accessibilityHint={error}
      style={[styles.input, { width: TEXT_WIDTH * Math.max(fontScale, 1) }]}
    >
      <AppText variant="caption" color="secondaryText" aria-hidden>
        {t('units.g')}
      </AppText>
    </BoxedInput>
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
