import fc from 'fast-check';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { splitTerms } from '../../core/search/terms.js';
import { ENTRY_ROWS } from './dictionaryTables.js';
import { searchDictionary } from './search.js';
import { searchAnything } from './searchAnything.js';

const db = openNodeDatabase('build/test/content.db', { readOnly: true });
afterAll(() => db.close());

const headwords = async (text) => (await searchAnything(db, text)).results.map((r) => r.headword);

test.each([
  ['図?館', '図書館'],
  ['図？館', '図書館'],
  ['食＊物', '食べ物'],
  ['ﾚｽ*ﾝ', 'レストラン'],
  ['あり?とう', 'ありがとう'],
  ['万年?', '万年筆'],
])('%s is %s', async (text, word) => expect((await headwords(text))[0]).toBe(word));

test.each(['食べる?', '何？', '元気ですか?', '本当？'])(
  'the question mark of %s stays punctuation',
  async (text) => expect((await headwords(text))[0]).toBe((await headwords(text.slice(0, -1)))[0]),
);

test.each(['*', '???', 'd?g', '*a*'])('%s is no pattern, since it has no Japanese', async (text) =>
  expect(await searchDictionary(db, text)).toEqual([]),
);

test('a pattern finds the words that fit it, through the index or by a scan', async () => {
  const rows = await db.query(ENTRY_ROWS);
  const piece = fc.constantFrom('う', 'ん', 'い', 'る', '日', '本', 'しょ');
  const wildcard = fc.constantFrom('?', '*', '??', '*?');
  const patterns = fc.tuple(fc.constantFrom('', '?', '*'), piece, wildcard, piece);
  await fc.assert(
    fc.asyncProperty(patterns, async (parts) => {
      const text = parts.join('');
      const fits = new RegExp(`^${text.replaceAll('?', '.').replaceAll('*', '.*')}$`, 'u');
      const fitting = rows.filter(({ terms }) => splitTerms(terms).some((term) => fits.test(term)));
      const ids = (await searchDictionary(db, text)).map(({ id }) => id);
      expect(ids).toHaveLength(Math.min(fitting.length, 50));
      expect(fitting.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
    }),
    { seed: 1, numRuns: 40 },
  );
});
