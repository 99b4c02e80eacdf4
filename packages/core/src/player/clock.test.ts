import { START_MS, getInstantMs } from '@muster/test/workouts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sortBy } from '../lib/arrays';
import {
  advanceClock,
  endPeriod,
  pauseClock,
  resumeClock,
  rewindPeriod,
  startClock,
  type Clock,
} from './clock';
import { findNextCue, listTransitions } from './clock-cues';
import { describeClock } from './clock-format';
import { buildSettingsPeriods, type ClockSettings } from './clock-settings';

const STOPWATCH = { type: 'stopwatch' } as const;
const COUNTDOWN = { type: 'countdown', durationSec: 300 } as const;
const EMOM = { type: 'emom', minuteCount: 10 } as const;
const AMRAP = { type: 'amrap', minuteCount: 12 } as const;
const INTERVAL = { type: 'interval', workSec: 40, restSec: 20, roundCount: 3 } as const;

function createClock(settings: ClockSettings) {
  return startClock(buildSettingsPeriods(settings), START_MS);
}

function readClock(clock: Clock, elapsedSec: number) {
  return describeClock(advanceClock(clock, getInstantMs(elapsedSec)));
}

test.each([
  [STOPWATCH, 3725, { label: 'Stopwatch', time: '1:02:05' }],
  [COUNTDOWN, 0.4, { time: '5:00' }],
  [COUNTDOWN, 61, { time: '3:59' }],
  [COUNTDOWN, 86_400, { isFinished: true, time: '5:00' }],
  [EMOM, 4, { label: 'Get ready', time: '0:06' }],
  [EMOM, 10 + 200, { label: 'Minute · 4 of 10', time: '0:40' }],
  [AMRAP, 0, { caption: 'then 12:00 AMRAP' }],
  [AMRAP, 10 + 90, { time: '10:30' }],
  [INTERVAL, 10 + 65, { label: 'Work · 2 of 3', time: '0:35', caption: 'then 0:20 rest' }],
  [INTERVAL, 10 + 45, { label: 'Rest', time: '0:15' }],
  [INTERVAL, 10 + 160, { isFinished: true, time: '2:40' }],
])('%o after %d s reads %o', (settings, elapsedSec, expected) => {
  expect(readClock(createClock(settings), elapsedSec)).toMatchObject(expected);
});

test('a clock reads the same whether or not it was advanced in between', () => {
  const settingsArbitrary = fc.constantFrom<ClockSettings>(
    STOPWATCH,
    COUNTDOWN,
    EMOM,
    AMRAP,
    INTERVAL,
  );
  fc.assert(
    fc.property(settingsArbitrary, fc.array(fc.nat(900_000)), (settings, offsetsMs) => {
      const instantsMs = sortBy(offsetsMs, Number).map((offsetMs) => START_MS + offsetMs);
      const clock = createClock(settings);

      const stepped = instantsMs.reduce(advanceClock, clock);

      expect(stepped).toEqual(advanceClock(clock, instantsMs.at(-1) ?? START_MS));
    }),
  );
});

test('a pause is not counted', () => {
  const paused = pauseClock(createClock(STOPWATCH), getInstantMs(30));
  expect(readClock(resumeClock(paused, getInstantMs(500)), 510).time).toBe('0:40');
});

test('a phone clock that was set back does not make time negative', () => {
  expect(readClock(createClock(STOPWATCH), -3600).time).toBe('0:00');
});

test('ending a period starts the next one in full', () => {
  const clock = endPeriod(createClock(INTERVAL), getInstantMs(20));
  expect(readClock(clock, 20)).toMatchObject({ label: 'Rest', time: '0:20' });
});

describe('rewindPeriod', () => {
  test('restarts a period that is under way', () => {
    const clock = rewindPeriod(createClock(INTERVAL), getInstantMs(60));
    expect(readClock(clock, 60)).toMatchObject({ label: 'Rest', time: '0:20' });
  });

  test('returns to the previous period from one that has just begun', () => {
    const clock = rewindPeriod(createClock(INTERVAL), getInstantMs(51));
    expect(readClock(clock, 51)).toMatchObject({ label: 'Work · 1 of 3', time: '0:40' });
  });

  test('restores the time of a stopwatch that was ended by mistake', () => {
    const ended = endPeriod(createClock(STOPWATCH), getInstantMs(600));
    expect(readClock(rewindPeriod(ended, getInstantMs(605)), 605).time).toBe('10:00');
  });
});

describe('cues', () => {
  function listCues(clock: Clock, nowMs = START_MS): string[] {
    const next = findNextCue(clock, nowMs);
    return next
      ? [`${(next.timeMs - START_MS) / 1000} ${next.cue}`, ...listCues(clock, next.timeMs)]
      : [];
  }

  test('three countdown cues precede the end', () => {
    expect(listCues(createClock(COUNTDOWN))).toEqual([
      '297 countdown',
      '298 countdown',
      '299 countdown',
      '300 end',
    ]);
  });

  test('each change of period is announced as work or rest', () => {
    const cues = listCues(createClock(INTERVAL)).filter((cue) => !cue.endsWith('countdown'));
    expect(cues).toEqual(['10 work', '50 rest', '70 work', '110 rest', '130 work', '170 end']);
  });

  test('a paused clock has no transitions', () => {
    expect(listTransitions(pauseClock(createClock(EMOM), START_MS), START_MS)).toEqual([]);
  });
});
