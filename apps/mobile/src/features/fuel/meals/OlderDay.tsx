import { MEAL_RETENTION_DAYS } from '@muster/core/fuel/collections';
import { getMealDayEndpoint } from '@muster/core/fuel/endpoints';
import type { MealDay } from '@muster/core/fuel/meal-log';
import type { LocalDate } from '@muster/core/lib/dates';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Text } from '../../../components/ui/Text';
import { serverApi } from '../../../sync/server-api';
import { MacroSummaryCard } from './MacroSummaryCard';
import { MealRow } from './MealRow';

const { useGetMealDayQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getMealDay: build.query<MealDay, LocalDate>({
      query: (date) => (api) => api.request(getMealDayEndpoint, { params: { date } }),
    }),
  }),
});

/** A read-only day from before the phone's cache. */
export function OlderDay({ date }: { date: LocalDate }) {
  const { currentData: day, error, refetch } = useGetMealDayQuery(date);
  if (!day) return <LoadingState errorMessage={error?.message} onRetry={() => void refetch()} />;
  if (day.meals.length === 0) {
    return (
      <EmptyState
        icon="restaurant-outline"
        title="Nothing logged"
        message="Choose another day to see what you ate."
      />
    );
  }

  return (
    <>
      {day.target ? <MacroSummaryCard date={date} meals={day.meals} target={day.target} /> : null}
      <Card label="Meals">
        {day.meals.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
        <Text
          variant="small"
          color="muted"
        >{`Meals can be changed for ${MEAL_RETENTION_DAYS} days.`}</Text>
      </Card>
    </>
  );
}
