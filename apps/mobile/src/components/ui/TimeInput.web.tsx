import dayjs from 'dayjs';
import { colors, fonts, sizes, textVariants } from '../theme';
import type { TimeInputProps } from './time-input-props';

/** The browser's own time picker. It is uncontrolled, so that a partly typed time is kept. */
export function TimeInput({ label, value, onChange }: TimeInputProps) {
  function handleChange(time: Date | null) {
    if (time) onChange({ hour: time.getUTCHours(), minute: time.getUTCMinutes() });
  }

  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={dayjs().hour(value.hour).minute(value.minute).format('HH:mm')}
      onChange={(event) => handleChange(event.target.valueAsDate)}
      style={style}
    />
  );
}

const style = {
  height: sizes.touchTarget,
  border: 'none',
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.condensed,
  fontSize: textVariants.figure.fontSize,
} as const;
