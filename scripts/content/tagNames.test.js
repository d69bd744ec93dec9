import { tagName } from './tagNames.js';

const DESCRIPTIONS = new Map([
  ['adj-na', 'a long grammatical term'],
  ['sumo', 'sumo wrestling'],
  ['ksb', 'Kansai-ben'],
]);

test.each([
  ['v5k', 'godan verb'],
  ['v5k-s', 'godan verb (irregular)'],
  ['v2a-s', 'classical verb'],
  ['adj-na', 'na-adjective'],
  ['sumo', 'sumo wrestling'],
  ['ksb', 'Kansai dialect'],
  ['constructor', 'constructor'],
])('%s is "%s"', (code, name) => {
  expect(tagName(code, DESCRIPTIONS)).toBe(name);
});
