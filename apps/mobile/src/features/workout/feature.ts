import type { Feature } from '../../store/types';

export const workoutFeature: Feature = {};
