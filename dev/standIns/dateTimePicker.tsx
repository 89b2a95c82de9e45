import { format, parse } from 'date-fns';
import type { DateTimePicker, DateTimePickerProps } from '../../src/adapters/dateTimePicker';
import { colors, fonts, radii } from '../../src/constants/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const STYLE = {
  padding: 14,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  font: `18px ${fonts.regular}`,
};

function BrowserPicker({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      style={STYLE}
      defaultValue={format(value, PATTERNS[mode])}
      max={maximumDate && format(maximumDate, PATTERNS.date)}
      onChange={({ target }) =>
        target.value && onChange(parse(target.value, PATTERNS[mode], value))
      }
    />
  );
}

export const previewDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  View: BrowserPicker,
};
