import { z } from 'zod';
import type { Profile } from '../accounts/user';
import { clamp, roundHalfUp, sumBy } from '../lib/math';
import { formatCount } from '../lib/text';
import { formatNumber } from '../units/format';
import { WEIGHT_UNITS } from '../units/units';

export const KCAL_PER_GRAM = { proteinG: 4, carbG: 4, fatG: 9 };
const PROTEIN_GRAMS_PER_KG = 2;
const FAT_SHARE_OF_KCAL = 0.25;
const FAT_LOSS_DEFICIT = 0.15;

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
function getActivityFactor(daysPerWeek: number): number {
  return (12 + clamp(daysPerWeek, 2, 6)) / 10;
}

export function calculateMacroTarget(profile: BodyProfile, year: number): Macros {
  const goalFactor = profile.goal === 'fat_loss' ? 1 - FAT_LOSS_DEFICIT : 1;
  const kcal =
    calculateBasalRate(profile, year) * getActivityFactor(profile.daysPerWeek) * goalFactor;
  const proteinG = profile.weightKg * PROTEIN_GRAMS_PER_KG;
  const fatKcal = kcal * FAT_SHARE_OF_KCAL;
  const carbKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.proteinG);

  return {
    kcal: roundHalfUp(kcal),
    proteinG: roundHalfUp(proteinG),
    carbG: roundHalfUp(carbKcal / KCAL_PER_GRAM.carbG),
    fatG: roundHalfUp(fatKcal / KCAL_PER_GRAM.fatG),
  };
}

/** Tells the athlete how `calculateMacroTarget` arrives at its result. */
export function describeMacroTarget(profile: Omit<Profile, 'displayName'>, year: number): string {
  const basalRate = formatNumber(calculateBasalRate(profile, year));
  const activityFactor = getActivityFactor(profile.daysPerWeek);
  const trainingDays = formatCount(profile.daysPerWeek, 'training day');
  const weightUnit = WEIGHT_UNITS[profile.units];
  const proteinRate = formatNumber(PROTEIN_GRAMS_PER_KG * weightUnit.factor, 1);
  const deficit =
    profile.goal === 'fat_loss' ? `, less ${FAT_LOSS_DEFICIT * 100}% for fat loss` : '';
  return (
    `You burn about ${basalRate} kcal at rest. Your target is ${activityFactor} times that for ${trainingDays} a week${deficit}. ` +
    `Protein is ${proteinRate} g for each ${weightUnit.symbol} you weigh, fat is ${FAT_SHARE_OF_KCAL * 100}% of calories, and carbs are the rest.`
  );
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

export function scaleMacros(macros: Macros, factor: number): Macros {
  return mapMacros((key) => roundHalfUp(macros[key] * factor, 2));
}

export function calculateKcal({ proteinG, carbG, fatG }: Omit<Macros, 'kcal'>): number {
  return (
    proteinG * KCAL_PER_GRAM.proteinG + carbG * KCAL_PER_GRAM.carbG + fatG * KCAL_PER_GRAM.fatG
  );
}

/** The fraction of each target that `eaten` reaches. The carb target can be 0. */
export function calculateMacroProgress(target: Macros, eaten: Macros): Macros {
  return mapMacros((key) => eaten[key] / Math.max(target[key], 1));
}

export function areMacrosEqual(left: Macros, right: Macros): boolean {
  return macrosSchema.keyof().options.every((key) => left[key] === right[key]);
}
