import { zodResolver } from '@hookform/resolvers/zod';
import {
  getManualMealValues,
  manualMealSchema,
  type ManualMealValues,
  type Meal,
} from '@muster/core/fuel/meal-log';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Column } from '../../../components/ui/Column';
import { NumberField } from '../../../components/ui/NumberField';
import { RecordSheet } from '../../../components/ui/RecordSheet';
import { Row } from '../../../components/ui/Row';
import { TextField } from '../../../components/ui/TextField';
import { useField } from '../../../hooks/use-field';
import { NUTRIENTS, type Nutrient } from '../nutrients';
import type { MealSheetProps } from './meal-sheet-props';

const BLANK_VALUES: ManualMealValues = {
  name: '',
  kcal: null,
  proteinG: null,
  carbG: null,
  fatG: null,
};

interface GramsFieldProps {
  control: Control<ManualMealValues, unknown, z.output<typeof manualMealSchema>>;
  nutrient: Nutrient;
}

function GramsField({ control, nutrient }: GramsFieldProps) {
  const field = useField(control, nutrient.key, { deps: 'kcal' });
  return (
    <Column fill>
      <NumberField {...field} label={`${nutrient.label}, g`} />
    </Column>
  );
}

export function ManualMealSheet({ meal, onSave, ...sheet }: MealSheetProps & { meal?: Meal }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(manualMealSchema),
    defaultValues: meal ? getManualMealValues(meal) : BLANK_VALUES,
  });
  const name = useField(control, 'name');
  const kcal = useField(control, 'kcal');
  const saveMeal = handleSubmit((values) => onSave({ ...values, recipeId: null, servings: 1 }));

  return (
    <RecordSheet
      {...sheet}
      title={meal ? 'Edit meal' : 'Enter macros'}
      isDirty={formState.isDirty}
      onSave={saveMeal}
    >
      <TextField {...name} label="Name" placeholder="Optional" />
      <Row align="flex-start">
        {NUTRIENTS.map((nutrient) => (
          <GramsField key={nutrient.key} control={control} nutrient={nutrient} />
        ))}
      </Row>
      <NumberField
        {...kcal}
        label="Calories, kcal"
        hint="Leave blank to work them out from the macros."
      />
    </RecordSheet>
  );
}
