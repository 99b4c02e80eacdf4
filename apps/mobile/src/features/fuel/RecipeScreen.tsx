import { mealPlanEntrySchema } from '@muster/core/fuel/meal-plan';
import type { Recipe } from '@muster/core/fuel/recipe';
import { joinDetails } from '@muster/core/lib/text';
import { formatDuration } from '@muster/core/units/format';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../components/navigation';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { EmptyState } from '../../components/ui/EmptyState';
import { NumberedList } from '../../components/ui/NumberedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { MacroFigures } from './MacroFigures';
import { LogRecipeSheet } from './meals/LogRecipeSheet';
import { AddToPlanSheet } from './plan/AddToPlanSheet';
import { RECIPE_CATEGORIES } from './recipes/categories';
import { FavoriteButton } from './recipes/FavoriteButton';
import { IngredientsCard } from './recipes/IngredientsCard';
import { LibraryLoadingState } from './recipes/LibraryLoadingState';
import { RecipePicture } from './recipes/RecipePicture';
import { fetchRecipes } from './recipes/recipes-slice';
import { selectRecipesById } from './recipes/selectors';
import { useDispatchOnFocus } from './use-dispatch-on-focus';

function RecipeDetail({ recipe, initialServings }: { recipe: Recipe; initialServings: number }) {
  const today = useAppSelector(selectToday);
  const [servings, setServings] = useState(initialServings);
  const [openSheet, setOpenSheet] = useState<'plan' | 'log' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      eyebrow={joinDetails('Recipe', formatDuration(recipe.durationMin * 60))}
      title={RECIPE_CATEGORIES[recipe.category].label}
      onBack={goBack}
      action={<FavoriteButton recipeId={recipe.id} />}
      footer={
        <Row>
          <Button fill variant="primary" label="Add to plan" onPress={() => setOpenSheet('plan')} />
          <Button fill label="Log" onPress={() => setOpenSheet('log')} />
        </Row>
      }
    >
      <RecipePicture recipe={recipe} variant="banner" />
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {recipe.title}
        </Text>
        {recipe.summary ? <Text color="muted">{recipe.summary}</Text> : null}
      </Column>
      <Card
        label="One serving"
        gap="sm"
        accessory={
          recipe.isVegetarian ? <Badge label="Vegetarian" tone="green" icon="leaf" /> : null
        }
      >
        <MacroFigures macros={recipe} />
      </Card>
      <IngredientsCard recipe={recipe} servings={servings} onServingsChange={setServings} />
      <Card label="Method">
        <NumberedList items={recipe.steps} />
      </Card>
      {openSheet === 'plan' ? (
        <AddToPlanSheet recipe={recipe} servings={servings} onClose={closeSheet} />
      ) : null}
      {openSheet === 'log' ? (
        <LogRecipeSheet recipe={recipe} date={today} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
}

export function RecipeScreen() {
  const params = useLocalSearchParams<{ id: string; servings?: string }>();
  const recipe = useAppSelector((state) => selectRecipesById(state).get(params.id));
  const requestedServings = mealPlanEntrySchema.shape.servings.safeParse(
    Number(params.servings),
  ).data;
  useDispatchOnFocus(fetchRecipes);

  if (recipe)
    return <RecipeDetail recipe={recipe} initialServings={requestedServings ?? recipe.servings} />;
  return (
    <Screen title="Recipe" onBack={goBack}>
      <LibraryLoadingState>
        <EmptyState
          icon="restaurant-outline"
          title="Recipe not found"
          message="It is no longer in the library. Go back and choose another."
        />
      </LibraryLoadingState>
    </Screen>
  );
}
