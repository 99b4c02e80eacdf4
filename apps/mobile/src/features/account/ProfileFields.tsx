import { goalSchema, type Goal, type Profile } from '@muster/core/accounts/user';
import { WEIGHT_UNITS, unitSystemSchema, type UnitSystem } from '@muster/core/units/units';
import type { Control } from 'react-hook-form';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { Column } from '../../components/ui/Column';
import { NumberField } from '../../components/ui/NumberField';
import { Row } from '../../components/ui/Row';
import { TextField } from '../../components/ui/TextField';
import { useField } from '../../hooks/use-field';
import { HeightField } from './HeightField';

export const UNIT_LABELS: Record<UnitSystem, string> = {
  metric: 'Kilograms and km',
  imperial: 'Pounds and miles',
};
const UNIT_OPTIONS = unitSystemSchema.options.map((value) => ({
  value,
  label: UNIT_LABELS[value],
}));

const SEX_OPTIONS = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
] as const;

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Strength',
  endurance: 'Endurance',
  selection: 'Selection',
  mountain: 'Mountain',
  hybrid: 'Hybrid',
  fat_loss: 'Fat loss',
};
const GOAL_OPTIONS = goalSchema.options.map((value) => ({ value, label: GOAL_LABELS[value] }));

const DAY_COUNT_OPTIONS = [2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) }));

export interface ProfileFieldsProps {
  control: Control<Profile>;
}

export function BodyFields({ control }: ProfileFieldsProps) {
  const units = useField(control, 'units');
  const displayName = useField(control, 'displayName');
  const sex = useField(control, 'sex');
  const birthYear = useField(control, 'birthYear');
  const height = useField(control, 'heightCm');
  const weight = useField(control, 'weightKg');

  return (
    <>
      <ChoiceField {...units} label="Units" options={UNIT_OPTIONS} />
      <TextField {...displayName} label="Name" autoComplete="name" />
      <ChoiceField
        {...sex}
        label="Sex"
        hint="Used only for your calorie target."
        options={SEX_OPTIONS}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <NumberField {...birthYear} label="Birth year" inputMode="numeric" maxLength={4} />
        </Column>
        <Column fill>
          <NumberField {...weight} label="Weight" unit={WEIGHT_UNITS[units.value]} />
        </Column>
      </Row>
      <HeightField {...height} units={units.value} />
    </>
  );
}

export function GoalFields({ control }: ProfileFieldsProps) {
  const goal = useField(control, 'goal');
  const daysPerWeek = useField(control, 'daysPerWeek');
  return (
    <>
      <ChoiceField {...goal} label="Goal" options={GOAL_OPTIONS} />
      <ChoiceField {...daysPerWeek} label="Training days a week" options={DAY_COUNT_OPTIONS} />
    </>
  );
}
