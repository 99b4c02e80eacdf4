import path from 'node:path';
import type { Movement } from '@muster/core/catalogue/movement';
import type { Workout } from '@muster/core/catalogue/workout';
import { z } from 'zod';
import { readContentFile } from '../../content/content-file';
import {
  buildWorkout,
  createBlockTemplateSchema,
  createTemplateMapSchema,
  createWorkoutTemplateSchema,
  type WorkoutTemplate,
  type WorkoutTemplateSchema,
} from './workout-template';

const RECOVERY_WORKOUT_ID = 'recovery';
const LIBRARY_FILES = {
  blocks: 'blocks.yaml',
  workouts: 'workouts.yaml',
  recovery: 'recovery.yaml',
};

/** What every program file may refer to. */
export interface Library {
  workoutTemplateSchema: WorkoutTemplateSchema;
  workoutTemplates: ReadonlyMap<string, WorkoutTemplate>;
  recoveryWorkout: Workout;
}

export function listLibraryFiles(directory: string): string[] {
  return Object.values(LIBRARY_FILES).map((name) => path.join(directory, name));
}

export async function readLibrary(
  directory: string,
  movementsById: ReadonlyMap<string, Movement>,
): Promise<Library> {
  const blockTemplateSchema = createBlockTemplateSchema(movementsById);
  const blocks = await readContentFile(
    path.join(directory, LIBRARY_FILES.blocks),
    createTemplateMapSchema(blockTemplateSchema),
  );

  const workoutTemplateSchema = createWorkoutTemplateSchema(blockTemplateSchema, blocks);
  const workoutTemplates = await readContentFile(
    path.join(directory, LIBRARY_FILES.workouts),
    createTemplateMapSchema(workoutTemplateSchema),
  );
  const recoveryWorkout = await readContentFile(
    path.join(directory, LIBRARY_FILES.recovery),
    workoutTemplateSchema.transform((template, context) =>
      buildWorkout(RECOVERY_WORKOUT_ID, template, ({ name }) => {
        context.addIssue(`The recovery workout takes no variables, but has "$${name}".`);
        return z.NEVER;
      }),
    ),
  );
  return { workoutTemplateSchema, workoutTemplates, recoveryWorkout };
}
