import { LOCAL_DATE_FORMAT, type LocalDate } from '@muster/core/lib/dates';

/** The calendar date of an instant, `offsetSec` east of UTC. The server's own zone plays no part. */
export function getDateAtOffset(timeMs: number, offsetSec: number): LocalDate {
  return new Date(timeMs + offsetSec * 1000).toISOString().slice(0, LOCAL_DATE_FORMAT.length);
}
