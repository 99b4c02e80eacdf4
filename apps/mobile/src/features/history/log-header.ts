import { getLogTitle } from '@muster/core/history/log-format';
import { formatDate } from '@muster/core/lib/dates';
import type { LogSummary } from '@muster/core/training/log-record';

export function getLogHeader(log: LogSummary) {
  return { eyebrow: formatDate(log.date, 'ddd D MMM YYYY'), title: getLogTitle(log) };
}
