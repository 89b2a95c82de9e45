import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { colors } from '../constants/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** On the device's clock. */
  value: Date;
  maximumDate?: Date;
  language: string;
  onChange(value: Date): void;
  /** Called only by a dialog. */
  onCancel(): void;
}

export interface DateTimePicker {
  /** A dialog opens when it mounts and reports one final value; an inline picker needs a sheet. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DateTimePickerProps>;
}

const MINIMUM_DATE = new Date(1900, 0, 1, 12);

function InlinePicker({ mode, value, maximumDate, language, onChange }: DateTimePickerProps) {
  return (
    <NativePicker
      mode={mode}
      value={value}
      minimumDate={MINIMUM_DATE}
      maximumDate={maximumDate}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // Times are shown in 24 hours, which the picker takes from its locale.
      locale={language === 'en' ? 'en-GB' : language}
      themeVariant="light"
      accentColor={colors.primary}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

/** The library's component opens the dialog again, resetting it, whenever a handler changes. */
function DialogPicker({ mode, value, maximumDate, onChange, onCancel }: DateTimePickerProps) {
  const handleChange = useEffectEvent(onChange);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: MINIMUM_DATE,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, pickedValue) => handleChange(pickedValue),
      onDismiss: () => handleCancel(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function createNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', View: InlinePicker }
    : { presentation: 'dialog', View: DialogPicker };
}
