import { START_MS, STEPS, createBlock, createTestDraft } from '@muster/test/workouts';
import { describe, expect, test } from 'vitest';
import { WEIGHT_UNITS, convertToDisplay, convertToStored } from '../units/units';
import { completeSet } from './draft-sets';
import { findBestEstimate, indexExerciseEstimates, isRecordEstimate } from './max-estimate';
import { formatPlatesPerSide } from './plates';
import { indexPreviousSets } from './previous-sets';

const convertPounds = (pounds: number) => convertToStored(pounds, WEIGHT_UNITS.imperial);

test.each([
  [95, 'metric', 'Each side: 25 + 10 + 2.5'],
  [142.5, 'metric', 'Each side: 25 + 25 + 10 + 1.25'],
  [61, 'metric', 'Each side: 20 + 0.5'],
  [20, 'metric', 'Empty bar'],
  [15, 'metric', undefined],
  [convertPounds(235), 'imperial', 'Each side: 45 + 45 + 5'],
])('the plates for %d kg in %s units are "%s"', (loadKg, units, expected) => {
  expect(formatPlatesPerSide(loadKg, units)).toBe(expected);
});

describe('the Epley estimate', () => {
  test('comes from the best set', () => {
    const sets = [
      { loadKg: 100, reps: 5 },
      { loadKg: 105, reps: 2 },
    ];
    expect(findBestEstimate(sets, 'metric')).toEqual({ valueKg: 116.7, loadKg: 100, reps: 5 });
  });

  test.each([
    { loadKg: 100, reps: 11 },
    { loadKg: 100, reps: 0 },
    { loadKg: null, reps: 5 },
    { loadKg: 900, reps: 5 },
  ])('is not offered for %o', (set) => {
    expect(findBestEstimate([set], 'metric')).toBeUndefined();
  });

  test('reads back in pounds as it was offered', () => {
    const { valueKg } = findBestEstimate([{ loadKg: convertPounds(225), reps: 5 }], 'imperial');
    expect(convertToDisplay(valueKg, WEIGHT_UNITS.imperial)).toBe(262.5);
  });

  test('is offered once for a movement that appears twice', () => {
    const draft = [0, 1].reduce(
      (updated, exerciseId) => completeSet(updated, { exerciseId, setIndex: 0 }, START_MS),
      createTestDraft([createBlock([STEPS.squat, { ...STEPS.squat, pctOfMax: 50 }])]),
    );
    expect([...indexExerciseEstimates(draft.exercises, 'metric')]).toMatchObject([
      [1, { valueKg: 122.5 }],
    ]);
  });

  test.each([
    [{ valueKg: 110, date: '2026-12-01' }, true],
    [{ valueKg: 140, date: '2026-12-01' }, false],
    [{ valueKg: 116.7, date: '2026-12-01' }, false],
    [{ valueKg: 116.7, date: '2027-01-07' }, true],
  ])('of 116.7 kg against %o is a record: %s', (max, expected) => {
    expect(isRecordEstimate({ valueKg: 116.7 }, [max], '2027-01-07')).toBe(expected);
  });
});

test('last time means the latest working sets of each movement', () => {
  const logs = [
    [{ movementId: 'back-squat', reps: 8 }],
    [{ movementId: 'back-squat', reps: 5 }],
    [{ movementId: 'back-squat', reps: 10, isPreparatory: true }],
  ].map((sets) => ({ versions: [{ sets }] }));
  expect(indexPreviousSets(logs).get('back-squat')).toMatchObject([{ reps: 5 }]);
});
