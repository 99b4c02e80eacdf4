export interface WorkoutPorts {}
