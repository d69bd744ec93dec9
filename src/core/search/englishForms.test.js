import {
  adjectivesOf,
  americanSpellingsOf,
  nounsOf,
  singularsOf,
  verbsOf,
} from './englishForms.js';

test.each([
  ['apples', 'apple'],
  ['boxes', 'box'],
  ['cities', 'city'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['tomatoes', 'tomato'],
  ['taxis', 'taxi'],
  ['women', 'woman'],
  ['grandchildren', 'grandchild'],
  ['mice', 'mouse'],
  ['post offices', 'post office'],
])('%s may be the plural of %s', (plural, singular) => {
  expect(singularsOf(plural)).toContain(singular);
});

test.each(['glass', 'bus', 'is', 'slice', 'dog'])('%s is no plural', (word) => {
  expect(singularsOf(word)).toEqual([]);
});

test.each([
  ['eating', 'eat'],
  ['went', 'go'],
  ['woke up', 'wake up'],
  ['making', 'make'],
  ['running', 'run'],
  ['studied', 'study'],
])('%s may be a form of %s', (form, verb) => expect(verbsOf(form)).toContain(verb));

test.each([
  ['cook', 'cooking'],
  ['drive', 'driving'],
  ['translate', 'translation'],
  ['prepare', 'preparation'],
])('%s has the noun %s', (verb, noun) => expect(nounsOf(verb)).toContain(noun));

test.each([
  ['colour', ['color']],
  ['theatre', ['theater']],
  ['apologise', ['apologize']],
  ['grey', ['gray']],
  ['four', []],
  ['rise', []],
])('%s is %j in America', (british, american) => {
  expect(americanSpellingsOf(british)).toEqual(american);
});

test.each([
  ['colder', 'cold'],
  ['largest', 'large'],
  ['bigger', 'big'],
  ['easiest', 'easy'],
])('%s may be a form of the adjective %s', (form, adjective) => {
  expect(adjectivesOf(form)).toContain(adjective);
});
