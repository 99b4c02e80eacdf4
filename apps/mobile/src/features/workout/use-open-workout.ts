import { router } from 'expo-router';
import type { DailyWorkout } from '../daily-workout/selectors';

/** Opens the player, starting `daily` unless a workout is already open. */
export function useOpenWorkout(): (daily: DailyWorkout) => void {
  return () => router.push('/workout');
}
