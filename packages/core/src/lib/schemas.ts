import { z } from 'zod';
import { countDaysBetween } from './dates';

export const MAX_RANGE_DAYS = 400;

/** Lower-cased, because PostgreSQL returns UUIDs in lower case. */
export const uuidSchema = z.uuid().toLowerCase();

/** The id of a content item, as written in its file. */
export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters, digits and hyphens.');

export const localDateSchema = z.iso
  .date({ error: 'Enter a real date as YYYY-MM-DD.', abort: true })
  .refine((date) => date >= '1970' && date < '2100', 'Enter a date between 1970 and 2099.');

export const instantSchema = z.iso.datetime({ offset: true });

/** Trimmed text without NUL or unpaired surrogates, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text),
      'This text has a character that cannot be saved.',
    );
}

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, '`from` must not be after `to`.')
  .refine(
    ({ from, to }) => countDaysBetween(from, to) <= MAX_RANGE_DAYS,
    `\`from\` and \`to\` must be at most ${MAX_RANGE_DAYS} days apart.`,
  );

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

/** Formats the first issue as `path: message`. */
export function formatValidationError({ issues: [issue] }: z.ZodError): string {
  if (!issue) return 'Invalid input.';
  return issue.path.length > 0
    ? `${z.core.toDotPath(issue.path)}: ${issue.message}`
    : issue.message;
}
