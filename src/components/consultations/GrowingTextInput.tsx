import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { BoxedInput } from '../form/BoxedInput';
import { fieldStyles, type FieldTexts } from '../form/FieldFrame';

const MINIMUM_HEIGHT = 132;
const LINE_HEIGHT = 23;

type Props = FieldTexts & Pick<TextInputProps, 'value' | 'onChangeText' | 'placeholder'>;

/**
 * A long text that grows with its content, so its hint or error is above it. Its section's title is
 * its visible label.
 */
export function GrowingTextInput({ label, hint, error, ...inputProps }: Props) {
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={styles.frame}>
      {error || hint ? (
        <AppText variant="small" color={error ? 'danger' : 'secondaryText'} aria-live="polite">
          {error || hint}
        </AppText>
      ) : null}
      <BoxedInput
        {...inputProps}
        isInvalid={!!error}
        boxStyle={styles.box}
        multiline
        scrollEnabled={false}
        aria-label={label}
        accessibilityHint={error ?? hint}
        onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
        style={[
          fieldStyles.input,
          styles.input,
          { minHeight: Math.max(contentHeight, MINIMUM_HEIGHT) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  box: { paddingVertical: spacing.sm },
  input: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});
