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

/** What every program file may refer to. */
export interface Library {
  workoutTemplateSchema: WorkoutTemplateSchema;
  workoutTemplates: ReadonlyMap<string, WorkoutTemplate>;
  recoveryWorkout: Workout;
}

export async function readLibrary(
  directory: string,
  movementsById: ReadonlyMap<string, Movement>,
): Promise<Library> {
  const blockTemplateSchema = createBlockTemplateSchema(movementsById);
  const blocks = await readContentFile(
    path.join(directory, 'blocks.yaml'),
    createTemplateMapSchema(blockTemplateSchema),
  );

  const workoutTemplateSchema = createWorkoutTemplateSchema(blockTemplateSchema, blocks);
  const workoutTemplates = await readContentFile(
    path.join(directory, 'workouts.yaml'),
    createTemplateMapSchema(workoutTemplateSchema),
  );
  const recoveryWorkout = await readContentFile(
    path.join(directory, 'recovery.yaml'),
    workoutTemplateSchema.transform((template, context) =>
      buildWorkout(RECOVERY_WORKOUT_ID, template, ({ name }) => {
        context.addIssue(`The recovery workout takes no variables, but has "$${name}".`);
        return z.NEVER;
      }),
    ),
  );
  return { workoutTemplateSchema, workoutTemplates, recoveryWorkout };
}
