import {
  LOGGED_SERVINGS_STEP,
  MAX_LOGGED_SERVINGS,
  scaleMeal,
  type Meal,
} from '@muster/core/fuel/meal-log';
import { useState } from 'react';
import { RecordSheet } from '../../../components/ui/RecordSheet';
import { MacroFigures } from '../MacroFigures';
import { ServingsStepper } from '../ServingsStepper';
import type { MealSheetProps } from './meal-sheet-props';

export function MealServingsSheet({ meal, onSave, ...sheet }: MealSheetProps & { meal: Meal }) {
  const [servings, setServings] = useState(meal.servings);
  const scaledMeal = scaleMeal(meal, servings);
  return (
    <RecordSheet
      {...sheet}
      title={meal.name}
      isDirty={servings !== meal.servings}
      onSave={() => onSave(scaledMeal)}
    >
      <ServingsStepper
        label="Servings eaten"
        value={servings}
        step={LOGGED_SERVINGS_STEP}
        max={MAX_LOGGED_SERVINGS}
        onChange={setServings}
      />
      <MacroFigures macros={scaledMeal} />
    </RecordSheet>
  );
}
