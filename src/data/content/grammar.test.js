import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { FORM_POINTS } from '../../core/conjugation/forms.js';
import { pointOfClass } from '../../core/conjugation/classPoints.js';
import { indexSigns, patternAround } from '../../core/grammar/findPatterns.js';
import { findPoints, indexPoints } from '../../core/grammar/findPoints.js';
import { furiganaOf, judgeGap, sentenceFor } from '../../core/grammar/gapCard.js';
import { gapRound } from '../../core/grammar/gapQuestions.js';
import { gapOf, patternText, segmentsOf } from '../../core/grammar/point.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { kanaText, plainText } from '../../core/text/markup.js';
import { romanizeSentence } from '../../core/text/romanizeSentence.js';
import { typedAs } from '../../core/text/typedAnswer.js';
import { getAllPoints, getPoints } from './grammar.js';
import { getLessons } from './lessons.js';
import { splitText } from './splitText.js';

const db = openNodeDatabase('build/test/content.db', { readOnly: true });
let all, points;
beforeAll(async () => {
  all = await getAllPoints(db);
  points = await getPoints(
    db,
    all.map(({ id }) => id),
  );
});

test('every form and word class leads to a point', () => {
  const ofClasses = ['v5k', 'v1', 'vk', 'vs', 'adj-i', 'adj-na', 'vt'].map(pointOfClass);
  expect(all.map(({ id }) => id)).toEqual(
    expect.arrayContaining([...FORM_POINTS, 'dictionary-form', ...ofClasses]),
  );
});

test.each(TRACKS)('%s has grammar among its other lessons', async (track) => {
  const types = (await getLessons(db, track)).map(({ type }) => type);
  expect(types.indexOf('grammar')).toBeLessThan(types.lastIndexOf('vocab'));
  expect(types.filter((type) => type === 'grammar').length).toBeGreaterThan(20);
  if (track === 'N5') expect(types[0]).toBe('vocab');
});

describe('a gap', () => {
  const judge = (point, sentence, typed) =>
    judgeGap(sentence, typedAs(typed, furiganaOf(point, sentence)));

  test('takes its own text in kanji, in kana and in romaji, and none of its wrong options', () => {
    const faults = points.flatMap((point) =>
      point.sentences.flatMap((sentence) => {
        const { words } = sentence.example;
        const romaji = romanizeSentence(words.map((word) => gapOf([word])));
        const right = [plainText(gapOf(words)), kanaText(gapOf(words)), romaji];
        const wrong = sentence.wrong.map((option) => kanaText(segmentsOf(option)));
        return [
          ...right.filter((typed) => judge(point, sentence, typed) !== 'right'),
          ...wrong.filter((typed) => judge(point, sentence, typed) === 'right'),
        ].map((typed) => `${point.id}: ${typed}`);
      }),
    );
    expect(faults).toEqual([]);
  });

  test('may be typed with the words around it', () => {
    const example = { segments: segmentsOf('食[た]べ{ながら} 話[はな]す。') };
    const sentence = { example, cue: '', fair: ['ながら'], near: ['つつ'], wrong: [] };
    const verdicts = ['食べながら', 'tabenagara hanasu', 'たべつつ', 'のみながら'].map((typed) =>
      judge({ pattern: '' }, sentence, typed),
    );
    expect(verdicts).toEqual(['right', 'right', 'near', 'unknown']);
  });

  test('is in another sentence at each review', () => {
    const turns = [0, 1, 2, 3].map((reps) => sentenceFor(points[0], reps));
    expect(new Set(turns).size).toBe(4);
  });
});

test('a round asks each point of its lesson, and no sentence twice', async () => {
  const { items } = (await getLessons(db, 'N4')).find(({ type }) => type === 'grammar');
  const own = points.filter(({ id }) => items.some(({ key }) => key === id));
  const round = gapRound(own, seededRandom(1));
  expect(new Set(round.map(({ item }) => item.key)).size).toBe(items.length);
  expect(new Set(round.map(({ prompt }) => prompt.english)).size).toBe(10);
});

describe('search', () => {
  let index;
  beforeAll(() => (index = indexPoints(all)));
  const firstThree = (query) =>
    findPoints(index, query)
      .slice(0, 3)
      .map(({ id }) => id);

  test.each([
    ['てはいけません', 'te-wa-ikenai'],
    ['食べてはいけません', 'te-wa-ikenai'],
    ['Verb + てはいけない', 'te-wa-ikenai'],
    ['must not', 'te-wa-ikenai'],
    ['te form', 'te-form'],
    ['～わけにはいかない', 'wake-ni-wa-ikanai'],
    ['wake ni wa ikimasen', 'wake-ni-wa-ikanai'],
    ['~nakereba naranai', 'nakereba-naranai'],
    ['ば～ほど', 'ba-hodo'],
    ['〜(よ)うとする', 'you-to-suru'],
    ['に対して／に対する', 'ni-taishite'],
    ['にたいして', 'ni-taishite'],
    ['Vる + ことはない', 'koto-wa-nai'],
    ['V-ます + っこない', 'kkonai'],
    ['させる + てください', 'sasete-kudasai'],
  ])('%s finds %s first', (query, id) => {
    expect(firstThree(query)[0]).toBe(id);
  });

  test.each(['ねこ', '学校', 'station', 'taberu', '', '〜', '((('])('“%s” finds none', (query) => {
    expect(firstThree(query)).toEqual([]);
  });

  test('95% of patterns, as other lists write them, are among the first three', () => {
    const file = readFileSync('scripts/content/grammar/patternQueries.tsv');
    const rows = parse(file, { delimiter: '\t', quote: false, columns: true });
    const found = rows.filter(({ query, expected }) =>
      firstThree(query).some((id) => expected.split('|').includes(id)),
    );
    expect(found.length / rows.length).toBeGreaterThanOrEqual(0.95);
  });

  test('each pattern finds its own point', () => {
    const lost = all.filter(
      (point) => !findPoints(index, patternText(point)).some(({ id }) => id === point.id),
    );
    expect(lost).toEqual([]);
  });

  test('any text can be searched for', () => {
    const sign = fc.constantFrom(...'()（）[]/／・〜+てにa-$&\\');
    fc.assert(
      fc.property(fc.string({ unit: sign, maxLength: 100, size: 'max' }), (query) => {
        expect(findPoints(index, query).length).toBeLessThan(10);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

test.each([
  ['ここで写真を撮ってはいけません。', '撮', 'te-wa-ikenai'],
  ['日本へ行ったことがあります。', '行', 'ta-koto-ga-aru'],
  ['日本へ行ったことがあります。', 'こと', 'ta-koto-ga-aru'],
  ['薬を飲まなければなりません。', '飲', 'nakereba-naranai'],
  ['音楽を聞きながら走ります。', '聞', 'nagara'],
  ['お茶を飲みませんか。', '飲', 'masen'],
  ['昨日は寒かったです。', '寒', 'i-adjective-past'],
  ['旅行したい。', '旅', 'tai'],
  ['先生に見られる。', '見', null],
  ['ここで写真を撮ってはいけません。', '写真', null],
  ['この店は駅から近い。', 'から', null],
])('in %s, %s stands in %s', async (text, tapped, id) => {
  const words = await splitText(db, [{ text }]);
  const place = words.findIndex(({ end }) => end > text.indexOf(tapped));
  expect(patternAround(text, words, place, indexSigns(all))).toBe(id);
});
