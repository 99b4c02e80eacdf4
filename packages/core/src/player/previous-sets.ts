import { groupBy } from '../lib/arrays';
import type { LoggedSet } from '../training/log';
import type { LogRecord } from '../training/log-record';

/** Maps each movement id to its working sets in the latest log that has any. `logs` is oldest first. */
export function indexPreviousSets(logs: readonly LogRecord[]): Map<string, LoggedSet[]> {
  return new Map(
    logs.flatMap((log) => {
      const workingSets = log.versions?.[0]?.sets.filter((set) => !set.isPreparatory) ?? [];
      return [...groupBy(workingSets, (set) => set.movementId)];
    }),
  );
}
