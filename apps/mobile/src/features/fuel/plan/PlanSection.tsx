import {
  getPlanBounds,
  getPlanWeek,
  sortPlanEntries,
  type MealPlanEntry,
} from '@muster/core/fuel/meal-plan';
import { filterByDateRange, listDates } from '@muster/core/lib/dates';
import { formatCount } from '@muster/core/lib/text';
import { useState } from 'react';
import { Column } from '../../../components/ui/Column';
import { List } from '../../../components/ui/List';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { fetchMissingRecipes } from '../recipes/offline-copy';
import { selectIsLibraryLoading, selectRecipesById } from '../recipes/selectors';
import { useDispatchOnFocus } from '../use-dispatch-on-focus';
import { BuildListButton } from './BuildListButton';
import { EditPlanEntrySheet } from './EditPlanEntrySheet';
import { PlanDayCard } from './PlanDayCard';
import { selectPlanEntries } from './selectors';
import { WeekStepper } from './WeekStepper';

function BuildListAction({ entries }: { entries: readonly MealPlanEntry[] }) {
  const recipesById = useAppSelector(selectRecipesById);
  const isLibraryLoading = useAppSelector(selectIsLibraryLoading);
  if (entries.length === 0) {
    return (
      <Notice message="Tap a meal below to choose its recipe. Then build your shopping list here." />
    );
  }

  const unavailableCount = entries.filter(({ recipeId }) => !recipesById.has(recipeId)).length;
  if (unavailableCount > 0 && isLibraryLoading) return <LoadingState />;

  return (
    <>
      {unavailableCount > 0 ? (
        <Notice
          tone="amber"
          message={`The totals and the shopping list leave out ${formatCount(unavailableCount, 'meal')} whose recipe is unavailable. Check your connection, or choose another recipe.`}
        />
      ) : null}
      <BuildListButton entries={entries} isDisabled={unavailableCount === entries.length} />
      <Text variant="small" color="muted">
        The list covers every serving you cook. Daily totals count one serving of each meal.
      </Text>
    </>
  );
}

export function PlanSection() {
  const today = useAppSelector(selectToday);
  const allEntries = useAppSelector(selectPlanEntries);
  const [weekOffset, setWeekOffset] = useState(0);
  const [editedEntry, setEditedEntry] = useState<MealPlanEntry | null>(null);
  useDispatchOnFocus(fetchMissingRecipes);
  const week = getPlanWeek(today, weekOffset);
  const entries = sortPlanEntries(filterByDateRange(allEntries, week));

  return (
    <>
      <List
        data={listDates(week)}
        renderItem={({ item: date }) => (
          <PlanDayCard
            date={date}
            entries={entries.filter((entry) => entry.date === date)}
            onEdit={setEditedEntry}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <WeekStepper
              week={week}
              bounds={getPlanBounds(today)}
              onStep={(weekCount) => setWeekOffset(weekOffset + weekCount)}
            />
            <BuildListAction entries={entries} />
          </Column>
        }
        // One screen holds two planned days or four empty ones.
        initialNumToRender={entries.length > 0 ? 2 : 4}
      />
      {editedEntry ? (
        <EditPlanEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      ) : null}
    </>
  );
}
