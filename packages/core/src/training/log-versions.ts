import { sortBy } from '../lib/arrays';
import type { LogVersion } from './log';

type VersionHeader = Pick<LogVersion, 'versionId' | 'replaces' | 'updatedAt'>;

/** Returns the versions that nothing replaces, newest first; `versionId` breaks a tie. */
export function findLiveVersions<Version extends VersionHeader>(
  versions: readonly Version[],
): Version[] {
  const replacedIds = new Set(versions.flatMap((version) => version.replaces));
  const liveVersions = versions.filter((version) => !replacedIds.has(version.versionId));
  return sortBy(liveVersions, ({ updatedAt, versionId }) => `${updatedAt} ${versionId}`).reverse();
}

/**
 * Corrects `updatedAt` for clock skew: at most the arrival time, so that a fast clock cannot win
 * every conflict, and then later than every version that it replaces.
 */
export function normalizeUpdatedAt(
  version: VersionHeader,
  storedVersions: readonly VersionHeader[],
  arrivalTimeMs: number,
): string {
  const lowerBoundsMs = storedVersions
    .filter((stored) => version.replaces.includes(stored.versionId))
    .map((parent) => Date.parse(parent.updatedAt) + 1);
  const cappedMs = Math.min(Date.parse(version.updatedAt), arrivalTimeMs);
  return new Date(Math.max(0, cappedMs, ...lowerBoundsMs)).toISOString();
}
