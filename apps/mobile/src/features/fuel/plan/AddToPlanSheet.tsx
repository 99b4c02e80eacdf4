import { getDefaultSlot } from '@muster/core/fuel/meal-plan';
import type { Recipe } from '@muster/core/fuel/recipe';
import { useSave } from '../../../hooks/use-save';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { addPlanEntry } from './plan-actions';
import { PlanEntrySheet } from './PlanEntrySheet';

interface AddToPlanSheetProps {
  recipe: Recipe;
  servings: number;
  onClose: () => void;
}

export function AddToPlanSheet({ recipe, servings, onClose }: AddToPlanSheetProps) {
  const today = useAppSelector(selectToday);
  const save = useSave(onClose);
  return (
    <PlanEntrySheet
      title="Add to plan"
      defaultValues={{ date: today, slot: getDefaultSlot(recipe), servings }}
      onClose={onClose}
      onSave={(values) =>
        save(addPlanEntry({ ...values, recipeId: recipe.id }), 'Added to your plan')
      }
    />
  );
}
