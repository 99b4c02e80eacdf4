import type { MealLog } from '@muster/core/fuel/meal-log';
import type { LocalDate } from '@muster/core/lib/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useSave } from '../use-save';
import { EditMealSheet } from './EditMealSheet';
import { ManualMealSheet } from './ManualMealSheet';
import { logMeal } from './meal-actions';
import { MealRow } from './MealRow';

export function MealsCard({ date, meals }: { date: LocalDate; meals: readonly MealLog[] }) {
  const [editedMeal, setEditedMeal] = useState<MealLog | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const save = useSave(() => setIsAdding(false));

  return (
    <Card testID="meals" label="Meals">
      {meals.length === 0 ? (
        <Text color="muted">Nothing logged. Pick a recipe, or enter the figures from a label.</Text>
      ) : null}
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} onPress={() => setEditedMeal(meal)} />
      ))}
      <Row>
        <Button
          fill
          variant="primary"
          label="Log a recipe"
          onPress={() => router.push({ pathname: '/log-recipe', params: { date } })}
        />
        <Button fill label="Enter macros" onPress={() => setIsAdding(true)} />
      </Row>
      {isAdding ? (
        <ManualMealSheet
          onSave={(meal) => save(logMeal(meal, date), 'Meal logged')}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
      {editedMeal ? <EditMealSheet meal={editedMeal} onClose={() => setEditedMeal(null)} /> : null}
    </Card>
  );
}
