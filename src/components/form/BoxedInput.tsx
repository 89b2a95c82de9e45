import { useState, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { fieldStyles } from './FieldFrame';

interface Props extends TextInputProps {
  isInvalid: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** An input in a border that shows focus and errors. `children`, such as a unit, follow it. */
export function BoxedInput({ isInvalid, boxStyle, children, ...inputProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        boxStyle,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.placeholder}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {children}
    </View>
  );
}
