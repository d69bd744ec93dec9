import { makeSources, TINY_JMDICT } from '../../../testing/content/makeSources.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { readSources } from './readSources.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

function read(jmdict) {
  const dir = scratch.next();
  return readSources(dir, makeSources(dir, { jmdict }));
}

let jmdict, listed, wordCounts;
beforeAll(async () => ({ jmdict, listed, wordCounts } = await read()));

describe('JMdict', () => {
  test('gives every entry but the version stamp', () => {
    expect(jmdict.entries.map(({ id }) => id)).toEqual([
      3000001, 3000002, 3000003, 3000004, 3000005,
    ]);
  });

  test('keeps codes, notes and glosses, and a sense inherits its part of speech', () => {
    expect(jmdict.entries[0].senses).toEqual([
      {
        glosses: ['to eat', 'to dine & sup'],
        pos: ['v1'],
        tags: ['food'],
        note: null,
        onlyFor: [],
      },
      { glosses: ['to get by'], pos: ['v1'], tags: ['ksb'], note: 'of income', onlyFor: [] },
    ]);
    expect(jmdict.tagDescriptions.get('food')).toBe('the kitchen');
  });

  test('keeps restrictions on readings and senses', () => {
    const { readings, senses } = jmdict.entries[4];
    expect(readings.map(({ onlyFor }) => onlyFor)).toEqual([['大根'], []]);
    expect(senses[1].onlyFor).toEqual(['ダイコン']);
    expect(jmdict.entries[0].readings[0]).toMatchObject({ onlyFor: null, priorities: ['ichi1'] });
  });

  test('links a sentence to its sense', () => {
    const { sentences, senses } = jmdict.entries[3];
    expect(sentences).toEqual([
      {
        tatoebaId: 13,
        form: '辛い',
        text: '冬の朝は辛い。',
        translation: 'Winter mornings are hard.',
        sense: senses[0],
      },
    ]);
  });

  test('finds the date in a comment or on the root', async () => {
    const onRoot = TINY_JMDICT.replace(
      /<!-- JMdict created.*\n<JMdict/,
      '<JMdict created="2031-05-06"',
    );
    expect(jmdict.date).toBe('2030-01-02');
    expect((await read(onRoot)).jmdict.date).toBe('2031-05-06');
  });

  test('ignores markup that it does not know', async () => {
    const extended = TINY_JMDICT.replaceAll(
      '<sense>',
      '<sense mood="new"><extra><gloss>no</gloss></extra>',
    );
    expect((await read(extended)).jmdict.entries).toEqual(jmdict.entries);
  });
});

test('a word listed twice stands at its easier level, and a row without a number is dropped', () => {
  expect(listed.size).toBe(5);
  expect(listed.get(3000001)).toEqual({
    id: 3000001,
    level: 'N5',
    rows: [{ writing: '食べる', reading: 'たべる', meaning: 'to eat, to feed' }],
  });
});

test('word counts leave out the total, and take a quotation mark as a word', () => {
  expect([...wordCounts.keys()]).toEqual(['する', '"', '大根']);
  expect(wordCounts.get('大根')).toEqual({ count: 20, pos: '名詞' });
});
