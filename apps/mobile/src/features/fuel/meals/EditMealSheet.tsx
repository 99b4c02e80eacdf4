import type { MealLog } from '@muster/core/fuel/meal-log';
import { formatNumber } from '@muster/core/units/format';
import { useSave } from '../../../hooks/use-save';
import { deleteRecords, saveRecords } from '../../../sync/writes';
import { ManualMealSheet } from './ManualMealSheet';
import { MealServingsSheet } from './MealServingsSheet';

export function EditMealSheet({ meal, onClose }: { meal: MealLog; onClose: () => void }) {
  const save = useSave(onClose);
  const MealSheet = meal.recipeId === null ? ManualMealSheet : MealServingsSheet;
  return (
    <MealSheet
      meal={meal}
      onSave={(changes) => save(saveRecords('mealLogs', [{ ...meal, ...changes }]), 'Meal saved')}
      deletion={{
        title: 'Delete this meal?',
        message: `Its ${formatNumber(meal.kcal)} kcal will come off the day’s total.`,
        onConfirm: () => save(deleteRecords('mealLogs', [meal.id]), 'Meal deleted'),
      }}
      onClose={onClose}
    />
  );
}
