// Node and browsers have these and Hermes does not, so neither tests nor types would notice a use.
const GAPS = [
  /\bIntl\.(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|Locale)\b/,
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\(/,
  /\bArray\.fromAsync\(/,
  /\.(values|keys|entries)\(\)\s*\.(map|filter|find|some|every|reduce|flatMap|toArray)\(/,
  /\bcrypto\.(randomUUID|getRandomValues|subtle)\b/,
  /\b(WebAssembly|SharedArrayBuffer|Atomics|Temporal)\./,
  /\b(localStorage|indexedDB|document)\.\w/,
];

/** Libraries that test for these first, or hold them in code that only browsers run. */
const HARMLESS = [
  /^date-fns: Intl.RelativeTimeFormat/,
  /^i18next: Intl.PluralRules/,
  /^(expo|react-native(-(actions-sheet|gesture-handler|image-picker|reanimated))?): document/,
  /^@sentry[\w/-]+: (document|indexedDB|WebAssembly|crypto)/,
];

export function lackingInHermes({ path, name, code }) {
  if (path.endsWith('.json')) return [];
  const statements = code.replace(/\/\*[^]*?\*\/|^\s*\/\/.*$/gm, '');
  return GAPS.flatMap(gap => gap.exec(statements)?.[0] ?? [])
    .filter(use => !HARMLESS.some(known => known.test(`${name}: ${use}`)))
    .map(use => `${path}: ${use}`);
}
