import type { WorkoutPorts } from '../ports/workout';

export const workoutAdapters: WorkoutPorts = {};
