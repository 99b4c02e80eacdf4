import { addDays, type DateRange } from '@muster/core/lib/dates';
import { METRIC_RETENTION_DAYS } from '@muster/core/readiness/collections';
import { listMetricsEndpoint } from '@muster/core/readiness/endpoints';
import { getMetricId, omitExcludedMetrics, type DailyMetric } from '@muster/core/readiness/metric';
import type { ReadinessInputs } from '@muster/core/readiness/score';
import { listLogsEndpoint } from '@muster/core/training/endpoints';
import type { WorkoutLog } from '@muster/core/training/log';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectLogs } from '../../sync/selectors';
import { serverApi } from '../../sync/server-api';
import { selectMetricExclusions, selectMetrics, selectReadinessInputs } from './selectors';

const { useGetOlderFactsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getOlderFacts: build.query<{ metrics: DailyMetric[]; logs: WorkoutLog[] }, DateRange>({
      query: (query) => async (api) => {
        const [metrics, logs] = await Promise.all([
          api.request(listMetricsEndpoint, { query }),
          api.request(listLogsEndpoint, { query }),
        ]);
        return { metrics: metrics.items, logs: logs.items };
      },
    }),
  }),
});

export interface ReadinessFacts {
  inputs: ReadinessInputs;
  /** Includes the records that were set aside. */
  allMetrics: DailyMetric[];
}

/** Of items with the same id, the last is kept. */
function mergeById<Item>(items: readonly Item[], getId: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getId(item), item])).values()];
}

/** Reads `range` from the phone, and from the server where it begins before the phone's cache. */
export function useReadinessFacts(range: DateRange) {
  const today = useAppSelector(selectToday);
  const localMetrics = useAppSelector(selectMetrics);
  const localLogs = useAppSelector(selectLogs);
  const exclusions = useAppSelector(selectMetricExclusions);
  const { firstLogDate } = useAppSelector(selectReadinessInputs);

  const isCached = range.from >= addDays(today, -METRIC_RETENTION_DAYS);
  const { currentData: older, error, refetch } = useGetOlderFactsQuery(range, { skip: isCached });

  const allMetrics = mergeById([...(older?.metrics ?? []), ...localMetrics], getMetricId);
  const logs = mergeById([...(older?.logs ?? []), ...localLogs], (log) => log.id);
  const inputs = { metrics: omitExcludedMetrics(allMetrics, exclusions), logs, firstLogDate };
  const facts: ReadinessFacts | null = isCached || older ? { inputs, allMetrics } : null;

  return { facts, errorMessage: error?.message, retry: () => void refetch() };
}
