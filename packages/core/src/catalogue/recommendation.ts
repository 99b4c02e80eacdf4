import type { Profile } from '../accounts/user';
import { sortBy } from '../lib/arrays';
import { programSummarySchema, type ProgramSummary } from './program';

type Preferences = Pick<Profile, 'goal' | 'daysPerWeek'>;

/** Lower is better. The weights order the criteria: goal, then available days, then level. */
function calculateMismatch(program: ProgramSummary, { goal, daysPerWeek }: Preferences): number {
  const goalIndex = program.goals.indexOf(goal);
  const goalPenalty = goalIndex === -1 ? 1000 : goalIndex * 25;
  const missingDayCount = Math.max(0, program.daysPerWeek - daysPerWeek);
  const unusedDayCount = Math.max(0, daysPerWeek - program.daysPerWeek);
  const levelIndex = programSummarySchema.shape.level.options.indexOf(program.level);
  return goalPenalty + missingDayCount * 20 + unusedDayCount * 3 + levelIndex * 2;
}

/** Returns the programs with the recommended one first. */
export function rankPrograms(
  programs: readonly ProgramSummary[],
  preferences: Preferences,
): ProgramSummary[] {
  return sortBy(programs, (program) => calculateMismatch(program, preferences));
}
