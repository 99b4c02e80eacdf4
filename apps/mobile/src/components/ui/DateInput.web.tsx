import { localDateSchema } from '@muster/core/lib/schemas';
import { useState } from 'react';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import type { DateInputProps } from './date-input-props';

/** The browser's own date picker. Partly typed dates are held here until they are valid. */
export function DateInput({ label, value, onChange, min, max }: DateInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChange(text: string) {
    const isValid =
      localDateSchema.safeParse(text).success && text >= (min ?? text) && text <= (max ?? text);
    setTypedText(isValid ? null : text);
    if (isValid) onChange(text);
  }

  return (
    <input
      type="date"
      aria-label={label}
      value={typedText ?? value}
      min={min}
      max={max}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setTypedText(null)}
      style={style}
    />
  );
}

const style = {
  boxSizing: 'border-box',
  height: sizes.control,
  padding: spacing.md,
  border: `1px solid ${colors.inactive}`,
  borderRadius: radii.control,
  backgroundColor: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: 17,
} as const;
