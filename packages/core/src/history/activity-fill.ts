import { sortBy } from '../lib/arrays';
import type { LogContent, LoggedSet } from '../training/log';
import type { Activity } from '../wearables/activity';

/** Distance and time are taken together, so that the pace comes from one measurement. */
function listMissingFigures(
  set: LoggedSet,
  { distanceM, durationSec, gainM, averageHr }: Activity,
) {
  const needsRecording = !set.durationSec || (!set.distanceM && Boolean(distanceM));
  const figures = {
    durationSec: needsRecording ? durationSec : null,
    distanceM: needsRecording ? distanceM : null,
    gainM: set.gainM ? null : gainM,
    averageHr: set.averageHr ? null : averageHr,
  };
  return Object.entries(figures).filter(([, value]) => value);
}

/** Fills the blanks of the log's main run, ruck or climb. Null when `activity` adds nothing. */
export function fillLogFromActivity(content: LogContent, activity: Activity) {
  const mainSets = content.sets.filter((set) => set.isEndurance && !set.isPreparatory);
  const target = sortBy(mainSets, (set) => set.durationSec ?? 0).at(-1);
  // Repeats that were ticked one by one cannot share one recording.
  const isRepeated = mainSets.filter((set) => set.movementId === target?.movementId).length > 1;
  if (!target || isRepeated || content.activityId) return null;

  const figures = listMissingFigures(target, activity);
  if (figures.length === 0) return null;
  const filledSet: LoggedSet = { ...target, ...Object.fromEntries(figures) };
  const sets = content.sets.map((set) => (set === target ? filledSet : set));
  return { filledSet, filledContent: { ...content, sets, activityId: activity.id } };
}
