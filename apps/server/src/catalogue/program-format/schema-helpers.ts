import { z } from 'zod';
import { CONTENT_PARSE_OPTIONS } from '../../content/content-file';

/** Parses `input` inside a transform, and reports its issues under `keyPath`. */
export function parseNested<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  context: z.RefinementCtx,
  keyPath: PropertyKey[] = [],
): z.output<Schema> {
  const result = schema.safeParse(input, CONTENT_PARSE_OPTIONS);
  if (result.success) return result.data;
  for (const issue of result.error.issues) {
    context.addIssue({ ...issue, path: [...keyPath, ...issue.path] });
  }
  return z.NEVER;
}

export function addProblem(context: z.RefinementCtx, keyPath: PropertyKey[], message: string) {
  context.addIssue({ code: 'custom', path: keyPath, message });
}

/** A union that reports only the issues of the option that `selectOption` picks for the input. */
export function createSelectedUnion<Option extends z.ZodType>(
  selectOption: (input: unknown) => Option,
) {
  return z
    .unknown()
    .transform((input, context) => parseNested(selectOption(input), input, context));
}

/** Parses an id and outputs the item that it names. */
export function createReferenceSchema<Item>(noun: string, itemsById: ReadonlyMap<string, Item>) {
  return z.string().transform((id, context) => {
    const item = itemsById.get(id);
    if (item !== undefined) return item;
    context.addIssue(`Unknown ${noun} "${id}".`);
    return z.NEVER;
  });
}
