import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { DatabaseSync } from '../../sqlite/nodeDatabase.js';
import { CONTENT_DIR } from '../course/readCourse.js';
import { splitterOf } from '../split/splitterOf.js';
import { correctionsFor, readTaps, tapsFor, tapsIn, writeTaps } from './checkedTaps.js';
import { readReadings } from './readReadings.js';

const scratch = scratchFolder();
const starter = new DatabaseSync('build/test/content.db', { readOnly: true });
const split = splitterOf(starter);
afterAll(() => (scratch.remove(), starter.close()));

const MARKUP = '「はな」 は 猫[ねこ] です。';
const guessed = tapsIn(MARKUP, [], split);
const asName = guessed.map(({ text, id }) => ({ text, id: text === 'はな' ? null : id }));

test('a record is read back as it was written', () => {
  const dir = scratch.next();
  writeTaps(dir, 'n5-cat', [asName]);
  expect(readTaps(dir, 'n5-cat')).toEqual([asName]);
  expect(readTaps(dir, 'n5-dog')).toEqual([]);
});

test('only what the splitter misses is shipped', () => {
  expect(correctionsFor(MARKUP, [guessed], split)).toEqual([]);
  expect(correctionsFor(MARKUP, [asName], split)).toEqual([{ at: 1, text: 'はな', id: null }]);
});

test.each(['「はな」 は 犬[いぬ] です。', `${MARKUP} はい。`, `あ、 ${MARKUP}`])(
  'a record does not hold for %s',
  (changed) => expect(tapsFor(changed, [asName])).toBeUndefined(),
);

test('in the starter, a tap in a checked text opens its recorded entry or none', () => {
  const stored = starter.prepare('SELECT id, paragraphs FROM reading').all();
  expect(stored).toHaveLength(readReadings(CONTENT_DIR).length);
  for (const { id, paragraphs } of stored) {
    const rows = readTaps(CONTENT_DIR, id);
    for (const { markup, pins } of JSON.parse(paragraphs)) {
      const checked = tapsFor(markup, rows);
      const opened = checked ? tapsIn(markup, pins, split).filter((tap) => tap.id) : [];
      expect(checked ?? []).toEqual(expect.arrayContaining(opened));
    }
  }
});
