import type { Feature } from '../store/types';
import { accountFeature } from './account/feature';
import { chatFeature } from './chat/feature';
import { dailyWorkoutFeature } from './daily-workout/feature';
import { devicesFeature } from './devices/feature';
import { fuelFeature } from './fuel/feature';
import { movementsFeature } from './movements/feature';
import { programsFeature } from './programs/feature';
import { workoutFeature } from './workout/feature';

export const FEATURES: Feature[] = [
  accountFeature,
  programsFeature,
  dailyWorkoutFeature,
  workoutFeature,
  movementsFeature,
  devicesFeature,
  fuelFeature,
  chatFeature,
];
