import {
  CategoryValueSleepAnalysis,
  WorkoutActivityType,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import type { ActivityKind } from '@muster/core/wearables/activity';
import type { ActivityReading } from '@muster/core/wearables/sensor-values';
import { getLocalDate } from '../samples/local-time';
import type { HealthSamples, PointSample, SleepSample, SleepStage } from '../samples/types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';

/** Without a unit, HealthKit answers in the one that the user prefers. */
const UNITS = {
  [HRV]: 'ms',
  [RESTING_HEART_RATE]: 'count/min',
  [HEART_RATE]: 'count/min',
  [STEPS]: 'count',
  [ACTIVE_ENERGY]: 'kcal',
} as const;
type QuantityType = keyof typeof UNITS;
const QUANTITY_TYPES = Object.keys(UNITS) as QuantityType[];

/** Every type that a query below reads. Reading one that was never requested crashes the app. */
export const READ_TYPES = [...QUANTITY_TYPES, SLEEP, 'HKWorkoutTypeIdentifier'] as const;

const NO_LIMIT = 0;

const SLEEP_STAGES: Partial<Record<CategoryValueSleepAnalysis, SleepStage>> = {
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'light',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

const ACTIVITY_KINDS: Partial<Record<WorkoutActivityType, ActivityKind>> = {
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.hiking]: 'hike',
  [WorkoutActivityType.walking]: 'walk',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength',
};

function createQuery(startDate: Date, limit = NO_LIMIT) {
  return { filter: { date: { startDate } }, limit };
}

async function readSleep(startDate: Date): Promise<SleepSample[]> {
  const samples = await queryCategorySamples(SLEEP, createQuery(startDate));
  return samples.flatMap((sample) => {
    const stage = SLEEP_STAGES[sample.value];
    if (!stage) return [];
    return {
      originId: sample.sourceRevision.source.bundleIdentifier,
      stage,
      startMs: sample.startDate.getTime(),
      endMs: sample.endDate.getTime(),
    };
  });
}

async function readPoints(type: QuantityType, startDate: Date): Promise<PointSample[]> {
  const samples = await queryQuantitySamples(type, {
    ...createQuery(startDate),
    unit: UNITS[type],
  });
  return samples.map((sample) => ({ timeMs: sample.startDate.getTime(), value: sample.quantity }));
}

/** `midnight` anchors the daily buckets. */
async function readDailyTotals(type: QuantityType, midnight: Date) {
  const days = await queryStatisticsCollectionForQuantity(
    type,
    ['cumulativeSum'],
    midnight,
    { day: 1 },
    { filter: createQuery(midnight).filter, unit: UNITS[type] },
  );
  return new Map(
    days.flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity ? [[getLocalDate(startDate), sumQuantity.quantity] as const] : [],
    ),
  );
}

async function readWorkout(workout: WorkoutProxyTyped): Promise<ActivityReading> {
  const heartRate = await workout.getStatistic(HEART_RATE, UNITS[HEART_RATE]);
  return {
    sourceId: workout.uuid,
    kind: ACTIVITY_KINDS[workout.workoutActivityType] ?? 'other',
    date: getLocalDate(workout.startDate),
    startMs: workout.startDate.getTime(),
    durationSec: workout.duration.quantity,
    // The library converts both lengths to metres.
    distanceM: workout.totalDistance?.quantity,
    gainM: workout.metadata.HKElevationAscended?.quantity,
    averageHr: heartRate?.averageQuantity?.quantity,
  };
}

async function readWorkouts(startDate: Date): Promise<ActivityReading[]> {
  const workouts = await queryWorkoutSamples(createQuery(startDate));
  return Promise.all(workouts.map(readWorkout));
}

export async function readSamples(midnight: Date): Promise<HealthSamples> {
  const [sleep, hrvMs, restingHr, stepsByDate, activeKcalByDate, activities] = await Promise.all([
    readSleep(midnight),
    readPoints(HRV, midnight),
    readPoints(RESTING_HEART_RATE, midnight),
    readDailyTotals(STEPS, midnight),
    readDailyTotals(ACTIVE_ENERGY, midnight),
    readWorkouts(midnight),
  ]);
  return { sleep, hrvMs, restingHr, stepsByDate, activeKcalByDate, activities };
}

export async function hasSamplesSince(startDate: Date): Promise<boolean> {
  const query = createQuery(startDate, 1);
  const results = await Promise.all([
    queryCategorySamples(SLEEP, query),
    queryWorkoutSamples(query),
    ...QUANTITY_TYPES.map((type) => queryQuantitySamples(type, { ...query, unit: UNITS[type] })),
  ]);
  return results.some((samples) => samples.length > 0);
}
