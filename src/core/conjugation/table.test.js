import { formName } from './forms.js';
import { conjugationTable } from './table.js';

const cellsOf = (headword, reading, pos) =>
  Object.fromEntries(
    conjugationTable({ headword, reading, pos: pos.split(' ') }).map((cell) => [
      formName(cell),
      cell,
    ]),
  );

test.each([
  ['行く', 'いく', 'v5k-s vi', 'Te form', '行って'],
  ['行く', 'いく', 'v5k-s vi', 'Tara conditional', '行ったら'],
  ['行く', 'いく', 'v5k-s vi', 'Plain potential', '行ける'],
  ['ある', 'ある', 'v5r-i vi', 'Plain negative', 'ない'],
  ['ある', 'ある', 'v5r-i vi', 'Plain past negative', 'なかった'],
  ['ある', 'ある', 'v5r-i vi', 'Polite negative', 'ありません'],
  ['いい', 'いい', 'adj-ix', 'Polite present', 'いいです'],
  ['いい', 'いい', 'adj-ix', 'Plain negative', 'よくない'],
  ['いい', 'いい', 'adj-ix', 'Polite past', 'よかったです'],
  ['かっこいい', 'かっこいい', 'adj-ix', 'Ba conditional', 'かっこよければ'],
  ['かわいい', 'かわいい', 'adj-i', 'Plain past', 'かわいかった'],
  ['くれる', 'くれる', 'v1-s vt', 'Imperative', 'くれ'],
  ['くださる', 'くださる', 'v5aru vt', 'Polite present', 'くださいます'],
  ['くださる', 'くださる', 'v5aru vt', 'Imperative', 'ください'],
  ['くださる', 'くださる', 'v5aru vt', 'Te form', 'くださって'],
  ['来る', 'くる', 'vk vi', 'Imperative', '来い'],
  ['来る', 'くる', 'vk vi', 'Plain potential', '来られる'],
  ['する', 'する', 'vs-i', 'Plain potential', 'できる'],
  ['する', 'する', 'vs-i', 'Polite causative passive', 'させられます'],
  ['勉強', 'べんきょう', 'n vs vt', 'Plain present', '勉強する'],
  ['勉強', 'べんきょう', 'n vs vt', 'Polite potential', '勉強できます'],
  ['買う', 'かう', 'v5u vt', 'Plain passive', '買われる'],
  ['問う', 'とう', 'v5u-s vt', 'Plain past', '問うた'],
  ['愛する', 'あいする', 'vs-s vt', 'Plain negative', '愛さない'],
  ['達する', 'たっする', 'vs-s', 'Plain negative', '達しない'],
  ['静か', 'しずか', 'adj-na', 'Polite past', '静かでした'],
  ['静か', 'しずか', 'adj-na', 'Tara conditional', '静かだったら'],
])('%s (%s, %s): %s is %s', (headword, reading, pos, name, text) => {
  expect(cellsOf(headword, reading, pos)[name].text).toBe(text);
});

test.each([
  ['ある', 'ある', 'v5r-i vi', 'Plain ongoing'],
  ['ある', 'ある', 'v5r-i vi', 'Plain potential'],
  ['分かる', 'わかる', 'v5r vi', 'Plain potential'],
  ['くれる', 'くれる', 'v1-s vt', 'Plain want to'],
  ['くださる', 'くださる', 'v5aru vt', 'Plain passive'],
  ['恋する', 'こいする', 'vs-i vt', 'Plain potential'],
  ['じゃない', 'じゃない', 'exp adj-i', 'Plain negative'],
  ['気がする', 'きがする', 'exp vs-i', 'Imperative'],
  ['同じ', 'おなじ', 'adj-f adj-na', 'Before a noun'],
])('%s (%s, %s) has no %s', (headword, reading, pos, name) => {
  const cells = cellsOf(headword, reading, pos);
  expect(cells['Plain past']).toBeDefined();
  expect(cells[name]).toBeUndefined();
});

test('the reading of 来る changes with its form', () => {
  const cells = cellsOf('来る', 'くる', 'vk');
  expect(cells['Plain negative'].segments).toEqual([
    { text: '来', reading: 'こ' },
    { text: 'ない' },
  ]);
  expect(cells['Polite present'].segments[0].reading).toBe('き');
});

test('a form keeps each of its fair spellings', () => {
  expect(cellsOf('高い', 'たかい', 'adj-i')['Polite past negative'].readings).toEqual([
    'たかくなかったです',
    'たかくありませんでした',
  ]);
  expect(cellsOf('書く', 'かく', 'v5k')['Plain causative passive'].readings).toContain(
    'かかされる',
  );
  expect(cellsOf('話す', 'はなす', 'v5s')['Plain causative passive'].readings).toHaveLength(1);
});

test('a noun has no table', () => {
  expect(conjugationTable({ headword: '本', reading: 'ほん', pos: ['n'] })).toEqual([]);
});
