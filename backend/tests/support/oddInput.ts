import { mapValues, memoize } from 'es-toolkit';
import fc from 'fast-check';

const TEXTS = ['', ' ', 'pune', '\0', '\ud800', '%', '\\', '\'"', ':*&|!(', 'नोट्स 📚', '__proto__'];
const NUMBERS = [
  0,
  1,
  3,
  -1,
  0.5,
  18.5,
  73.8,
  90,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  1e-320,
];
const DAYS = ['2004-06-15', '2026-01-31', '2026-02-30', '0000-01-01', '0001-01-01', '9999-12-31'];
const TIMES = DAYS.map(day => `${day}T23:59:59.999Z`);
const OTHERS = [
  undefined,
  null,
  true,
  false,
  [],
  {},
  { toString: 1 },
  'asha@example.com',
  '123456',
];

const VALUES = [...TEXTS, ...NUMBERS, ...NUMBERS.map(String), ...DAYS, ...TIMES, ...OTHERS];
const OVERSIZED = ['नो'.repeat(600), 'x'.repeat(100_000), Array(20_000).fill(1)];

const junk = fc.oneof(
  fc.constantFrom(...VALUES),
  fc.constantFrom(...OVERSIZED),
  fc.jsonValue({ maxDepth: 2 }),
);

function keepValid(schema, values) {
  return values.filter(value => schema.safeParse(value).success);
}

// Checking the oversized values is slow, so each schema does it once.
const oddValuesFor = memoize(schema =>
  keepValid(schema, [...VALUES, ...OVERSIZED, ...(schema.options ?? schema.values ?? [])]),
);

/** Odd values that a schema lets through, and that therefore reach a service and the database. */
function acceptedBy(schema, references) {
  const { type, shape, options, element, items, innerType, keyType, valueType } = schema.def;
  const inner = part => acceptedBy(part, references);

  if (type === 'object') return fc.record(mapValues(shape, inner));
  if (type === 'union') return fc.oneof(...options.map(inner));
  if (type === 'array') return fc.array(inner(element), { maxLength: 3 });
  if (type === 'tuple') return fc.tuple(...items.map(inner));
  if (type === 'record') return fc.dictionary(inner(keyType), inner(valueType), { maxKeys: 3 });
  if (innerType)
    return fc.option(inner(innerType), { freq: 3, nil: type === 'nullable' ? null : undefined });

  const accepted = [...oddValuesFor(schema), ...keepValid(schema, references)];
  return accepted.length > 0 ? fc.constantFrom(...accepted) : junk;
}

/** Input for whatever parses with `schemas`: odd but valid, wrong in one field, or wholly wrong. */
export function oddInputFor(schemas, ids: string[]) {
  const cursors = TIMES.map(time => `${time}_${ids[0]}`);
  const valid = fc
    .tuple(...schemas.map(schema => acceptedBy(schema, [...ids, ...cursors])))
    .map(parts => Object.assign({}, ...parts));
  const spoiled = valid.chain(input =>
    fc
      .tuple(fc.constantFrom('extra', ...Object.keys(input)), junk)
      .map(([field, value]) => ({ ...input, [field]: value })),
  );

  return fc.oneof({ arbitrary: valid, weight: 4 }, { arbitrary: spoiled, weight: 3 }, junk);
}

/** The given bytes with a few of them changed, and sometimes cut short. */
export function damaged(original: Buffer) {
  const place = fc.nat(original.length - 1).noBias();
  const changes = fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 3 });

  return fc.tuple(changes, fc.option(place, { freq: 2, nil: undefined })).map(([bytes, end]) => {
    const copy = Buffer.from(original);
    for (const [index, byte] of bytes) copy[index] = byte;

    return copy.subarray(0, end);
  });
}
