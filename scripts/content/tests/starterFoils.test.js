import { allEntries } from '../../search/openDictionary.js';
import { openNodeDatabase } from '../../sqlite/nodeDatabase.js';
import { CONTENT_DIR } from '../course/readCourse.js';
import { readTestContent } from './readTestContent.js';

const starter = openNodeDatabase('build/test/content.db', { readOnly: true });
const { closeWords } = readTestContent(CONTENT_DIR);

let headwords;
let questions;
beforeAll(async () => {
  headwords = new Map((await allEntries(starter)).map(({ id, headword }) => [id, headword]));
  questions = (await starter.query('SELECT * FROM test_word')).map((row) => ({
    word: headwords.get(row.entry_id),
    foils: row.foils.split(' ').map((id) => headwords.get(Number(id))),
    readings: row.readings?.split(' ') ?? [],
  }));
});

test('every close word is one of the course', () => {
  const taught = new Set(headwords.values());
  expect(closeWords.flat().filter((word) => !taught.has(word))).toEqual([]);
});

test('no word of the starter has a wrong option from one of its groups', () => {
  const faults = questions.flatMap(({ word, foils }) => {
    const close = closeWords.filter((group) => group.includes(word)).flat();
    return foils.filter((foil) => close.includes(foil)).map((foil) => `${word} ${foil}`);
  });
  expect(faults).toEqual([]);
});

test.each([
  ['毎年', 'まいねん'],
  ['愛想', 'あいそう'],
  ['三角形', 'さんかっけい'],
  ['石', 'せき'],
])('the starter asks how %s is read, and never calls %s wrong', (word, secondReading) => {
  const { readings } = questions.find((question) => question.word === word);
  expect(readings).toHaveLength(3);
  expect(readings).not.toContain(secondReading);
});
