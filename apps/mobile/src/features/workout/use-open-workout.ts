import { router } from 'expo-router';
import { useAppDispatch } from '../../store/hooks';
import type { DailyWorkout } from '../daily-workout/selectors';
import { startWorkout } from './draft-actions';

/** Opens the player, starting `daily` unless a workout is already open. */
export function useOpenWorkout(): (daily: DailyWorkout) => void {
  const dispatch = useAppDispatch();
  return (daily) => {
    void dispatch(startWorkout(daily));
    router.navigate('/workout');
  };
}
