import {
  getSetValueError,
  setFieldSchema,
  type SetField,
  type SetValues,
} from '@muster/core/training/log';
import { useState } from 'react';
import type { NumberInputProps } from '../../../components/ui/NumberInput';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { describeSetField, type DistanceScale } from './set-fields';

export type EditSetValue = (field: SetField, value: number | null) => void;

/**
 * Binds the inputs of one set. The focused field shows no error, because "1" is on the way to a
 * heart rate of 145.
 */
export function useSetInputs(
  setLabel: string,
  values: SetValues,
  onEdit: EditSetValue,
  scale?: DistanceScale,
) {
  const units = useAppSelector(selectUnits);
  const [focusedField, setFocusedField] = useState<SetField | null>(null);

  function getError(field: SetField): string | undefined {
    const value = values[field];
    return typeof value !== 'number' || field === focusedField
      ? undefined
      : getSetValueError(field, value);
  }

  function getInputProps(field: SetField): NumberInputProps {
    const { label, unit } = describeSetField(field, units, scale);
    return {
      label: `${setLabel}: ${label}`,
      unit,
      value: values[field],
      isInvalid: getError(field) !== undefined,
      onChange: (value) => onEdit(field, value),
      onFocus: () => setFocusedField(field),
      onBlur: () => setFocusedField((current) => (current === field ? null : current)),
    };
  }

  return { getInputProps, errorMessage: setFieldSchema.options.map(getError).find(Boolean) };
}
