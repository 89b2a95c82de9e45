import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useFormActions, useFormField } from './Form';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  name: string;
  /** Return submits the form instead of moving to the next field. */
  isLast?: boolean;
}

export function FormText({ name, isLast, onChangeText, ...props }: Props) {
  const { value, error, setValue, markTouched } = useFormField(name);
  const { inputs, submit } = useFormActions();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    inputs.set(name, { focus: () => input.current?.focus() });
    return () => void inputs.delete(name);
  }, [inputs, name]);

  function focusNextInput() {
    const names = [...inputs.keys()];
    const nextInput = inputs.get(names[names.indexOf(name) + 1] ?? '');
    if (nextInput) {
      nextInput.focus();
    } else {
      input.current?.blur();
    }
  }

  const returnKeyProps = {
    enterKeyHint: isLast ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: isLast ? submit : focusNextInput,
  } as const;

  return (
    <TextField
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
      ref={input}
      value={value}
      error={error}
      onChangeText={text => {
        setValue(text);
        onChangeText?.(text);
      }}
      // Passing through an empty field is not yet a mistake.
      onBlur={value === '' ? undefined : markTouched}
    />
  );
}

export function FormNumber({ isInteger, ...props }: Props & { isInteger?: boolean }) {
  return <FormText inputMode={isInteger ? 'numeric' : 'decimal'} selectTextOnFocus {...props} />;
}

export function FormEmail(props: Props) {
  return <FormText inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function FormPassword(props: Props) {
  return <FormText secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}
