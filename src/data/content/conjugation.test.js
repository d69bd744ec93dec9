import fc from 'fast-check';
import { readCourse } from '../../../scripts/content/course/readCourse.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { conjugationClass, conjugationTable } from '../../core/conjugation/table.js';
import { deinflect } from '../../core/search/deinflect.js';
import { fold } from '../../core/search/fold.js';
import { searchDictionary } from './search.js';

const words = readCourse('content')
  .words.map(({ id, writing, reading, pos }) => ({ id, headword: writing, reading, pos }))
  .filter(conjugationClass)
  .map((word) => ({ ...word, cells: conjugationTable(word) }));

test('each verb and adjective of the course has a table', () => {
  expect(words.length).toBeGreaterThan(3000);
  expect(words.filter(({ cells }) => cells.length < 8)).toEqual([]);
});

test('search’s rules take every form of every one back to it', () => {
  const leadsTo = (form, word) =>
    form === word || deinflect(fold(form)).some((guess) => guess.word === fold(word));
  const lost = words.flatMap(({ headword, reading, cells }) =>
    cells.flatMap(({ text, readings }) => [
      ...(leadsTo(text, headword) ? [] : [text]),
      ...readings.filter((kana) => !leadsTo(kana, reading)),
    ]),
  );
  expect(lost).toEqual([]);
});

test('a search for any form finds its word', async () => {
  const db = openNodeDatabase('build/test/content.db', { readOnly: true });
  await fc.assert(
    fc.asyncProperty(fc.nat(words.length - 1), fc.nat(), fc.boolean(), async (at, nth, inKana) => {
      const { id, cells } = words[at];
      const { text, readings } = cells[nth % cells.length];
      const found = await searchDictionary(db, inKana ? readings[0] : text);
      expect(found.map((result) => result.id)).toContain(id);
    }),
    { seed: 23, numRuns: 2000 },
  );
});
