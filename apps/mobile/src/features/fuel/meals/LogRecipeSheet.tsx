import { createRecipeMeal } from '@muster/core/fuel/meal-log';
import type { Recipe } from '@muster/core/fuel/recipe';
import type { LocalDate } from '@muster/core/lib/dates';
import { useSave } from '../../../hooks/use-save';
import { logMeal } from './meal-actions';
import { MealServingsSheet } from './MealServingsSheet';

interface LogRecipeSheetProps {
  recipe: Recipe;
  date: LocalDate;
  onClose: () => void;
  onLogged?: () => void;
}

export function LogRecipeSheet({ recipe, date, onClose, onLogged }: LogRecipeSheetProps) {
  const save = useSave(() => {
    onClose();
    onLogged?.();
  });
  return (
    <MealServingsSheet
      meal={createRecipeMeal(recipe)}
      onSave={(meal) => save(logMeal(meal, date), 'Meal logged')}
      onClose={onClose}
    />
  );
}
