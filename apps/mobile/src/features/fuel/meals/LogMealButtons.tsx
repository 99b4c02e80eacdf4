import type { LocalDate } from '@muster/core/lib/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { useSave } from '../../../hooks/use-save';
import { ManualMealSheet } from './ManualMealSheet';
import { logMeal } from './meal-actions';

export function LogMealButtons({ date }: { date: LocalDate }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const save = useSave(closeSheet);

  return (
    <>
      <Row>
        <Button
          fill
          variant="primary"
          label="Log a recipe"
          onPress={() => router.push({ pathname: '/log-recipe', params: { date } })}
        />
        <Button fill label="Enter macros" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen ? (
        <ManualMealSheet
          onSave={(meal) => save(logMeal(meal, date), 'Meal logged')}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
