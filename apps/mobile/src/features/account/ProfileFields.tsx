import type { Goal, Profile } from '@muster/core/accounts/user';
import { HEIGHT_UNITS, WEIGHT_UNITS } from '@muster/core/units/units';
import type { Control } from 'react-hook-form';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { Column } from '../../components/ui/Column';
import { NumberField } from '../../components/ui/NumberField';
import { Row } from '../../components/ui/Row';
import { TextField } from '../../components/ui/TextField';
import { useField } from '../../hooks/use-field';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilograms and km' },
  { value: 'imperial', label: 'Pounds and miles' },
] as const;

const SEX_OPTIONS = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
] as const;

const GOAL_OPTIONS: { value: Goal; label: string }[] = [
  { value: 'endurance', label: 'Endurance' },
  { value: 'strength', label: 'Strength' },
  { value: 'selection', label: 'Selection' },
  { value: 'mountain', label: 'Mountain' },
  { value: 'hybrid', label: 'Hybrid' },
  { value: 'fat_loss', label: 'Fat loss' },
];

const DAY_COUNT_OPTIONS = [2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) }));

interface ProfileFieldsProps {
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
      <NumberField {...birthYear} label="Birth year" inputMode="numeric" maxLength={4} />
      <Row gap="md" align="flex-start">
        <Column fill>
          <NumberField {...height} label="Height" unit={HEIGHT_UNITS[units.value]} />
        </Column>
        <Column fill>
          <NumberField {...weight} label="Weight" unit={WEIGHT_UNITS[units.value]} />
        </Column>
      </Row>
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
