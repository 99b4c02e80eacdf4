import type { Movement } from '@muster/core/catalogue/movement';
import type { Program, ProgramSummary } from '@muster/core/catalogue/program';
import type { Executor } from '@muster/db/client';
import { movements, programs } from '@muster/db/schema/catalogue';
import { eq, not, sql } from 'drizzle-orm';
import { ApiError } from '../lib/errors';

export async function listPrograms(executor: Executor): Promise<ProgramSummary[]> {
  const rows = await executor
    .select({ summary: sql<ProgramSummary>`${programs.data} - 'workouts' - 'recoveryWorkout'` })
    .from(programs)
    .where(not(programs.isArchived))
    .orderBy(programs.id);
  return rows.map((row) => row.summary);
}

export async function getProgram(executor: Executor, id: string): Promise<Program> {
  const [row] = await executor.select().from(programs).where(eq(programs.id, id));
  if (!row) throw new ApiError('not_found', 'That program does not exist.');
  return row.data;
}

/** Includes archived movements, because archived programs and old maxes still name them. */
export async function listMovements(executor: Executor): Promise<Movement[]> {
  const rows = await executor.select().from(movements).orderBy(movements.id);
  return rows.map((row) => row.data);
}
