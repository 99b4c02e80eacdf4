import { parseDecimal } from '@muster/core/units/parse';
import { convertToDisplay, convertToStored, type Unit } from '@muster/core/units/units';
import { useState } from 'react';
import { Input, type InputProps } from './Input';

const NO_UNIT: Unit = { symbol: '', factor: 1, precision: 2 };

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  /** In the stored unit. Null when blank, and NaN while the text is not a number. */
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  /** The unit that the user types in. */
  unit?: Unit;
}

/** Accepts a decimal comma or point, and converts a value only when the user edits it. */
export function NumberInput({
  value = null,
  onChange,
  unit = NO_UNIT,
  ...input
}: NumberInputProps) {
  const [typed, setTyped] = useState<{ text: string; value: number | null; symbol: string }>();
  const formatted =
    value === null || Number.isNaN(value) ? '' : String(convertToDisplay(value, unit));
  // Shows the text as typed ("102,") for as long as it still stands for `value`.
  const text =
    typed?.symbol === unit.symbol && Object.is(typed.value, value) ? typed.text : formatted;

  function handleChange(newText: string) {
    const displayValue = parseDecimal(newText);
    const newValue = displayValue === null ? null : convertToStored(displayValue, unit);
    setTyped({ text: newText, value: newValue, symbol: unit.symbol });
    onChange(newValue);
  }

  return (
    <Input
      inputMode="decimal"
      maxLength={10}
      selectTextOnFocus
      {...input}
      value={text}
      onChange={handleChange}
    />
  );
}
