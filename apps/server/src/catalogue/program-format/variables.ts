import { z } from 'zod';
import { createSelectedUnion } from './schema-helpers';

const VARIABLE_PREFIX = '$';

/** A `$name` in a template. Each day that uses the template supplies a value, which `schema` parses. */
export interface Variable {
  name: string;
  schema: z.ZodType<number>;
}

export type VariableResolver = (variable: Variable) => number;

/** An optional key that holds either a value of `schema` or a variable. */
export function allowVariable(schema: z.ZodType<number>) {
  const variableSchema = z
    .string()
    .transform((text): Variable => ({ name: text.slice(VARIABLE_PREFIX.length), schema }));
  return createSelectedUnion((input) =>
    typeof input === 'string' && input.startsWith(VARIABLE_PREFIX) ? variableSchema : schema,
  ).optional();
}

export function resolveValue(value: number | Variable, resolveVariable: VariableResolver): number {
  return typeof value === 'number' ? value : resolveVariable(value);
}
