import { addDays, getWeekday } from '@muster/core/lib/dates';
import { suggestAdjustment } from '@muster/core/training/adjustment';
import { prescribeWorkout, prescriptionSchema } from '@muster/core/training/prescription';
import { buildSchedule } from '@muster/core/training/schedule';
import { formatStep } from '@muster/core/training/step-format';
import { calculateWorkoutTotals } from '@muster/core/training/totals';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCatalogue } from '../support/catalogue';
import { MONDAY, createBenchmark, createEnrollment } from '../support/programs';

const RUNS_PER_PROGRAM = 5;
const DEMAND_FIELDS = [
  'sets',
  'reps',
  'loadKg',
  'packKg',
  'distanceM',
  'durationSec',
  'gainM',
  'zone',
];

const { programs, movements, movementsById } = await readCatalogue();

const athletes = ['metric', 'imperial'].flatMap((units) => [
  { units, movementsById, maxesByMovementId: new Map(), benchmarks: [] },
  {
    units,
    movementsById,
    maxesByMovementId: new Map(movements.map(({ id }) => [id, { valueKg: 87.5 }])),
    benchmarks: [createBenchmark(), createBenchmark({ kind: 'ruck', valueSec: 2800, packKg: 15 })],
  },
]);

/** The outcomes repeat in a cycle. Its first week is green, so that every athlete finishes. */
const scenarioArbitrary = fc.record({
  startOffset: fc.nat(6),
  eventOffset: fc.option(fc.integer({ min: -10, max: 10 }), { freq: 4 }),
  outcomes: fc
    .array(fc.constantFrom('green', 'green', 'amber', 'amber', 'red', 'missed'), {
      minLength: 30,
      maxLength: 40,
    })
    .map((outcomes) => [...Array.from({ length: 7 }, () => 'green'), ...outcomes]),
});

/** Lives through a program one day at a time, and returns the logs and each morning's schedule. */
function simulateAthlete(program, { startOffset, eventOffset, outcomes }) {
  const startDate = addDays(MONDAY, startOffset);
  const eventDate =
    eventOffset === null ? null : addDays(startDate, program.weeks * 7 + eventOffset);
  const enrollment = createEnrollment(program, { startDate, eventDate });
  const logs = [];
  const schedules = [];

  for (let dayIndex = 0; ; dayIndex += 1) {
    const today = addDays(startDate, dayIndex);
    const schedule = buildSchedule({ workouts: program.workouts, enrollment, logs, today });
    const [next] = schedule.upcoming;
    if (!next) return { enrollment, logs, schedules };

    schedules.push(schedule);
    const outcome = outcomes[dayIndex % outcomes.length];
    if (next.date !== today || outcome === 'missed') continue;
    const adjustment = suggestAdjustment(outcome, next.workout);
    logs.push({
      date: today,
      adjustment,
      enrollmentId: enrollment.id,
      plannedWorkoutId: next.workout.id,
    });
  }
}

function listSteps({ blocks }) {
  return blocks.flatMap(({ steps }) => steps);
}

describe.for(programs)('$title', (program) => {
  const seed = program.workouts.length;
  const simulations = fc
    .sample(scenarioArbitrary, { numRuns: RUNS_PER_PROGRAM, seed })
    .map((scenario) => simulateAthlete(program, scenario));
  const versions = athletes.flatMap((athlete) =>
    program.workouts.map((workout) => {
      const prescribe = (band) =>
        prescribeWorkout({ ...program, workout }, suggestAdjustment(band, workout), athlete);
      return {
        units: athlete.units,
        green: prescribe('green'),
        amber: prescribe('amber'),
        red: prescribe('red'),
      };
    }),
  );

  test('every workout resolves in every band and both unit systems', () => {
    for (const { units, green, amber, red } of versions) {
      const steps = [green, amber, red].flatMap((version) =>
        listSteps(prescriptionSchema.parse(version)),
      );
      expect(steps.map((step) => formatStep(step, units)).join('\n')).not.toMatch(
        /NaN|undefined|^$|(^|[ ×])0 /m,
      );
    }
  });

  test('amber is never harder than green', () => {
    const harderFields = versions.flatMap(({ green, amber }) =>
      listSteps(amber).flatMap((step, index) => {
        const written = listSteps(green)[index];
        const fields = DEMAND_FIELDS.filter((field) => step[field] > written[field]);
        if (step.paceSecPerKm < written.paceSecPerKm) fields.push('paceSecPerKm');
        return fields.map((field) => `${amber.id}: ${field}`);
      }),
    );
    expect(harderFields).toEqual([]);
  });

  test('a first amber day has exactly 20% fewer sets', () => {
    const [{ green, amber }] = versions;
    expect(
      calculateWorkoutTotals(amber).workingSetCount / calculateWorkoutTotals(green).workingSetCount,
    ).toBe(0.8);
  });

  test('every key workout and test is done once, in order', () => {
    const keyIds = program.workouts
      .filter(({ isKey, isTest }) => isKey || isTest)
      .map(({ id }) => id);
    for (const { logs } of simulations) {
      const doneIds = logs
        .filter((log) => log.adjustment !== 'recovery')
        .map((log) => log.plannedWorkoutId);
      expect(doneIds.filter((id) => keyIds.includes(id))).toEqual(keyIds);
    }
  });

  test('each morning, the last workout is on the event date or the athlete is told why not', () => {
    for (const { enrollment, schedules } of simulations) {
      if (enrollment.eventDate === null) continue;
      const offDate = schedules.filter(
        ({ upcoming }) => upcoming.at(-1).date !== enrollment.eventDate,
      );
      for (const { eventFit } of offDate) expect(eventFit.status).toBeOneOf(['too_soon', 'passed']);
    }
  });

  test('no schedule puts two workouts on one day', () => {
    const stacked = simulations
      .flatMap(({ schedules }) => schedules)
      .filter(({ upcoming }) => new Set(upcoming.map(({ date }) => date)).size < upcoming.length);
    expect(stacked).toEqual([]);
  });

  test('workouts fall on training weekdays, the start date or the event date', () => {
    for (const { enrollment, logs } of simulations) {
      const offDays = logs.filter(
        ({ date }) => !enrollment.trainingWeekdays.includes(getWeekday(date)),
      );
      for (const { date } of offDays)
        expect(date).toBeOneOf([enrollment.startDate, enrollment.eventDate]);
    }
  });
});
