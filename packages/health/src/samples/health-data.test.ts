import dayjs from 'dayjs';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildHealthData } from './health-data';

const DATE = '2027-01-06';

/** `hour` counts from local midnight on `DATE`, so -2 is 22:00 the evening before. */
function getTimeMs(hour: number) {
  return dayjs(DATE)
    .add(hour * 60, 'minute')
    .valueOf();
}

function createSleep(stage: string, startHour: number, endHour: number, originId = 'watch') {
  return { originId, stage, startMs: getTimeMs(startHour), endMs: getTimeMs(endHour) };
}

function createPoint(hour: number, value: number) {
  return { timeMs: getTimeMs(hour), value };
}

function buildMetric(samples, date = DATE) {
  const empty = { sleep: [], hrvMs: [], restingHr: [], activities: [] };
  const totals = { stepsByDate: new Map(), activeKcalByDate: new Map() };
  const range = { from: date, to: date };
  return buildHealthData('apple_health', { ...empty, ...totals, ...samples }, range).metrics[0];
}

afterEach(() => vi.unstubAllEnvs());

test('a day without any sample has no record', () => {
  expect(buildMetric({})).toBeUndefined();
});

describe('sleep', () => {
  test('a night belongs to its waking date, and time awake is not sleep', () => {
    const sleep = [
      createSleep('light', -2, 1),
      createSleep('deep', 1, 2.5),
      createSleep('awake', 2.5, 3),
      createSleep('rem', 3, 5),
    ];

    expect(buildMetric({ sleep })).toMatchObject({
      sleepMinutes: 390,
      lightMin: 180,
      deepMin: 90,
      remMin: 120,
      awakeMin: 30,
    });
  });

  test('a night without stages has null stages', () => {
    const metric = buildMetric({ sleep: [createSleep('asleep', -1, 6)] });

    expect(metric).toMatchObject({ sleepMinutes: 420, deepMin: null, awakeMin: null });
  });

  test('of two origins, the one with stages counts', () => {
    const sleep = [createSleep('asleep', -2, 6, 'phone'), createSleep('light', -1, 6)];

    expect(buildMetric({ sleep })).toMatchObject({ sleepMinutes: 420 });
  });

  test('a watch that died in the night gives way to a complete record', () => {
    const sleep = [createSleep('asleep', -2, 6, 'phone'), createSleep('light', -2, 1)];

    expect(buildMetric({ sleep })).toMatchObject({ sleepMinutes: 480 });
  });

  test('an hour out of bed does not split the night', () => {
    const sleep = [createSleep('asleep', -3, -0.5), createSleep('asleep', 0.5, 5)];

    expect(buildMetric({ sleep })).toMatchObject({ sleepMinutes: 420 });
  });

  test('a nap is not added to the night', () => {
    const sleep = [createSleep('asleep', -1, 5), createSleep('light', 13, 14)];

    expect(buildMetric({ sleep })).toMatchObject({ sleepMinutes: 360 });
  });

  test('a nap does not stand in for a night that was not recorded', () => {
    expect(buildMetric({ sleep: [createSleep('light', 13, 14)] })).toBeUndefined();
  });

  test('a long sleep after a night shift counts', () => {
    const sleep = [createSleep('asleep', 10, 16)];

    expect(buildMetric({ sleep })).toMatchObject({ sleepMinutes: 360 });
  });

  test('the night on which clocks go forward is an hour shorter', () => {
    vi.stubEnv('TZ', 'America/Denver');
    const [startMs, endMs] = ['2027-03-13T22:00', '2027-03-14T06:00'].map(Date.parse);
    const sleep = [{ originId: 'watch', stage: 'asleep', startMs, endMs }];

    expect(buildMetric({ sleep }, '2027-03-14')).toMatchObject({ sleepMinutes: 420 });
  });

  test('however samples overlap, each minute counts once', () => {
    const hourArbitrary = fc.integer({ min: -2, max: 6 });
    const sampleArbitrary = fc
      .tuple(fc.constantFrom('asleep', 'light', 'deep', 'rem'), hourArbitrary, hourArbitrary)
      .map(([stage, ...hours]) => createSleep(stage, Math.min(...hours), Math.max(...hours)));

    fc.assert(
      fc.property(fc.array(sampleArbitrary), (samples) => {
        const metric = buildMetric({ sleep: [...samples, createSleep('light', -2, 6)] });

        expect(metric.sleepMinutes).toBe(480);
        expect(metric.deepMin + metric.remMin + metric.lightMin).toBe(480);
      }),
    );
  });
});

describe('heart', () => {
  test("HRV is the mean over the night's sleep", () => {
    const hrvMs = [
      createPoint(-4, 10),
      createPoint(-1, 50),
      createPoint(3, 61),
      createPoint(8, 10),
    ];

    const metric = buildMetric({ hrvMs, sleep: [createSleep('asleep', -2, 6)] });

    expect(metric).toMatchObject({ hrvMs: 55.5 });
  });

  test('without sleep, HRV is the mean from midnight to 09:00', () => {
    const hrvMs = [
      createPoint(-1, 10),
      createPoint(2, 50),
      createPoint(8, 60),
      createPoint(15, 10),
    ];

    expect(buildMetric({ hrvMs })).toMatchObject({ hrvMs: 55 });
  });

  test("the day's latest resting heart rate counts", () => {
    const restingHr = [createPoint(9, 51), createPoint(1, 55), createPoint(-3, 60)];

    expect(buildMetric({ restingHr })).toMatchObject({ restingHr: 51 });
  });
});
