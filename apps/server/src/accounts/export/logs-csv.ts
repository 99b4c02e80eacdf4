import { calculateSessionLoad, type LogVersion, type LoggedSet } from '@muster/core/training/log';
import type { Executor } from '@muster/db/client';
import Papa from 'papaparse';
import { listRecords } from '../../sync/records';
import { attachVersions } from '../../training/log-queries';

/** Papa's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

interface SetRow {
  logId: string;
  log: LogVersion;
  /** Both are absent for a log without sets. */
  set?: LoggedSet;
  setNumber?: number;
}

const COLUMNS: Record<string, (row: SetRow) => string | number | null | undefined> = {
  date: ({ log }) => log.date,
  workout: ({ log }) => log.title ?? log.kind,
  readiness: ({ log }) => log.score,
  adjustment: ({ log }) => log.adjustment,
  duration_min: ({ log }) => log.durationMin,
  session_rpe: ({ log }) => log.sessionRpe,
  session_load: ({ log }) => calculateSessionLoad(log),
  set: ({ setNumber }) => setNumber,
  movement: ({ set }) => set?.movementName ?? set?.movementId,
  reps: ({ set }) => set?.reps,
  load_kg: ({ set }) => set?.loadKg,
  rpe: ({ set }) => set?.rpe,
  distance_m: ({ set }) => set?.distanceM,
  duration_sec: ({ set }) => set?.durationSec,
  gain_m: ({ set }) => set?.gainM,
  pack_kg: ({ set }) => set?.packKg,
  average_hr: ({ set }) => set?.averageHr,
  notes: ({ log, setNumber = 1 }) => (setNumber === 1 ? log.notes : null),
  log_id: ({ logId }) => logId,
};

function listSetRows(logId: string, log: LogVersion): SetRow[] {
  if (log.sets.length === 0) return [{ logId, log }];
  return log.sets.map((set, index) => ({ logId, log, set, setNumber: index + 1 }));
}

/** One row for each set of each log's winning version, oldest first. */
export async function exportLogsCsv(executor: Executor, userId: string): Promise<string> {
  const logs = await attachVersions(executor, userId, await listRecords(executor, userId, 'logs'));
  const rows = logs.flatMap(({ id, versions: [winner] }) =>
    winner ? listSetRows(id, winner) : [],
  );
  const data = rows.map((row) => Object.values(COLUMNS).map((getCell) => getCell(row)));
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { escapeFormulae: FORMULA_PREFIX },
  );
  return BYTE_ORDER_MARK + csv;
}
