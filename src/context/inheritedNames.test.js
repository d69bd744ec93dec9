// Every plain object has these names, so text that indexes one finds something that is not there.
import { openNodeDatabase } from '../../scripts/sqlite/nodeDatabase.js';
import { readList } from '../core/import/readList.js';
import { findPhrases } from '../core/search/phrases.js';
import { parseMarkup } from '../core/text/markup.js';
import { romanizeSentence } from '../core/text/romanizeSentence.js';
import { readPhraseIndex } from '../data/content/phrases.js';
import { searchAnything } from '../data/content/searchAnything.js';
import { splitText } from '../data/content/splitText.js';
import { getSubjects } from '../data/content/subjects.js';
import { matchSheets } from './import/importReads.js';
import { phraseQuestions, wordQuestions } from './tests/courseQuestions.js';

const db = openNodeDatabase('build/test/content.db', { readOnly: true });
afterAll(() => db.close());

describe.each(['constructor', '__proto__', 'toString', 'hasOwnProperty'])('%s', (name) => {
  test.each(['%', 'no %', 'watashi wa %', '% desu', 'to %', 'my %', '私は%', '3%', '%する'])(
    'is searched for in “%s”, and read as no Japanese word',
    async (frame) => {
      const text = frame.replace('%', name);
      const { results } = await searchAnything(db, text);
      // The frame's own romaji is read as words beside any unknown one.
      const beside = await searchAnything(db, frame.replace('%', 'xqzv'));
      const typed = text + beside.results.map(({ asTyped }) => asTyped).join(' ');
      expect(results.filter(({ asTyped }) => asTyped && !typed.includes(asTyped))).toEqual([]);
      expect(findPhrases(await readPhraseIndex(db), text)).toEqual([]);
    },
  );

  test('is no word of a text, and stays itself in romaji', async () => {
    const words = await splitText(db, [{ text: `${name}と3${name}` }]);
    expect(words.map(({ start }) => start)).toEqual([name.length]);
    expect(romanizeSentence(parseMarkup(`${name} は`))).toBe(`${name} wa`);
  });

  test('is kept as the meaning of an imported word', async () => {
    const matches = await matchSheets(db, readList(`ぬぺぽ,${name}`));
    expect(matches).toMatchObject([{ card: { kind: 'own', meaning: name } }]);
  });

  test('names no item', async () => {
    const items = ['word', 'phrase', 'kanji', 'kana', name].map((kind) => ({ kind, key: name }));
    expect(await getSubjects(db, items)).toEqual([]);
    for (const questionsOn of [wordQuestions, phraseQuestions]) {
      expect(await questionsOn(db, [{ type: 'meaning', key: name }], Math.random)).toEqual([]);
    }
  });
});
