import { z } from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

/** Parses environment variables and names every missing or invalid one. Empty means unset. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}.` : `${name} is not set.`;
  });
  throw new OperatorError(problems.join('\n'));
}

/** Returns null when none of the group's variables is set. A partly set group is an error. */
export function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : null;
}
