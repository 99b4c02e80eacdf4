import type { ActivityKind } from '@muster/core/wearables/activity';
import type { ActivityReading } from '@muster/core/wearables/sensor-values';
import {
  ExerciseType,
  SleepStageType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { getLocalDate } from '../samples/local-time';
import type { HealthSamples, Interval, SleepSample, SleepStage } from '../samples/types';
import type { Reader } from './reader';

/** Each needs its `android.permission.health` entry in the app's config. */
export const READ_TYPES: RecordType[] = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'Steps',
  'ActiveCaloriesBurned',
  'ExerciseSession',
  'Distance',
  'ElevationGained',
  'HeartRate',
];

const SLEEP_STAGES: Partial<Record<number, SleepStage>> = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'light',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

const ACTIVITY_KINDS: Partial<Record<number, ActivityKind>> = {
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
  [ExerciseType.HIKING]: 'hike',
  [ExerciseType.WALKING]: 'walk',
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
};

function parseInterval({ startTime, endTime }: { startTime: string; endTime: string }): Interval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

/** A session without any known stage counts as asleep throughout. */
function listSleepSamples(session: RecordResult<'SleepSession'>): SleepSample[] {
  const originId = session.metadata?.dataOrigin ?? '';
  const samples = (session.stages ?? []).flatMap((interval) => {
    const stage = SLEEP_STAGES[interval.stage];
    return stage ? { ...parseInterval(interval), originId, stage } : [];
  });
  return samples.length > 0 ? samples : [{ ...parseInterval(session), originId, stage: 'asleep' }];
}

async function readExercise(
  reader: Reader,
  session: RecordResult<'ExerciseSession'>,
): Promise<ActivityReading> {
  const { startMs, endMs } = parseInterval(session);
  const [distance, elevation, heartRate] = await Promise.all([
    reader.aggregateSession('Distance', session),
    reader.aggregateSession('ElevationGained', session),
    reader.aggregateSession('HeartRate', session),
  ]);
  return {
    sourceId: session.metadata?.id ?? session.startTime,
    kind: ACTIVITY_KINDS[session.exerciseType] ?? 'other',
    date: getLocalDate(startMs),
    startMs,
    durationSec: (endMs - startMs) / 1000,
    distanceM: distance?.DISTANCE.inMeters,
    gainM: elevation?.ELEVATION_GAINED_TOTAL.inMeters,
    averageHr: heartRate?.BPM_AVG,
  };
}

export async function readSamples(reader: Reader): Promise<HealthSamples> {
  const [sleeps, hrvRecords, restingHrRecords, exercises, stepsByDate, activeKcalByDate] =
    await Promise.all([
      reader.listRecords('SleepSession'),
      reader.listRecords('HeartRateVariabilityRmssd'),
      reader.listRecords('RestingHeartRate'),
      reader.listRecords('ExerciseSession'),
      reader.readDailyTotals('Steps', (result) => result.COUNT_TOTAL),
      reader.readDailyTotals(
        'ActiveCaloriesBurned',
        (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
      ),
    ]);

  return {
    sleep: sleeps.flatMap(listSleepSamples),
    hrvMs: hrvRecords.map((record) => ({
      timeMs: Date.parse(record.time),
      value: record.heartRateVariabilityMillis,
    })),
    restingHr: restingHrRecords.map((record) => ({
      timeMs: Date.parse(record.time),
      value: record.beatsPerMinute,
    })),
    stepsByDate,
    activeKcalByDate,
    activities: await Promise.all(exercises.map((session) => readExercise(reader, session))),
  };
}
