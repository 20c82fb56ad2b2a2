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

/** Packages that were read, with the gaps that they test for first or that we never lead them to. */
const HARMLESS = {
  'date-fns': /RelativeTimeFormat/,
  expo: /^document/,
  i18next: /PluralRules/,
  'react-native': /^document/,
  'react-native-image-picker': /^document/,
};

export function lackingInHermes({ path, name, code }) {
  if (path.endsWith('.json')) return [];
  const statements = code.replace(/\/\*[^]*?\*\/|^\s*\/\/.*$/gm, '');
  return GAPS.flatMap(gap => gap.exec(statements)?.[0] ?? [])
    .filter(use => !HARMLESS[name]?.test(use))
    .map(use => `${path}: ${use}`);
}
