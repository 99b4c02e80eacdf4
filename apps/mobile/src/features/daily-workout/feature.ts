import type { Feature } from '../../store/types';
import { choiceSliceDefinition } from './choice-slice';

export const dailyWorkoutFeature: Feature = { slices: [choiceSliceDefinition] };
