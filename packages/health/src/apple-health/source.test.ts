import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { appleHealthSource } from './source';

const DATE = '2026-01-06';

const healthKit = vi.hoisted(
  () =>
    ({
      AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
      CategoryValueSleepAnalysis: {
        inBed: 0,
        asleepUnspecified: 1,
        awake: 2,
        asleepCore: 3,
        asleepDeep: 4,
        asleepREM: 5,
      },
      WorkoutActivityType: { hiking: 24 },
      isHealthDataAvailable: vi.fn(() => true),
      isProtectedDataAvailableAsync: vi.fn(async () => true),
      getRequestStatusForAuthorization: vi.fn(async () => 2),
      // As on iOS, this resolves to true after a refusal too.
      requestAuthorization: vi.fn(async () => true),
      queryCategorySamples: vi.fn(async () => []),
      queryQuantitySamples: vi.fn(async () => []),
      queryStatisticsCollectionForQuantity: vi.fn(async () => []),
      queryWorkoutSamples: vi.fn(async () => []),
    }) satisfies Partial<Record<keyof typeof HealthKit, unknown>>,
);
vi.mock('@kingstinct/react-native-healthkit', () => healthKit);
vi.mock('expo-linking', () => ({}));

function createSleepSample(value: number, startTime: string, endTime: string) {
  return {
    value,
    startDate: new Date(`${DATE}T${startTime}`),
    endDate: new Date(`${DATE}T${endTime}`),
    sourceRevision: { source: { bundleIdentifier: 'watch' } },
  };
}

afterEach(() => vi.resetAllMocks());

describe('status', () => {
  test('is denied when the user was asked and every type is empty', async () => {
    expect(await appleHealthSource.connect()).toBe('denied');
  });

  test('is connected when any type has a sample', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([createSleepSample(1, '00:00', '06:00')]);

    expect(await appleHealthSource.status()).toBe('connected');
  });

  test('is locked, and not denied, while the phone is locked', async () => {
    healthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);

    expect(await appleHealthSource.status()).toBe('locked');
  });

  test('is unavailable on a device without Health', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await appleHealthSource.connect()).toBe('unavailable');
  });

  test('runs no query before the user has been asked', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);

    expect(await appleHealthSource.status()).toBe('disconnected');
    expect(healthKit.queryQuantitySamples).not.toHaveBeenCalled();
  });
});

describe('pull', () => {
  test('reads only the types that were requested', async () => {
    await appleHealthSource.connect();
    await appleHealthSource.pull(DATE);

    const [{ toRead }] = healthKit.requestAuthorization.mock.lastCall;
    const queriedTypes = [
      healthKit.queryCategorySamples,
      healthKit.queryQuantitySamples,
      healthKit.queryStatisticsCollectionForQuantity,
    ].flatMap((query) => query.mock.calls.map(([type]) => type));
    expect(toRead).toEqual(expect.arrayContaining(queriedTypes));
  });

  test('does not count time in bed, and reads core sleep as light', async () => {
    const { inBed, asleepCore } = healthKit.CategoryValueSleepAnalysis;
    healthKit.queryCategorySamples.mockResolvedValue([
      createSleepSample(inBed, '00:00', '08:00'),
      createSleepSample(asleepCore, '01:00', '07:00'),
    ]);

    const { metrics } = await appleHealthSource.pull(DATE);

    expect(metrics).toMatchObject([{ date: DATE, sleepMinutes: 360, lightMin: 360 }]);
  });

  test("takes steps from HealthKit's merged total and not from each device's samples", async () => {
    const startDate = new Date(`${DATE}T00:00`);
    const answerSteps = (items) => async (type: string) =>
      type.endsWith('StepCount') ? items : [];
    healthKit.queryQuantitySamples.mockImplementation(
      answerSteps([
        { startDate, quantity: 8000 },
        { startDate, quantity: 7500 },
      ]),
    );
    healthKit.queryStatisticsCollectionForQuantity.mockImplementation(
      answerSteps([{ startDate, sumQuantity: { quantity: 8210.4 } }]),
    );

    const { metrics } = await appleHealthSource.pull(DATE);

    expect(metrics).toMatchObject([{ steps: 8210, activeKcal: null }]);
  });

  test('turns a workout into a plain activity', async () => {
    const startDate = new Date(`${DATE}T09:00`);
    healthKit.queryWorkoutSamples.mockResolvedValue([
      {
        uuid: 'w1',
        workoutActivityType: healthKit.WorkoutActivityType.hiking,
        startDate,
        duration: { quantity: 5400.2 },
        totalDistance: { quantity: 9000 },
        metadata: { HKElevationAscended: { quantity: 240 } },
        getStatistic: async () => ({ averageQuantity: { quantity: 131.4 } }),
      },
    ]);

    expect((await appleHealthSource.pull(DATE)).activities).toEqual([
      {
        id: 'apple_health:w1',
        source: 'apple_health',
        kind: 'hike',
        date: DATE,
        startedAt: startDate.toISOString(),
        durationSec: 5400,
        distanceM: 9000,
        gainM: 240,
        averageHr: 131,
      },
    ]);
  });
});
