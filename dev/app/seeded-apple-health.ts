import { LOCAL_DATE_FORMAT, filterByDateRange, listDates } from '@muster/core/lib/dates';
import type { HealthSource, SourceStatus } from '@muster/core/wearables/health-source';
import { normalizeActivity } from '@muster/core/wearables/sensor-values';
import type { KeyValueStorage } from '@muster/mobile/ports/platform';
import dayjs from 'dayjs';
import { createSampleMetric } from '../sample-metrics';
import { listSampleRuns } from '../sample-wearable-days';
import { showSystemPrompt } from './system-prompt';

/** Holds `allowed`, `denied` or `failing`. Like a real permission, it belongs to the whole device. */
const PERMISSION_KEY = 'muster.dev.apple-health';

const PERMISSION_PROMPT = {
  title: 'Health access',
  message: 'Muster would like to read your Health data. This stand-in holds sample data.',
  choices: [
    { label: 'Allow', value: 'allowed' },
    { label: 'Deny', value: 'denied' },
    { label: 'Allow, but fail every read', value: 'failing' },
  ],
};

export function createSeededAppleHealth(storage: KeyValueStorage): HealthSource {
  async function getStatus(): Promise<SourceStatus> {
    const permission = await storage.getItem(PERMISSION_KEY);
    if (permission === null) return 'disconnected';
    return permission === 'denied' ? 'denied' : 'connected';
  }

  return {
    source: 'apple_health',
    status: getStatus,
    // iOS asks only once. The stand-in has no Settings page, so it asks on every connection.
    async connect() {
      await storage.setItem(PERMISSION_KEY, await showSystemPrompt(PERMISSION_PROMPT));
      return getStatus();
    },
    disconnect: () => Promise.resolve(),
    async pull(since) {
      const permission = await storage.getItem(PERMISSION_KEY);
      if (permission !== 'allowed') throw new Error(`${PERMISSION_KEY} is "${permission}".`);

      const range = { from: since, to: dayjs().format(LOCAL_DATE_FORMAT) };
      return {
        // Apple Health has no sleep score.
        metrics: listDates(range).map((date) => ({
          ...createSampleMetric(date, 'apple_health'),
          sleepScore: null,
        })),
        activities: filterByDateRange(listSampleRuns(range.to), range).flatMap(
          (run) => normalizeActivity('apple_health', run) ?? [],
        ),
      };
    },
  };
}
