import { LOCAL_DATE_FORMAT, formatDate } from '@muster/core/lib/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { colors } from '../theme';
import { Button } from './Button';
import type { DateInputProps } from './date-input-props';
import { Row } from './Row';

export function DateInput({ label, value, onChange, min, max }: DateInputProps) {
  const picker = {
    value: dayjs(value).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format(LOCAL_DATE_FORMAT)),
  };

  if (Platform.OS === 'android') {
    const text = formatDate(value, 'ddd D MMM YYYY');
    return (
      <Button
        icon="calendar-outline"
        label={text}
        accessibilityLabel={`${label}, ${text}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <Row>
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
      />
    </Row>
  );
}
