import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { BoxedInput } from './BoxedInput';
import { FieldFrame, fieldStyles, type FieldTexts } from './FieldFrame';

export interface TextFieldProps extends FieldTexts, TextInputProps {
  unit?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input. Inside a form, use `FormText` or `FormNumber`. */
export function TextField({
  label,
  hint,
  error,
  unit,
  secureTextEntry,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <BoxedInput
        {...inputProps}
        isInvalid={!!error}
        boxStyle={secureTextEntry && styles.withButton}
        aria-label={label}
        accessibilityHint={error ?? hint ?? unit}
        secureTextEntry={secureTextEntry && !isRevealed}
        style={[fieldStyles.input, inputProps.multiline && styles.multiline, style]}
      >
        {unit ? (
          <AppText variant="caption" color="secondaryText">
            {unit}
          </AppText>
        ) : null}
        {secureTextEntry && (
          <IconButton
            isPlain
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color={colors.secondaryText}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </BoxedInput>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingVertical: spacing.sm, textAlignVertical: 'top' },
  withButton: { paddingRight: 0 },
});
