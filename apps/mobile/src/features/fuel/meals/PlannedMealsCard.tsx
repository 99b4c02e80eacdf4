import type { MealLog } from '@muster/core/fuel/meal-log';
import { listUnloggedEntries } from '@muster/core/fuel/meal-plan';
import type { Recipe } from '@muster/core/fuel/recipe';
import type { LocalDate } from '@muster/core/lib/dates';
import { joinDetails } from '@muster/core/lib/text';
import { formatNumber } from '@muster/core/units/format';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectPlanEntries } from '../plan/selectors';
import { SLOT_LABELS } from '../plan/slots';
import { selectRecipesById } from '../recipes/selectors';
import { LogRecipeSheet } from './LogRecipeSheet';

/** The recipes planned for `date` that are not among `meals` yet. */
export function PlannedMealsCard({ date, meals }: { date: LocalDate; meals: readonly MealLog[] }) {
  const allEntries = useAppSelector(selectPlanEntries);
  const recipesById = useAppSelector(selectRecipesById);
  const [selectedRecipe, setSelectedRecipe] = useState<Recipe | null>(null);

  const entries = allEntries.filter((entry) => entry.date === date);
  const plannedMeals = listUnloggedEntries(entries, meals).flatMap(({ id, slot, recipeId }) => {
    const recipe = recipesById.get(recipeId);
    return recipe ? { id, slot, recipe } : [];
  });

  return (
    <>
      {plannedMeals.length > 0 ? (
        <Card label="Still on your plan">
          {plannedMeals.map(({ id, slot, recipe }) => (
            <ListRow
              key={id}
              title={recipe.title}
              subtitle={joinDetails(SLOT_LABELS[slot], `${formatNumber(recipe.kcal)} kcal`)}
              trailing={
                <Button
                  label="Log"
                  accessibilityLabel={`Log ${recipe.title}`}
                  onPress={() => setSelectedRecipe(recipe)}
                />
              }
            />
          ))}
        </Card>
      ) : null}
      {selectedRecipe ? (
        <LogRecipeSheet
          recipe={selectedRecipe}
          date={date}
          onClose={() => setSelectedRecipe(null)}
        />
      ) : null}
    </>
  );
}
