import fc from 'fast-check';
import * as z from 'zod';

const HOSTILE_TEXT = [
  '',
  ' ',
  '\0',
  'a\0bcd',
  '\ud800abc',
  '%',
  '_',
  "'; drop table users; --",
  '"',
  '\\',
  '<script>',
  '../../x',
  '__proto__',
  'constructor',
  '\r\nBcc: x',
  '\u202eabc',
  '👨‍👩‍👧‍👦'.repeat(40),
  'a'.repeat(3000),
  'é'.normalize('NFD').repeat(70),
  '0',
  '-1',
  '1e400',
  'NaN',
  '999999999999999',
  'true',
];
const NUMBERS = [
  0,
  -0,
  1,
  5,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  -1e308,
  5e-324,
  52.52,
  13.4,
];
const DAYS = ['0000-01-01', '1970-01-01', '2027-02-29', '2030-01-01', '9999-12-31'];

const text = fc.oneof(
  fc.constantFrom(...HOSTILE_TEXT, 'Wooden chair'),
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.lorem({ maxCount: 3 }),
);
const junk = fc.oneof(text, fc.constantFrom(...NUMBERS, null), fc.jsonValue({ maxDepth: 2 }));

function plausible(schema, ids) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(choice => plausible(choice, ids)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid')
    return fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...ids) }, fc.uuid());
  if (schema.format === 'date') return fc.constantFrom(...DAYS);
  if (schema.format === 'date-time')
    return fc.constantFrom(...DAYS.map(day => `${day}T23:59:59-14:00`));
  if (schema.type === 'array') return fc.array(nearly(schema.items ?? {}, ids), { maxLength: 3 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string') return text;
  if (schema.type === 'number' || schema.type === 'integer') {
    return fc.constantFrom(
      ...NUMBERS.filter(number => !(number < schema.minimum || number > schema.maximum)),
    );
  }
  if (!schema.properties) return junk;
  const fields = Object.entries(schema.properties).map(([key, field]) => [key, nearly(field, ids)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

function nearly(schema, ids) {
  return fc.oneof({ weight: 9, arbitrary: plausible(schema, ids) }, junk);
}

/** Input that follows the schema closely enough to get past it often, with hostile values. */
export function malformed(schema, ids: string[]) {
  if (!schema) return fc.constant(undefined);
  return nearly(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), ids);
}

export const BROKEN_JSON = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"a":1}{',
  '{"__proto__":{"role":"moderator"}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  `${'{"a":'.repeat(15_000)}1${'}'.repeat(15_000)}`,
  Buffer.from([0xff, 0xfe, 0x7b, 0]),
];
