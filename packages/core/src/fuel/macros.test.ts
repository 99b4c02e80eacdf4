import { describe, expect, test } from 'vitest';
import {
  calculateMacroProgress,
  calculateMacroTarget,
  calculateRemainingMacros,
  describeMacroTarget,
} from './macros';

const YEAR = 2026;
const PROFILE = {
  units: 'metric',
  sex: 'male',
  birthYear: 1996,
  heightCm: 180,
  weightKg: 80,
  goal: 'selection',
  daysPerWeek: 4,
} as const;

describe('calculateMacroTarget', () => {
  test('applies Mifflin-St Jeor and splits the calories', () => {
    expect(calculateMacroTarget(PROFILE, YEAR)).toEqual({
      kcal: 2848,
      proteinG: 160,
      fatG: 79,
      carbG: 374,
    });
  });

  test('takes 15% off for fat loss and keeps the protein', () => {
    expect(calculateMacroTarget({ ...PROFILE, goal: 'fat_loss' }, YEAR)).toEqual({
      kcal: 2421,
      proteinG: 160,
      fatG: 67,
      carbG: 294,
    });
  });

  test('uses the female constant for a woman', () => {
    expect(calculateMacroTarget({ ...PROFILE, sex: 'female' }, YEAR).kcal).toBe(2582);
  });

  test.each([
    [1, 2492],
    [2, 2492],
    [3, 2670],
    [5, 3026],
    [6, 3204],
    [7, 3204],
  ])('gives %i training days %i kcal', (daysPerWeek, expectedKcal) => {
    expect(calculateMacroTarget({ ...PROFILE, daysPerWeek }, YEAR).kcal).toBe(expectedKcal);
  });

  test('never gives negative carbs', () => {
    const profile = {
      sex: 'female',
      birthYear: 1920,
      heightCm: 100,
      weightKg: 30,
      goal: 'fat_loss',
      daysPerWeek: 1,
    } as const;
    expect(calculateMacroTarget(profile, YEAR).carbG).toBe(0);
  });
});

test('the description of a target names its basal rate, activity factor and deficit', () => {
  expect(describeMacroTarget({ ...PROFILE, goal: 'fat_loss' }, YEAR)).toContain(
    '1,780 kcal at rest. Your target is 1.6 times that for 4 training days a week, less 15% for fat loss.',
  );
});

test('the description of a target gives protein by the pound in imperial units', () => {
  expect(describeMacroTarget({ ...PROFILE, units: 'imperial' }, YEAR)).toContain(
    '0.9 g for each lb',
  );
});

test('remaining macros are negative once a target is exceeded', () => {
  const target = { kcal: 2000, proteinG: 160, carbG: 200, fatG: 60 };
  expect(calculateRemainingMacros(target, { ...target, fatG: 72.5 }).fatG).toBe(-13);
});

test('progress towards a target of 0 is a finite number', () => {
  const macros = { kcal: 300, proteinG: 60, carbG: 0, fatG: 8 };
  expect(calculateMacroProgress(macros, macros).carbG).toBe(0);
});
