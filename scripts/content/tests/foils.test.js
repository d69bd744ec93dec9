import { seededRandom } from '../../chance/seededRandom.js';
import { phraseFoils } from './phraseFoils.js';
import { pictureFoilChooser } from './pictureFoils.js';
import { readingFoilChooser } from './readingFoils.js';
import { synonymJudge } from './synonyms.js';
import { answersItself, testWords } from './testWords.js';
import { wordFoilChooser } from './wordFoils.js';

/** Rows of "spelling|readings|the course's meaning|the dictionary's glosses". With no meaning, a word is not in the course. */
function courseOf(rows) {
  const entries = rows.map((row, id) => {
    const [headword, readings, courseMeaning, glosses = courseMeaning] = row.split('|');
    return {
      id,
      headword,
      reading: readings.split(' ')[0],
      spellings: [{ text: headword }],
      readings: readings.split(' ').map((text) => ({ text })),
      senses: glosses.split(' / ').map((sense) => ({ glosses: sense.split('; ') })),
      courseMeaning: courseMeaning || null,
      level: courseMeaning ? 'N5' : null,
    };
  });
  const words = entries
    .filter(({ level }) => level)
    .map(({ id, headword: writing, reading, courseMeaning: meaning, level }) => {
      return {
        id,
        writing,
        reading,
        meaning,
        level,
        lesson: id,
        wordClass: 'noun',
        group: 'nouns',
      };
    });
  const areSynonyms = synonymJudge(entries);
  return {
    words,
    rules: {
      entries,
      areSynonyms,
      lookAlikeKanji: ['待持'],
      closeWords: [['重大', '深刻']],
      random: seededRandom(1),
    },
  };
}

const manyTimes = (draw) => Array.from({ length: 40 }, draw);

test.each([
  ['a reading', ['暑い|あつい|sultry', '厚い|あつい|thick'], true],
  [
    'a lesser sense’s gloss',
    ['強い|つよい|strong|strong / skilled', '上手|じょうず|skilled'],
    true,
  ],
  ['a word of their meanings', ['兄|あに|older brother', '弟|おとうと|younger brother'], true],
  [
    'a third word’s sense',
    ['規則|きそく|rule', '規定|きてい|regulation', '掟|おきて||rule; regulation'],
    true,
  ],
  [
    'a look-alike’s meaning',
    ['辛い|からい|spicy', '苦しい|くるしい|painful', '辛い|つらい||painful'],
    true,
  ],
  [
    'only the frame of a date',
    ['四日|よっか|fourth of the month', '八日|ようか|eighth of the month'],
    false,
  ],
  ['only a theme', ['犬|いぬ|dog', '猫|ねこ|cat'], false],
])('two words that share %s are too close: %#', (_, rows, expected) => {
  const { areSynonyms } = courseOf(rows).rules;
  expect([areSynonyms(0, 1), areSynonyms(1, 0)]).toEqual([expected, expected]);
});

test('a word’s foils hold its look-alike, and never its synonym or a loanword', () => {
  const { words, rules } = courseOf([
    '待つ|まつ|wait',
    '持つ|もつ|hold',
    '控える|ひかえる|refrain|refrain / wait',
    'テレビ|テレビ|TV',
    '書く|かく|write',
    '読む|よむ|read',
  ]);
  const choose = wordFoilChooser(words, rules);
  for (const foils of manyTimes(() => choose(words[0]))) {
    expect(foils.map(({ writing }) => writing).sort()).toEqual(['持つ', '書く', '読む']);
  }
  expect(wordFoilChooser(words.slice(0, -1), rules)(words[0])).toBeNull();
});

test('with caution, a word’s foils share no kanji with it and are not its close words', () => {
  const { words, rules } = courseOf([
    '重大|じゅうだい|grave',
    '重要|じゅうよう|important',
    '深刻|しんこく|serious',
    '新鮮|しんせん|fresh',
    '退屈|たいくつ|boring',
    '無料|むりょう|free',
  ]);
  const choose = wordFoilChooser(words, { ...rules, isCautious: true });
  for (const foils of manyTimes(() => choose(words[0]))) {
    expect(foils.map(({ writing }) => writing).sort()).toEqual(['新鮮', '無料', '退屈']);
  }
});

test('wrong readings keep the okurigana, and none is a second reading of the word', () => {
  const others = ['書く|かく|write', '泣く|なく|cry', '置く|おく|put', '読む|よむ|read'];
  const { words, rules } = courseOf(['行く|いく ゆく|go', '逝く|ゆく|die', ...others]);
  const choose = readingFoilChooser(words, rules);
  expect(choose(words[0]).sort()).toEqual(['おく', 'かく', 'なく']);
});

test('a compound is misread in each of two kanji, and in both', () => {
  const common = ['こ', 'こう', 'し', 'じ'].flatMap((sound, at) =>
    [...'一二三四'].map((kanji) => `${'古高市時'[at]}${kanji}|${sound}ねん|${sound}${kanji}`),
  );
  const { words, rules } = courseOf(['工事|こうじ|construction', ...common]);
  expect(readingFoilChooser(words, rules)(words[0]).sort()).toEqual(['こうし', 'こし', 'こじ']);
});

test('a picture’s foils have pictures of other kinds', () => {
  const rows = [
    '晴れ|はれ|fine',
    '太陽|たいよう|sun',
    '犬|いぬ|dog',
    '卵|たまご|egg',
    '本|ほん|book',
  ];
  const { words, rules } = courseOf(rows);
  const pictures = new Map(['2600', '1F31E', '1F415', '1F95A', '1F4D5'].entries());
  const choose = pictureFoilChooser(words, { ...rules, pictures });
  for (const foils of manyTimes(() => choose(words[0]))) {
    expect(foils.map(({ writing }) => writing).sort()).toEqual(['卵', '本', '犬']);
  }
});

test('a phrase’s foils are met as it is, and none could stand in for it', () => {
  const phrases = ['say sorry', 'say pardon', 'hear welcome', 'say yes', 'say no', 'say bye'].map(
    (row) => {
      const [use, id] = row.split(' ');
      return { id, phrase: id, meaning: id, when: `You ${use} this.` };
    },
  );
  const [{ foils }] = phraseFoils([{ id: 'a', phrases }], [['sorry', 'pardon']], seededRandom(1));
  expect(foils.map(({ id }) => id).sort()).toEqual(['bye', 'no', 'yes']);
});

describe('a word of the course', () => {
  const kanjiLevels = new Map(Object.entries({ 本: 'N5', 天: 'N5', 屋: 'N4' }));
  function asTested(row, level = 'N5') {
    const [writing, reading, meaning] = row.split('|');
    const words = [{ writing, reading, meaning, pos: ['n'] }];
    return testWords({ wordLessons: [{ level, words }] }, kanjiLevels)[0];
  }

  test.each([
    ['本|ほん|book', 'N5', false],
    ['本棚|ほんだな|bookshelf', 'N1', true],
    ['本屋|ほんや|bookshop', 'N5', true],
    ['本屋|ほんや|bookshop', 'N4', false],
  ])('%s has a kanji that is too hard for %s: %s', (row, level, expected) => {
    expect(asTested(row, level).hasHardKanji).toBe(expected);
  });

  test.each([
    ['こたつ|こたつ|kotatsu (heated table)', true],
    ['天ぷら|てんぷら|tempura', true],
    ['東京|とうきょう|Tōkyō', true],
    ['富士山|ふじさん|Mount Fuji', true],
    ['回転寿司|かいてんずし|conveyor-belt sushi', true],
    ['カメラ|カメラ|camera', true],
    ['兄|あに|an older brother', false],
  ])('%s answers itself: %s', (row, expected) => {
    expect(answersItself(asTested(row))).toBe(expected);
  });
});

test('a name is no wrong option for a thing', () => {
  const { words, rules } = courseOf([
    '本|ほん|book',
    '米国|べいこく|America',
    '卵|たまご|egg',
    '犬|いぬ|dog',
    '山|やま|mountain',
  ]);
  const choose = wordFoilChooser(words, rules);
  expect(manyTimes(() => choose(words[0])).flat()).not.toContain(words[1]);
});
