import type { MealLog } from '@muster/core/fuel/meal-log';
import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { EditMealSheet } from './EditMealSheet';
import { MealRow } from './MealRow';

export function MealsCard({ meals }: { meals: readonly MealLog[] }) {
  const [editedMeal, setEditedMeal] = useState<MealLog | null>(null);
  return (
    <Card testID="meals" label="Meals">
      {meals.length === 0 ? (
        <Text color="muted">Nothing logged. Log a recipe, or enter the macros from a label.</Text>
      ) : null}
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} onPress={() => setEditedMeal(meal)} />
      ))}
      {editedMeal ? <EditMealSheet meal={editedMeal} onClose={() => setEditedMeal(null)} /> : null}
    </Card>
  );
}
