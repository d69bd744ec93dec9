/** The grammar point that explains each word class. @type {[RegExp, string][]} */
const POINTS = [
  [/^v5/, 'godan-verbs'],
  [/^v1/, 'ichidan-verbs'],
  [/^(?:vk|vs-i)$/, 'irregular-verbs'],
  [/^vs(?:-s)?$/, 'suru-verbs'],
  [/^adj-ix?$/, 'i-adjectives'],
  [/^adj-na$/, 'na-adjectives'],
  [/^v[ti]$/, 'transitive-intransitive'],
];

/** @param {string} code One of JMdict's. */
export const pointOfClass = (code) => POINTS.find(([codes]) => codes.test(code))?.[1];
