import type { Recipe } from '@muster/core/fuel/recipe';
import { formatLongDate } from '@muster/core/lib/dates';
import { useState } from 'react';
import { goBack } from '../../../components/navigation';
import { Screen } from '../../../components/ui/Screen';
import { useDateParam } from '../../../hooks/use-date-param';
import { RecipeList } from '../recipes/RecipeList';
import { LogRecipeSheet } from './LogRecipeSheet';

export function LogRecipeScreen() {
  const [date] = useDateParam();
  const [recipe, setRecipe] = useState<Recipe | null>(null);

  return (
    <Screen
      eyebrow={formatLongDate(date)}
      title="Log a recipe"
      onBack={goBack}
      isScrollable={false}
    >
      <RecipeList onSelect={setRecipe} />
      {recipe ? (
        <LogRecipeSheet
          recipe={recipe}
          date={date}
          onClose={() => setRecipe(null)}
          onLogged={goBack}
        />
      ) : null}
    </Screen>
  );
}
