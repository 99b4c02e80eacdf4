import type { HealthSource, SourceStatus } from '@muster/core/wearables/health-source';
import { AppState } from 'react-native';
import {
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
} from 'react-native-health-connect';
import { buildHealthData } from '../samples/health-data';
import { getLocalDate, getQueryStart } from '../samples/local-time';
import { READ_TYPES, readSamples } from './queries';
import { createReader } from './reader';

/** Resolves to false if Health Connect is missing or needs an update. Every other call needs it. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function getGrantedTypes(): Promise<Set<string>> {
  const permissions = await getGrantedPermissions();
  return new Set(permissions.map(({ recordType }) => recordType));
}

async function getStatus(): Promise<SourceStatus> {
  if (!(await initializeClient())) return 'unavailable';
  return (await getGrantedTypes()).size > 0 ? 'connected' : 'denied';
}

export const healthConnectSource: HealthSource = {
  source: 'health_connect',
  // Health Connect refuses reads from an app that a background task launched.
  status: async () => (AppState.currentState === 'background' ? 'locked' : getStatus()),
  async connect() {
    if (await initializeClient()) {
      await requestPermission(READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    }
    return getStatus();
  },
  // `revokeAllPermissions` takes effect only after a restart. The app stops reading instead.
  disconnect: () => Promise.resolve(),
  async pull(since) {
    await initializeClient();
    const samples = await readSamples(createReader(await getGrantedTypes(), getQueryStart(since)));
    return buildHealthData('health_connect', samples, {
      from: since,
      to: getLocalDate(Date.now()),
    });
  },
  openSettings: async () => openHealthConnectSettings(),
};
