import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { CalendarDate } from '../../types/records';
import { DateTimePrompt } from './DateTimePrompt';
import { useFormField } from './Form';
import { PickerField } from './PickerField';

interface Props {
  name: string;
  label: string;
  hint?: string;
  mode: 'date' | 'time';
  /** Where the picker starts while the field is empty. Today, or noon, by default. */
  initialValue?: string;
  maximumDate?: CalendarDate;
}

/** Holds a `CalendarDate` or a `ClockTime`, or an empty string. */
export function FormDateTime({ name, label, hint, mode, initialValue, maximumDate }: Props) {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        text={isDate && value ? formatDate(value, 'medium') : value}
        placeholder={t('common.choose')}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          mode={mode}
          title={label}
          value={value || initialValue || (isDate ? today : '12:00')}
          maximumDate={maximumDate}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
