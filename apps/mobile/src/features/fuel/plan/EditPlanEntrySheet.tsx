import type { MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { useSave } from '../../../hooks/use-save';
import { useAppSelector } from '../../../store/hooks';
import { deleteRecords, saveRecords } from '../../../sync/writes';
import { openPlanPicker, openRecipe } from '../navigation';
import { selectRecipeTitle } from '../recipes/selectors';
import { PlanEntrySheet } from './PlanEntrySheet';

export function EditPlanEntrySheet({
  entry,
  onClose,
}: {
  entry: MealPlanEntry;
  onClose: () => void;
}) {
  const title = useAppSelector((state) => selectRecipeTitle(state, entry.recipeId));
  const save = useSave(onClose);

  function viewRecipe() {
    onClose();
    openRecipe(entry.recipeId, entry.servings);
  }

  function addRecipeToSlot() {
    onClose();
    openPlanPicker(entry);
  }

  return (
    <PlanEntrySheet
      title={title}
      defaultValues={entry}
      onSave={(values) =>
        save(saveRecords('mealPlanEntries', [{ ...entry, ...values }]), 'Plan saved')
      }
      deletion={{
        title: 'Delete this planned meal?',
        message: 'Your shopping list stays as it is until you build it again.',
        onConfirm: () =>
          save(deleteRecords('mealPlanEntries', [entry.id]), 'Removed from your plan'),
      }}
      onClose={onClose}
    >
      <Row>
        <Button fill label="View recipe" onPress={viewRecipe} />
        <Button fill label="Add a dish" onPress={addRecipeToSlot} />
      </Row>
    </PlanEntrySheet>
  );
}
