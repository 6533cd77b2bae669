import * as fc from 'fast-check';

const BROKEN_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  '%_!\\',
  `'";--`,
  '__proto__',
  'constructor',
  'İß😀',
  'x'.repeat(30_000),
];
const BROKEN_DATES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-13-01',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2027-01-01T24:00:00Z',
];
const BROKEN_NUMBERS = [
  0,
  -1,
  0.0001,
  1.5,
  2 ** 31,
  2 ** 53,
  999_999_999_999.999,
  1e21,
  1e308,
  5e-324,
  '1e999',
  'NaN',
];
const BROKEN_CURSORS = [
  ':',
  '::',
  'x:y',
  '-',
  '-:-',
  '1:',
  '1e400:a',
  `${'9'.repeat(30)}:a`,
  '0:0:0',
  'NaN:x',
];
const BROKEN_SHAPES = [null, true, [], [[]], [null], {}, { a: {} }];

/** Values that no field should take, or that lie at the very edge of what one does. */
const broken = fc.oneof(
  ...[BROKEN_TEXT, BROKEN_DATES, BROKEN_NUMBERS, BROKEN_CURSORS, BROKEN_SHAPES].map((values) =>
    fc.constantFrom(...values),
  ),
);

const often = (usual, seldom, weight = 3) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: seldom, weight: 1 });

const instants = often(
  fc.date({ min: new Date('2026-12-01'), max: new Date('2027-06-01'), noInvalidDate: true }),
  fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
).map((date) => date.toISOString());

function text(schema, name: string, ids) {
  if (schema.format === 'date') return instants.map((instant) => instant.slice(0, 10));
  if (schema.format === 'date-time') return instants;
  if (name === 'cursor')
    return fc.oneof(
      ids(name),
      fc.constantFrom(...BROKEN_CURSORS),
      fc.stringMatching(new RegExp(schema.pattern ?? '')),
    );
  if (/^id$|Ids?$|Ref$/.test(name)) return ids(name);
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  const { minLength = 0, maxLength = 100 } = schema;
  return often(
    fc.string({ unit: 'binary', minLength, maxLength }),
    fc.constant('é'.repeat(maxLength)),
  );
}

function number(schema) {
  const min = schema.minimum ?? (schema.exclusiveMinimum ?? -1e15) + 0.001;
  const max = schema.maximum ?? (schema.exclusiveMaximum ?? 1e15) - 0.001;
  return often(
    fc.integer({ min: Math.ceil(min), max: Math.floor(max) }),
    fc.constantFrom(min, max),
  );
}

/** Values that fit a JSON Schema. `ids(name)` gives real ids for the field of that name. */
export function fitting(schema, name: string, ids) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, name, ids)));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        fitting(field, key, ids),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(fitting(schema.items, name, ids), {
        minLength: schema.minItems,
        maxLength: Math.max(schema.minItems ?? 0, 3),
      });
    case 'string':
      return text(schema, name, ids);
    case 'number':
    case 'integer':
      return number(schema);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** The value with one part of it, at any depth, replaced by a broken one. */
export function breakOnePart(value) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length === 0) return broken;
  const withBrokenPart = fc
    .constantFrom(...keys)
    .chain((key) =>
      breakOnePart(value[key]).map((part) =>
        Object.assign(structuredClone(value), { [key]: part }),
      ),
    );
  return often(withBrokenPart, broken, 9);
}
