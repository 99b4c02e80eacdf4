import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { HealthSource, SourceStatus } from '@muster/core/wearables/health-source';
import dayjs from 'dayjs';
import { openURL } from 'expo-linking';
import { buildHealthData } from '../samples/health-data';
import { getLocalDate, getQueryStart } from '../samples/local-time';
import { READ_TYPES, hasSamplesSince, readSamples } from './queries';

/** A phone that is carried counts steps, so this many days without any sample suggests a refusal. */
const DENIAL_EVIDENCE_DAYS = 30;

/** iOS never reveals that reading was refused: the queries succeed and return nothing. */
async function getStatus(): Promise<SourceStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization({ toRead: READ_TYPES });
  if (requestStatus !== AuthorizationRequestStatus.unnecessary) return 'disconnected';
  if (!(await isProtectedDataAvailableAsync())) return 'locked';

  const startDate = dayjs().subtract(DENIAL_EVIDENCE_DAYS, 'day').toDate();
  return (await hasSamplesSince(startDate)) ? 'connected' : 'denied';
}

export const appleHealthSource: HealthSource = {
  source: 'apple_health',
  status: getStatus,
  async connect() {
    if (isHealthDataAvailable()) await requestAuthorization({ toRead: READ_TYPES });
    return getStatus();
  },
  // Only the user can withdraw a HealthKit permission. The app stops reading instead.
  disconnect: () => Promise.resolve(),
  async pull(since) {
    const samples = await readSamples(getQueryStart(since));
    return buildHealthData('apple_health', samples, { from: since, to: getLocalDate(Date.now()) });
  },
  // The Health switches are not on the app's own page in Settings.
  async openSettings() {
    await openURL('x-apple-health://');
  },
};
