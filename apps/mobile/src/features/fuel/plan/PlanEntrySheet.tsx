import { getPlanBounds, mealSlotSchema, type MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { MAX_COOKED_SERVINGS } from '@muster/core/fuel/recipe';
import { formatDate } from '@muster/core/lib/dates';
import type { ComponentProps, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '../../../components/ui/ChoiceField';
import { DateStepper } from '../../../components/ui/DateStepper';
import { Field } from '../../../components/ui/Field';
import { RecordSheet } from '../../../components/ui/RecordSheet';
import { useField } from '../../../hooks/use-field';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { ServingsStepper } from '../ServingsStepper';
import { SLOT_LABELS } from './slots';

const SLOT_OPTIONS = mealSlotSchema.options.map((value) => ({ value, label: SLOT_LABELS[value] }));

type FormValues = Pick<MealPlanEntry, 'date' | 'slot' | 'servings'>;

interface PlanEntrySheetProps extends Pick<
  ComponentProps<typeof RecordSheet>,
  'title' | 'deletion' | 'onClose'
> {
  defaultValues: FormValues;
  onSave: (values: FormValues) => Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PlanEntrySheet({ defaultValues, onSave, children, ...sheet }: PlanEntrySheetProps) {
  const bounds = getPlanBounds(useAppSelector(selectToday));
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const date = useField(control, 'date');
  const slot = useField(control, 'slot');
  const servings = useField(control, 'servings');

  return (
    <RecordSheet {...sheet} isDirty={formState.isDirty} onSave={handleSubmit(onSave)}>
      {children}
      <Field label={formatDate(date.value, 'dddd')}>
        <DateStepper {...date} label="Day" min={bounds.from} max={bounds.to} />
      </Field>
      <ChoiceField {...slot} label="Meal" options={SLOT_OPTIONS} />
      <ServingsStepper {...servings} label="Servings to cook" max={MAX_COOKED_SERVINGS} />
    </RecordSheet>
  );
}
