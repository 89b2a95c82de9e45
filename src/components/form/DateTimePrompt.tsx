import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { toLocalDate } from '../../helpers/calendar';
import type { CalendarDate } from '../../types/records';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface Props {
  mode: 'date' | 'time';
  title: string;
  /** A `CalendarDate` or a `ClockTime`, by `mode`. */
  value: string;
  maximumDate?: CalendarDate;
  onSelect(value: string): void;
  onClose(): void;
}

/** The day is arbitrary, and one on which no time zone changes its offset. */
function toLocalTime(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2020, 6, 15, hour, minute);
}

/** Opens the platform's date or time picker when it mounts. */
export function DateTimePrompt({ mode, title, value, maximumDate, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { presentation, View: PickerView } = useAdapters().dateTimePicker;
  const [pickedValue, setPickedValue] = useState(() =>
    mode === 'date' ? toLocalDate(value) : toLocalTime(value),
  );
  const selectValue = (picked: Date) => onSelect(format(picked, VALUE_PATTERNS[mode]));
  const pickerProps = {
    mode,
    language,
    value: pickedValue,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
    onCancel: onClose,
  };

  if (presentation === 'dialog') {
    return (
      <PickerView
        {...pickerProps}
        onChange={picked => {
          onClose();
          selectValue(picked);
        }}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <PickerView {...pickerProps} onChange={setPickedValue} />
          <Button
            label={t('common.done')}
            onPress={() => closeSheet(() => selectValue(pickedValue))}
          />
        </>
      )}
    </Sheet>
  );
}
