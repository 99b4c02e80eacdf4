import { getSeriesKey, type Benchmark } from '../training/benchmark';
import type { LogSummary } from '../training/log-record';
import { formatClock, formatDistance, formatElevation } from '../units/format';
import type { UnitSystem } from '../units/units';

const TOTALS = [
  { field: 'distanceM', name: 'Longest distance', format: formatDistance },
  { field: 'gainM', name: 'Biggest climb', format: formatElevation },
] as const;

interface LogHighlight {
  title: string;
  detail: string;
  isRecord: boolean;
}

interface TrainingRecords {
  logs: readonly LogSummary[];
  benchmarks: readonly Benchmark[];
  units: UnitSystem;
}

/** A first value beats nothing, so it is not a record. */
function listTotalRecords(log: LogSummary, { logs, units }: TrainingRecords): LogHighlight[] {
  const otherLogs = logs.filter(({ id }) => id !== log.id);
  return TOTALS.flatMap(({ field, name, format }) => {
    const previousBest = Math.max(0, ...otherLogs.map((other) => other[field]));
    const [total, previousTotal] = [format(log[field], units), format(previousBest, units)];
    if (previousBest === 0 || log[field] < previousBest || total === previousTotal) return [];
    const detail = `Your best of the past year was ${previousTotal}.`;
    return { title: `${name}: ${total}`, detail, isRecord: true };
  });
}

function describeBenchmark(benchmark: Benchmark, { benchmarks }: TrainingRecords): LogHighlight {
  const seriesKey = getSeriesKey(benchmark);
  const others = benchmarks.filter(
    (other) => other.id !== benchmark.id && getSeriesKey(other) === seriesKey,
  );
  const title = `${benchmark.name}: ${formatClock(benchmark.valueSec)}`;
  if (others.length === 0) {
    return { title, detail: 'Your first benchmark for this test.', isRecord: false };
  }
  const bestSec = Math.min(...others.map(({ valueSec }) => valueSec));
  const isRecord = benchmark.valueSec < bestSec;
  const detail = isRecord
    ? `${formatClock(bestSec - benchmark.valueSec)} faster than your best benchmark.`
    : `Your best benchmark is ${formatClock(bestSec)}.`;
  return { title, detail, isRecord };
}

/** The benchmark that `log` produced, and the totals in which it beats every other log. */
export function listLogHighlights(log: LogSummary, records: TrainingRecords): LogHighlight[] {
  const benchmark = records.benchmarks.find(({ id }) => id === log.id);
  return [
    ...(benchmark ? [describeBenchmark(benchmark, records)] : []),
    ...listTotalRecords(log, records),
  ];
}
