/** Removes the built-ins that Node has and Hermes lacks, so that code that needs one fails here and not on a phone. */

const MISSING_BUILT_INS = [
  { owner: Array, names: ['fromAsync'] },
  { owner: Array.prototype, names: ['toSorted'] },
  { owner: Map, names: ['groupBy'] },
  { owner: Object, names: ['groupBy'] },
  {
    owner: Intl,
    names: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  },
  { owner: Intl.DateTimeFormat.prototype, names: ['formatRange'] },
  { owner: Intl.NumberFormat.prototype, names: ['formatRange', 'formatToParts'] },
];

for (const { owner, names } of MISSING_BUILT_INS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
