import type { Workout } from '@muster/core/catalogue/workout';
import { slugSchema } from '@muster/core/lib/schemas';
import { z } from 'zod';
import { describeUnknownKey } from '../../content/content-file';
import { addProblem, createReferenceSchema, parseNested } from './schema-helpers';
import type { Variable } from './variables';
import { buildWorkout, notesSchema, type WorkoutTemplate } from './workout-template';

/** A planned workout's id joins a program's id and a day's, and must itself fit `slugSchema`. */
export const idSchema = slugSchema.max(39);

/** A day names a workout template. Its remaining keys are the values of the template's variables. */
export function createDaySchema(templatesById: ReadonlyMap<string, WorkoutTemplate>) {
  return z
    .looseObject({
      id: idSchema,
      workout: createReferenceSchema('workout', templatesById),
      key: z.boolean().optional(),
      notes: notesSchema.optional(),
    })
    .transform(({ id, workout: template, key, notes, ...values }, context): Workout => {
      const unusedNames = new Set(Object.keys(values));

      function resolveVariable({ name, schema }: Variable): number {
        unusedNames.delete(name);
        if (Object.hasOwn(values, name)) return parseNested(schema, values[name], context, [name]);
        addProblem(context, [], `"${template.title}" needs a value for "${name}".`);
        return z.NEVER;
      }

      const workout = buildWorkout(id, template, resolveVariable);
      for (const name of unusedNames) addProblem(context, [name], describeUnknownKey(values[name]));
      return {
        ...workout,
        isKey: key ?? template.key,
        notes: notes ? `${notes}\n\n${template.notes}` : template.notes,
      };
    });
}
