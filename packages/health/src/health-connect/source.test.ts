import type * as HealthConnect from 'react-native-health-connect';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { healthConnectSource } from './source';

const DATE = '2026-01-06';

const healthConnect = vi.hoisted(
  () =>
    ({
      SdkAvailabilityStatus: { SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
      SleepStageType: {
        UNKNOWN: 0,
        AWAKE: 1,
        SLEEPING: 2,
        OUT_OF_BED: 3,
        LIGHT: 4,
        DEEP: 5,
        REM: 6,
      },
      ExerciseType: { RUNNING: 56 },
      getSdkStatus: vi.fn(async () => 3),
      initialize: vi.fn(async () => true),
      requestPermission: vi.fn(async () => []),
      getGrantedPermissions: vi.fn(async () => []),
      readRecords: vi.fn(async () => ({ records: [] })),
      aggregateGroupByPeriod: vi.fn(async () => []),
      aggregateRecord: vi.fn(),
    }) satisfies Partial<Record<keyof typeof HealthConnect, unknown>>,
);
vi.mock('react-native-health-connect', () => healthConnect);

const appState = vi.hoisted(() => ({ currentState: 'active' }));
vi.mock('react-native', () => ({ AppState: appState }));

function grantTypes(...recordTypes: string[]) {
  const permissions = recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
  healthConnect.getGrantedPermissions.mockResolvedValue(permissions);
}

function createInterval(startTime: string, endTime: string, fields = {}) {
  const formatInstant = (time: string) => new Date(`${DATE}T${time}`).toISOString();
  return { startTime: formatInstant(startTime), endTime: formatInstant(endTime), ...fields };
}

afterEach(() => {
  vi.resetAllMocks();
  appState.currentState = 'active';
});

describe('status', () => {
  test('is unavailable while Health Connect needs an update', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(2);

    expect(await healthConnectSource.connect()).toBe('unavailable');
  });

  test('is locked while the app is in the background', async () => {
    appState.currentState = 'background';

    expect(await healthConnectSource.status()).toBe('locked');
  });

  test('is denied when no type is granted', async () => {
    expect(await healthConnectSource.connect()).toBe('denied');
  });

  test('is connected when only some types are granted', async () => {
    grantTypes('SleepSession');

    expect(await healthConnectSource.connect()).toBe('connected');
  });
});

describe('pull', () => {
  test('reads only the granted types', async () => {
    grantTypes('SleepSession');

    await healthConnectSource.pull(DATE);

    expect(healthConnect.readRecords.mock.calls.map(([type]) => type)).toEqual(['SleepSession']);
    expect(healthConnect.aggregateGroupByPeriod).not.toHaveBeenCalled();
  });

  test('follows pages until the token is empty', async () => {
    grantTypes('SleepSession');
    healthConnect.readRecords
      .mockResolvedValueOnce({ records: [createInterval('00:00', '03:00')], pageToken: 'next' })
      .mockResolvedValueOnce({ records: [createInterval('03:00', '07:00')], pageToken: '' });

    const { metrics } = await healthConnectSource.pull(DATE);

    expect(metrics).toMatchObject([{ sleepMinutes: 420 }]);
    expect(healthConnect.readRecords).toHaveBeenCalledTimes(2);
  });

  test("uses Health Connect's own stage numbers", async () => {
    grantTypes('SleepSession');
    const stages = [
      createInterval('00:00', '04:00', { stage: 4 }),
      createInterval('04:00', '04:30', { stage: 3 }),
      createInterval('04:30', '06:00', { stage: 5 }),
    ];
    healthConnect.readRecords.mockResolvedValue({
      records: [createInterval('00:00', '06:00', { stages })],
    });

    const { metrics } = await healthConnectSource.pull(DATE);

    expect(metrics).toMatchObject([
      { sleepMinutes: 330, lightMin: 240, deepMin: 90, awakeMin: 30 },
    ]);
  });

  test('reads a total of 0 as missing, and energy in kilocalories', async () => {
    grantTypes('Steps', 'ActiveCaloriesBurned');
    const result = {
      COUNT_TOTAL: 0,
      ACTIVE_CALORIES_TOTAL: { inCalories: 640_000, inKilocalories: 640 },
    };
    healthConnect.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: `${DATE}T00:00`, result },
    ]);

    const { metrics } = await healthConnectSource.pull(DATE);

    expect(metrics).toMatchObject([{ date: DATE, steps: null, activeKcal: 640 }]);
  });

  test("fills an exercise's distance from the app that recorded it", async () => {
    grantTypes('ExerciseSession', 'Distance');
    const session = { exerciseType: 56, metadata: { id: 'e1', dataOrigin: 'watch.app' } };
    healthConnect.readRecords.mockResolvedValue({
      records: [createInterval('09:00', '09:30', session)],
    });
    healthConnect.aggregateRecord.mockImplementation(async ({ dataOriginFilter }) => ({
      DISTANCE: { inMeters: dataOriginFilter.includes('watch.app') ? 5000 : 9900 },
    }));

    const { activities } = await healthConnectSource.pull(DATE);

    expect(activities).toMatchObject([{ kind: 'run', durationSec: 1800, distanceM: 5000 }]);
  });
});
