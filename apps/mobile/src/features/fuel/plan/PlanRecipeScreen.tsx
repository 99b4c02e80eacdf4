import { mealPlanEntrySchema, type MealPlanEntry } from '@muster/core/fuel/meal-plan';
import type { Recipe } from '@muster/core/fuel/recipe';
import { formatLongDate } from '@muster/core/lib/dates';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { goBack } from '../../../components/navigation';
import { Screen } from '../../../components/ui/Screen';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useSave } from '../../../hooks/use-save';
import { RecipeList } from '../recipes/RecipeList';
import { addPlanEntry } from './plan-actions';

const paramsSchema = mealPlanEntrySchema.pick({ date: true, slot: true });

function RecipePicker({ date, slot }: Pick<MealPlanEntry, 'date' | 'slot'>) {
  const save = useSave(goBack);
  const addRecipe = useAsyncAction(({ id, servings }: Recipe) =>
    save(addPlanEntry({ date, slot, recipeId: id, servings }), 'Added to your plan'),
  );

  return (
    <Screen
      eyebrow={formatLongDate(date)}
      title={`Add ${slot}`}
      onBack={goBack}
      isScrollable={false}
    >
      <RecipeList preferredCategory={slot} onSelect={addRecipe.run} />
    </Screen>
  );
}

/** Adds all the servings of the chosen recipe to the `date` and `slot` of the route. */
export function PlanRecipeScreen() {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <RecipePicker {...params} /> : <Redirect href="/fuel?section=plan" />;
}
