import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { readGrammar } from '../grammar/readGrammar.js';
import { paperComposer } from './composePaper.js';
import { readExam } from './readExams.js';

const scratch = scratchFolder();
afterAll(scratch.remove);
let compose;
beforeAll(async () => {
  const [course, grammar] = [readCourse(CONTENT_DIR), readGrammar(CONTENT_DIR)];
  compose = paperComposer({ course, grammar, tokenize: await loadTokenizer() });
});

function composed(track, ...rows) {
  const folder = scratch.next();
  const paper = join(folder, 'exams', track.toLowerCase(), 'paper-1');
  mkdirSync(paper, { recursive: true });
  const lines = ['# Paper', 'row\tjapanese\tenglish\toptions\twhy\tlink', ...rows, '# End'];
  writeFileSync(join(paper, '1.tsv'), lines.join('\n'));
  return compose({ track, paper: 1 }, readExam(folder, { track, paper: 1 }));
}
const row = (type, japanese, options, link = '駅') =>
  [type, japanese, 'English', options, 'Why.', link].join('\t');
const questionOf = (...args) => composed(...args)[0].questions[0];

test('a beginner’s paper prints every furigana but the one that is asked', () => {
  const { prompt, solution, options, answer } = questionOf(
    'N5',
    row('reading', '日本の {駅}は 何ですか。', 'えき|いき|えぎ|やき'),
  );
  expect(prompt.markup).toBe('日本[にほん]の {駅[-えき]}は 何[なん]ですか。');
  expect(solution).toContain('{駅[えき]}');
  expect(options[answer]).toBe('えき');
});

test('a higher paper prints furigana only over harder kanji, and a written reading wins', () => {
  const { prompt } = questionOf('N3', row('context', 'あの方[かた]の薔薇は{}。', 'あ|い|う|え'));
  expect(prompt.markup).toBe('あの方[-かた]の薔薇[ばら]は（　　）。');
});

test('the answer to an order is the piece at its star', () => {
  const { prompt, solution, options, answer } = questionOf(
    'N5',
    row('order', 'これは {}です。', 'ちち|が|★とった|しゃしん'),
  );
  expect(prompt.markup).toBe('これは ＿＿ ＿＿ ＿★＿ ＿＿です。');
  expect(solution).toBe('これは ちち が {とった} しゃしんです。');
  expect(options[answer]).toBe('とった');
});

test.each([
  [row('context', 'ここです。', 'あ|い|う|え'), /1.tsv:3: expected one gap/],
  [row('context', '{}です。', 'あ|い|う|う'), /4 different options/],
  [row('reading', '{食べる}', 'たべた|のべる|しべる|くべる'), /cannot be read as たべた/],
  [row('context', '{}です。', 'あ|い|う|え', 'ぬぬぬ'), /no word or grammar point/],
  [row('gist', 'ここです。', ''), /a set needs its text/],
])('a faulty row is refused with its place: %#', (faulty, message) => {
  expect(() => composed('N5', faulty)).toThrow(message);
});
