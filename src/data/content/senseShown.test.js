import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { searchDictionary } from './search.js';

const db = modelDictionary([
  modelEntry('すごい', 'terrible; dreadful / amazing', { level: 'N4', courseMeaning: 'amazing' }),
  modelEntry('車 くるま', 'car; automobile', { level: 'N5', courseMeaning: 'car' }),
  modelEntry('召す めす', 'to call / to eat / to wear', {
    level: 'N1',
    courseMeaning: 'to wear (honorific)',
    listMeaning: 'to wear, to eat',
  }),
]);

test.each([
  ['terrible', 'terrible; dreadful', 0],
  ['amazing', 'amazing', null],
  ['sugoi', 'amazing', null],
  ['automobile', 'car', null],
  ['eat', 'to eat', 1],
])('a word of the course found by “%s” shows “%s”', async (query, meaning, sense) => {
  expect((await searchDictionary(db, query))[0]).toMatchObject({ meaning, sense });
});
