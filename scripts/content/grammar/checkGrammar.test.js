import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { checkGrammar } from './checkGrammar.js';
import { styleFinder } from './lastWord.js';
import { withGrammar } from './placeGrammar.js';
import { readGrammar } from './readGrammar.js';
import { tokenPattern } from './tokenPatterns.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

const SENTENCE = 'sentence\t猫[ねこ] {が あります}。\tThere is a cat.\t\t\t\tを|に|で';
const POINT = `point\tga-aru\npattern\t〜がある\tthere is\nattaches\tnoun\nexplanation\tIt is there.\nconfused\tga-iru\tIt lives.\n${SENTENCE}`;

function read(rows) {
  const dir = scratch.next();
  mkdirSync(join(dir, 'grammar/n5'), { recursive: true });
  const text = `# There is\nfield\ttext\tenglish\tcue\talso\tnear\twrong\n${rows}\n# End\n`;
  writeFileSync(join(dir, 'grammar/n5/01-there-is.tsv'), text);
  return readGrammar(dir);
}

async function faultsOf(rows) {
  const judges = {
    isAllowed: (text, reading) => !text.includes('猫') || reading.includes('ねこ'),
    grade: () => ({ known: ['猫'], unknown: [] }),
    findStyles: styleFinder([], await loadTokenizer()),
  };
  return checkGrammar(read(rows), 'N5', judges)[1].join('\n');
}

test('a half-written level is read, and fails the check', async () => {
  expect(read(POINT).lessons[0].id).toBe('n5-grammar-there-is');
  const faults = await faultsOf(POINT);
  for (const fault of ['no point is ga-iru', 'it needs 4 sentences', 'it needs 100 points']) {
    expect(faults).toContain(fault);
  }
});

test.each([
  ['猫[ねこ]', '猫', 'each run of kanji needs its kana'],
  ['{が あります}', 'が あります', 'exactly one {gap}'],
  ['attaches', 'attach', '"attach" is none of'],
  ['attaches\tnoun', 'signs\tverb+ある', 'is not FORM+text'],
])('with %s as %s, the file is refused', (from, to, message) => {
  expect(() => read(POINT.replace(from, to))).toThrow(message);
});

test.each([
  ['猫[ねこ]', '猫[いぬ]', 'JMdict does not read 猫 as いぬ'],
  ['It is there.', 'Such as 猫[いぬ]です.', 'JMdict does not read 猫 as いぬ'],
  ['It is there.', 'word '.repeat(81), 'the explanation has 81 words'],
  ['を|に|で', 'を|に', 'it needs 3 different wrong options'],
  ['を|に|で', 'を|に|が ある', 'the wrong option がある is also a fair answer'],
  [SENTENCE, `${SENTENCE}\n${SENTENCE.replace('が あります', 'が ある')}`, 'ga-aru: 猫[ねこ] …。'],
])('with %s as %s, the check finds a fault', async (from, to, message) => {
  expect(await faultsOf(POINT)).not.toContain(message);
  expect(await faultsOf(POINT.replace(from, to))).toContain(message);
});

describe('placing lessons', () => {
  const others = [...'abcdefg'].map((id) => ({ id }));
  const lessons = ['1', '2', '3'].map((id) => ({ id, level: 'N5', title: id, points: [] }));
  const placed = (order, track = 'N5') =>
    withGrammar(others, track, { lessons, order })
      .map(({ id }) => id)
      .join('');

  test('with no order they are spread, and never come first', () => {
    expect(placed([])).toBe('abc1d2ef3g');
  });

  test('one that is placed early pulls the earlier ones with it', () => {
    const order = [
      { lesson: '1', before: 'f', jft: '' },
      { lesson: '2', before: 'c', jft: 'g' },
    ];
    expect(placed(order)).toBe('ab12cde3fg');
    expect(placed(order, 'JFT')).toBe('abcd1ef2g3');
  });
});

test.each([
  ['から:接続助詞', '寒いから帰る。', true],
  ['から:接続助詞', '家から出る。', false],
  ['あまり … ない/ん', 'あまり肉を食べません。', true],
  ['て も !いい', '食べてもいい。', false],
  ['猫|て 、/:名詞', '起きて顔を洗う。', true],
  ['', '猫', false],
])('whether “%s” fits %s is %s', async (pattern, sentence, fits) => {
  expect(tokenPattern(pattern)((await loadTokenizer())(sentence))).toBe(fits);
});
