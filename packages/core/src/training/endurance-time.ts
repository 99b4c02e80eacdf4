import { listMainSteps } from '../catalogue/workout';
import { clamp, roundHalfUp, sumBy } from '../lib/math';
import type { LogContent, LoggedSet } from './log';
import { estimateTravelDuration } from './totals';

function estimateUntimedSet(set: LoggedSet, { prescription }: LogContent): number {
  const step = (prescription ? listMainSteps(prescription) : [])
    .filter((candidate) => candidate.kind !== 'sets')
    .find(({ movementId }) => movementId === set.movementId);
  return estimateTravelDuration({
    // An added or swapped movement has no step. The ids `run` and `ruck` equal their kinds.
    movementKind: step?.movementKind ?? set.movementId,
    distanceM: set.distanceM,
    gainM: set.gainM,
    paceSecPerKm: step?.paceSecPerKm,
  });
}

/**
 * The time spent on runs, rucks and climbs. An endurance-only session with an untimed main set
 * counts whole. In any other session an untimed set is estimated, within the session's duration.
 */
export function calculateEnduranceSec(log: LogContent): number {
  const sessionSec = log.durationMin * 60;
  const mainSets = log.sets.filter((set) => !set.isPreparatory);
  const isUntimedOuting =
    mainSets.every((set) => set.isEndurance) && mainSets.some((set) => !set.durationSec);
  if (isUntimedOuting) return sessionSec;

  const enduranceSets = log.sets.filter((set) => set.isEndurance);
  const untimedSets = enduranceSets.filter((set) => !set.durationSec);
  const timedSec = sumBy(enduranceSets, (set) => set.durationSec ?? 0);
  const estimatedSec = roundHalfUp(sumBy(untimedSets, (set) => estimateUntimedSet(set, log)));
  return timedSec + clamp(sessionSec - timedSec, 0, estimatedSec);
}
