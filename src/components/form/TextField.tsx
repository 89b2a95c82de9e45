import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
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
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          secureTextEntry && styles.withButton,
        ]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.placeholder}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline, style]}
        />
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
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingVertical: spacing.sm, textAlignVertical: 'top' },
  withButton: { paddingRight: 0 },
});
