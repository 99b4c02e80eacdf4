import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { Button } from './Button';
import type { TimeInputProps } from './time-input-props';

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const time = dayjs().startOf('day').hour(value.hour).minute(value.minute);
  const picker = {
    mode: 'time',
    value: time.toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  } as const;

  return Platform.OS === 'android' ? (
    <Button
      icon="time-outline"
      label={time.format('HH:mm')}
      accessibilityLabel={`${label}, ${time.format('HH:mm')}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker {...picker} accessibilityLabel={label} display="compact" themeVariant="dark" />
  );
}
