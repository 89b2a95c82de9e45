import NativePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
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

function NativePickerView({ language, onChange, onCancel, ...props }: DateTimePickerProps) {
  const iosDisplay = props.mode === 'date' ? 'inline' : 'spinner';
  const platformProps =
    Platform.OS === 'ios'
      ? ({
          display: iosDisplay,
          // Times are shown in 24 hours, which the picker takes from its locale.
          locale: language === 'en' ? 'en-GB' : language,
          themeVariant: 'light',
          accentColor: colors.primary,
        } as const)
      : { is24Hour: true };
  return (
    <NativePicker
      {...props}
      {...platformProps}
      minimumDate={MINIMUM_DATE}
      onValueChange={(_event, value) => onChange(value)}
      onDismiss={onCancel}
    />
  );
}

export function createNativeDateTimePicker(): DateTimePicker {
  return { presentation: Platform.OS === 'ios' ? 'inline' : 'dialog', View: NativePickerView };
}
