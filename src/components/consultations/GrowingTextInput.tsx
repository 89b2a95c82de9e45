import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { fieldStyles, type FieldTexts } from '../form/FieldFrame';

const MINIMUM_HEIGHT = 132;
const LINE_HEIGHT = 23;

type Props = FieldTexts & Pick<TextInputProps, 'value' | 'onChangeText' | 'placeholder'>;

/**
 * A long text that grows with its content, so its hint or error is above it. Its section's title is
 * its visible label.
 */
export function GrowingTextInput({ label, hint, error, ...inputProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={styles.frame}>
      {error || hint ? (
        <AppText variant="small" color={error ? 'danger' : 'secondaryText'} aria-live="polite">
          {error || hint}
        </AppText>
      ) : null}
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
          multiline
          scrollEnabled={false}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
          style={[
            fieldStyles.input,
            styles.input,
            { minHeight: Math.max(contentHeight, MINIMUM_HEIGHT) },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  box: { paddingVertical: spacing.sm },
  input: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});
