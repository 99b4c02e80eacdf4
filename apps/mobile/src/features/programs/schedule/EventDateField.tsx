import { addDays, type LocalDate } from '@muster/core/lib/dates';
import type { Schedule } from '@muster/core/training/schedule';
import { DateField } from '../../../components/ui/DateField';
import { ListRow } from '../../../components/ui/ListRow';
import { Toggle } from '../../../components/ui/Toggle';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';

const MAX_DAYS_TO_EVENT = 730;

interface EventDateFieldProps {
  /** The schedule that the form's current values give, or null while they are invalid. */
  schedule: Schedule | null;
  value: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
  errorMessage?: string;
}

export function EventDateField({ schedule, value, onChange, errorMessage }: EventDateFieldProps) {
  const today = useAppSelector(selectToday);
  const endDate = schedule?.upcoming.at(-1)?.date ?? today;

  return (
    <>
      <ListRow
        title="Train for a date"
        subtitle="The last workout lands on it. If you miss days, the least important workouts make way."
        trailing={
          <Toggle
            label="Train for a date"
            value={value !== null}
            onChange={(isOn) => onChange(isOn ? endDate : null)}
          />
        }
      />
      {value === null ? null : (
        <DateField
          label="Event date"
          value={value}
          min={today}
          max={addDays(today, MAX_DAYS_TO_EVENT)}
          errorMessage={errorMessage}
          onChange={onChange}
        />
      )}
    </>
  );
}
