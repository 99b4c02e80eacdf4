import type { LocalDate } from '@muster/core/lib/dates';
import { localDateSchema } from '@muster/core/lib/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { selectToday } from '../store/app-slice';
import { useAppSelector } from '../store/hooks';

/** The route's `date` parameter as state. An absent, invalid or future date reads as today. */
export function useDateParam(): [date: LocalDate, setDate: (date: LocalDate) => void] {
  const today = useAppSelector(selectToday);
  const requestedDate = localDateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  // Today is stored as no parameter, so that the screen moves on to the new day at midnight.
  const setDate = (date: LocalDate) =>
    router.setParams({ date: date === today ? undefined : date });
  return [requestedDate < today ? requestedDate : today, setDate];
}
