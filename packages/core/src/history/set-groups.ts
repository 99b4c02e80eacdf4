import { capitalizeFirstLetter } from '../lib/text';
import type { LoggedSet, SetField } from '../training/log';

export interface SetGroup {
  movementName: string;
  /** The index of the group's first set in the log. */
  startIndex: number;
  sets: [LoggedSet, ...LoggedSet[]];
}

/** A log written through the API may lack `movementName`. "back-squat" then reads "Back squat". */
export function getMovementName({ movementName, movementId }: LoggedSet): string {
  return movementName || capitalizeFirstLetter(movementId.replaceAll('-', ' '));
}

/** Groups consecutive sets of one movement. A warm-up is kept apart from the working sets. */
export function groupConsecutiveSets(sets: readonly LoggedSet[]): SetGroup[] {
  const groups: SetGroup[] = [];
  for (const [index, set] of sets.entries()) {
    const group = groups.at(-1);
    const isSameGroup =
      group?.sets[0].movementId === set.movementId &&
      Boolean(group.sets[0].isPreparatory) === Boolean(set.isPreparatory);
    if (isSameGroup) group.sets.push(set);
    else groups.push({ movementName: getMovementName(set), startIndex: index, sets: [set] });
  }
  return groups;
}

/** The fields to edit in a group of lifts: load, whichever amounts its sets have, and RPE. */
export function listGroupFields(sets: readonly LoggedSet[]): SetField[] {
  const amountFields = (['reps', 'distanceM', 'durationSec'] as const).filter((field) =>
    sets.some((set) => set[field] !== undefined),
  );
  return ['loadKg', ...(amountFields.length > 0 ? amountFields : (['reps'] as const)), 'rpe'];
}
