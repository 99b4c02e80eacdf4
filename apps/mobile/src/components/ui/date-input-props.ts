import type { LocalDate } from '@muster/core/lib/dates';

export interface DateInputProps {
  /** Spoken, not shown. */
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
}
