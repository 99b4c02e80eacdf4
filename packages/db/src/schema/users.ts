import type { Goal, Role, Sex } from '@muster/core/accounts/user';
import type { UnitSystem } from '@muster/core/units/units';
import { bigint, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailVerifiedAt: timestamptz(),
  /** Null for an account that signs in only with Apple. */
  passwordHash: text(),
  role: text().$type<Role>().notNull().default('athlete'),
  displayName: text().notNull().default(''),
  units: text().$type<UnitSystem>().notNull().default('metric'),
  sex: text().$type<Sex>(),
  birthYear: integer(),
  heightCm: doublePrecision(),
  weightKg: doublePrecision(),
  goal: text().$type<Goal>(),
  daysPerWeek: integer(),
  paidUntil: timestamptz(),
  /** Incremented by every personal write. The row lock makes its order the commit order. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  epoch: uuid().notNull().defaultRandom(),
  createdAt: timestamptz().notNull().defaultNow(),
});

/** A reference to the owning user. The row is deleted with the account. */
export function createOwnerColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
