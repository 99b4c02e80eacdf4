import type { Profile } from '../accounts/user';
import { sortBy } from '../lib/arrays';
import type { ProgramSummary } from './program';

type Preferences = Pick<Profile, 'goal' | 'daysPerWeek'>;

/** The profile states no fitness level, so an advanced program must fit the days much better. */
const LEVEL_PENALTIES = { beginner: 0, intermediate: 2, advanced: 6 };

/** Lower is better. The weights order the criteria: goal, then available days, then level. */
function calculateMismatch(program: ProgramSummary, { goal, daysPerWeek }: Preferences): number {
  const goalIndex = program.goals.indexOf(goal);
  const goalPenalty = goalIndex === -1 ? 1000 : goalIndex * 25;
  const missingDayCount = Math.max(0, program.daysPerWeek - daysPerWeek);
  const unusedDayCount = Math.max(0, daysPerWeek - program.daysPerWeek);
  return goalPenalty + missingDayCount * 20 + unusedDayCount * 3 + LEVEL_PENALTIES[program.level];
}

/** Returns the programs with the recommended one first. */
export function rankPrograms(
  programs: readonly ProgramSummary[],
  preferences: Preferences,
): ProgramSummary[] {
  return sortBy(programs, (program) => calculateMismatch(program, preferences));
}

/** Keeps the other programs that are no easier than `finished`. */
export function filterNextPrograms(
  programs: readonly ProgramSummary[],
  finished: ProgramSummary,
): ProgramSummary[] {
  return programs.filter(
    ({ id, level }) =>
      id !== finished.id && LEVEL_PENALTIES[level] >= LEVEL_PENALTIES[finished.level],
  );
}

/** At most `dayCount` of the program's weekdays, evenly spread and ending on its last. */
export function suggestWeekdays(
  { suggestedWeekdays }: Pick<ProgramSummary, 'suggestedWeekdays'>,
  dayCount: number,
): number[] {
  const countKept = (length: number) => Math.floor((length * dayCount) / suggestedWeekdays.length);
  return suggestedWeekdays.filter((_weekday, index) => countKept(index + 1) > countKept(index));
}
