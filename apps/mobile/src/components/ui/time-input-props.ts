export interface TimeInputProps {
  /** Spoken, not shown. */
  label: string;
  value: { hour: number; minute: number };
  onChange: (value: TimeInputProps['value']) => void;
}
