import { useState } from 'react';
import { TextField } from '../../../components/form/TextField';

interface Props {
  label: string;
  hint?: string;
  /** Read once. */
  initialName: string;
  maxLength: number;
  onChange(name: string): void;
}

/** Applies a name as it is typed. While the field is empty, the initial name applies. */
export function NameField({ initialName, onChange, ...fieldProps }: Props) {
  const [fallbackName] = useState(initialName);
  const [text, setText] = useState(initialName);

  function changeText(newText: string) {
    setText(newText);
    onChange(newText.trim() || fallbackName);
  }

  return (
    <TextField
      {...fieldProps}
      value={text}
      placeholder={fallbackName}
      selectTextOnFocus
      onChangeText={changeText}
    />
  );
}
