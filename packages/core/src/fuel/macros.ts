import { z } from 'zod';
import type { Profile } from '../accounts/user';
import { clamp, roundHalfUp, sumBy } from '../lib/math';

export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 };
const PROTEIN_GRAMS_PER_KG = 2;
const FAT_SHARE_OF_KCAL = 0.25;
const FAT_LOSS_FACTOR = 0.85;

export const macrosSchema = z.object({
  kcal: z.number('Calories must be from 0 to 20,000.').min(0).max(20_000),
  proteinG: z.number('Protein must be from 0 to 3,000 g.').min(0).max(3000),
  carbG: z.number('Carbs must be from 0 to 3,000 g.').min(0).max(3000),
  fatG: z.number('Fat must be from 0 to 3,000 g.').min(0).max(3000),
});
export type Macros = z.infer<typeof macrosSchema>;

type BodyProfile = Omit<Profile, 'displayName' | 'units'>;

/** The Mifflin-St Jeor equation, in kcal a day. */
function calculateBasalRate({ weightKg, heightCm, birthYear, sex }: BodyProfile, year: number) {
  return 10 * weightKg + 6.25 * heightCm - 5 * (year - birthYear) + (sex === 'male' ? 5 : -161);
}

/** 1.4 for up to 2 training days, rising by 0.1 a day to 1.8. */
export function getActivityFactor(daysPerWeek: number): number {
  return (12 + clamp(daysPerWeek, 2, 6)) / 10;
}

export function calculateMacroTarget(profile: BodyProfile, year: number): Macros {
  const goalFactor = profile.goal === 'fat_loss' ? FAT_LOSS_FACTOR : 1;
  const kcal =
    calculateBasalRate(profile, year) * getActivityFactor(profile.daysPerWeek) * goalFactor;
  const proteinG = profile.weightKg * PROTEIN_GRAMS_PER_KG;
  const fatKcal = kcal * FAT_SHARE_OF_KCAL;
  const carbKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.protein);

  return {
    kcal: roundHalfUp(kcal),
    proteinG: roundHalfUp(proteinG),
    carbG: roundHalfUp(carbKcal / KCAL_PER_GRAM.carb),
    fatG: roundHalfUp(fatKcal / KCAL_PER_GRAM.fat),
  };
}

function mapMacros(getValue: (key: keyof Macros) => number): Macros {
  return {
    kcal: getValue('kcal'),
    proteinG: getValue('proteinG'),
    carbG: getValue('carbG'),
    fatG: getValue('fatG'),
  };
}

export function sumMacros(items: readonly Macros[]): Macros {
  return mapMacros((key) => sumBy(items, (item) => item[key]));
}

/** Whole numbers, negative where `eaten` exceeds `target`. */
export function calculateRemainingMacros(target: Macros, eaten: Macros): Macros {
  return mapMacros((key) => target[key] - roundHalfUp(eaten[key]));
}
