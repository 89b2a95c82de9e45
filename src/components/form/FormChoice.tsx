import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../OptionSheet';
import { SegmentedControl, type Option } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './Form';
import { PickerField } from './PickerField';

interface Props<Value extends string> {
  name: string;
  label: string;
  hint?: string;
  options: readonly (Option<Value> & { caption?: string })[];
}

/** A few short options, as pills. */
export function FormChoice<Value extends string>({ name, label, hint, options }: Props<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl
        kind="radio"
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}

/** Longer options, in a sheet. */
export function FormSelect<Value extends string>({ name, label, hint, options }: Props<Value>) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        text={options.find(option => option.value === value)?.label ?? ''}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
