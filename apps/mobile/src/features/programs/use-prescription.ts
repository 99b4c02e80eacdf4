import type { Workout } from '@muster/core/catalogue/workout';
import { prescribeWorkout, type Prescription } from '@muster/core/training/prescription';
import { useAppSelector } from '../../store/hooks';
import { selectAthleteContext } from '../daily-workout/selectors';

/** `workout` as written, with the athlete's own loads and paces. */
export function usePrescription(workout: Workout): Prescription {
  const athlete = useAppSelector(selectAthleteContext);
  return prescribeWorkout({ workout, recoveryWorkout: workout }, 'none', athlete);
}
