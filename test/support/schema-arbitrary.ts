import fc from 'fast-check';
import { z } from 'zod';

const EXTREME_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\uD800',
  '__proto__',
  "'; select 1; --",
  '%_\\',
  '=1+1',
  '😀'.repeat(3000),
];
const EXTREME_DATES = [
  '0000-01-01',
  '2026-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];
const EXTREME_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const DEEPLY_NESTED = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

const badValueArbitrary = fc.constantFrom(
  ...EXTREME_STRINGS,
  ...EXTREME_DATES,
  ...EXTREME_NUMBERS,
  null,
  true,
  [],
  {},
  DEEPLY_NESTED,
);

const STRINGS_BY_FORMAT = {
  uuid: fc.uuid({ version: 4 }),
  date: fc.constantFrom('2026-06-01', '2026-06-20'),
  'date-time': fc.constant('2026-06-01T08:00:00Z'),
};

function createStringArbitrary({ format, pattern }) {
  if (format in STRINGS_BY_FORMAT) return STRINGS_BY_FORMAT[format];
  return pattern && !format
    ? fc.stringMatching(new RegExp(pattern))
    : fc.constant('someone@example.test');
}

function createValidArbitrary(schema) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createValidArbitrary));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createMostlyValidArbitrary(field),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createMostlyValidArbitrary(schema.items), { minLength: 1, maxLength: 2 });
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

function createMostlyValidArbitrary(schema) {
  return fc.oneof(
    { weight: 9, arbitrary: createValidArbitrary(schema) },
    { weight: 1, arbitrary: badValueArbitrary },
  );
}

/** Values shaped like `schema` with about a tenth of their parts bad, so that many reach a handler. */
export function createInputArbitrary(schema: z.ZodType) {
  return createMostlyValidArbitrary(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  );
}
