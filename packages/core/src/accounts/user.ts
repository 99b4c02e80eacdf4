import { z } from 'zod';
import { createTextSchema, instantSchema, localDateSchema, uuidSchema } from '../lib/schemas';
import { unitSystemSchema } from '../units/units';

export const roleSchema = z.enum(['athlete', 'coach', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const sexSchema = z.enum(['male', 'female'], 'Choose one.');
export type Sex = z.infer<typeof sexSchema>;

export const goalSchema = z.enum(
  ['strength', 'endurance', 'selection', 'mountain', 'hybrid', 'fat_loss'],
  'Choose a goal.',
);
export type Goal = z.infer<typeof goalSchema>;

/** The fields that a user may change. */
export const profileSchema = z.object({
  displayName: createTextSchema(60).min(1, 'Enter your name.'),
  units: unitSystemSchema,
  sex: sexSchema,
  birthYear: z.int('Enter the year you were born, such as 1994.').min(1920).max(2020),
  heightCm: z.number('Check your height.').min(100).max(250),
  weightKg: z.number('Check your weight.').min(30).max(300),
  goal: goalSchema,
  daysPerWeek: z.int('Choose how many days you can train.').min(1).max(7),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangesSchema = profileSchema.partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

/** Profile fields are null until onboarding sets them. */
export const userSchema = z.object({
  id: uuidSchema,
  email: z.string(),
  emailVerified: z.boolean(),
  /** False for an account that signs in only with Apple. */
  hasPassword: z.boolean(),
  role: roleSchema,
  displayName: z.string(),
  units: unitSystemSchema,
  sex: sexSchema.nullable(),
  birthYear: z.int().nullable(),
  heightCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  goal: goalSchema.nullable(),
  daysPerWeek: z.int().nullable(),
  subscriptionActive: z.boolean(),
  paidUntil: instantSchema.nullable(),
  firstLogDate: localDateSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** Returns null until onboarding has set every field. */
export function getCompleteProfile(user: User): Profile | null {
  return profileSchema.safeParse(user).data ?? null;
}

/** The fields of `edited` that differ from `original`. */
export function getProfileChanges(original: Profile, edited: Profile): ProfileChanges {
  const changedFields = profileSchema
    .keyof()
    .options.filter((field) => edited[field] !== original[field]);
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}
