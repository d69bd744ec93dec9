import fc from 'fast-check';
import _ from 'lodash';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { TRACKS } from '../lessons/tracks.js';
import { BLUEPRINTS, minutesOf, typesOf } from './blueprints.js';
import { asPrinted, examMarkup, parseExamText, phrasesIn } from './examText.js';
import { drawPractice } from './practice.js';
import { recordingOf } from './recording.js';
import { scoresBySection, weakestType } from './result.js';
import { allowedMs, clockText, MINUTE_MS } from './sitting.js';

const SEEDED = { seed: 1, numRuns: 200 };

test('the blueprints have the real exams’ counts and minutes', () => {
  const sizes = TRACKS.map((track) => [
    _.sumBy(BLUEPRINTS[track].sections, ({ counts }) => _.sum(Object.values(counts))),
    minutesOf(track),
  ]);
  expect(sizes).toEqual([
    [67, 90],
    [85, 115],
    [102, 140],
    [107, 155],
    [101, 165],
    [50, 60],
  ]);
});

test.each(TRACKS)('each type of %s counts in exactly one score', (track) => {
  const scores = typesOf(track).map((type) => ({ type, score: 1, count: 1 }));
  expect(_.sumBy(scoresBySection(track, scores), 'count')).toBe(scores.length);
});

test('any text comes back from its markup with each furigana over the same characters', () => {
  const segment = fc.record({
    text: fc.constantFrom('日', '今日', '3人', '1,500円', '𠮟', 'です', ' ', '、'),
    reading: fc.constantFrom(undefined, 'ひ', 'きょう'),
    isBare: fc.boolean(),
    marked: fc.boolean(),
  });
  const byCharacter = (segments) =>
    segments.flatMap(({ text, reading, isBare, marked }) =>
      (reading ? [`${text} ${reading} ${!!isBare}`] : [...text]).map((one) => `${one} ${!!marked}`),
    );
  fc.assert(
    fc.property(fc.array(segment), (segments) => {
      expect(byCharacter(parseExamText(examMarkup(segments)))).toEqual(byCharacter(segments));
    }),
    SEEDED,
  );
});

test('furigana with a hyphen are kept, and not printed', () => {
  const segments = parseExamText('{駅[-えき]}の 前[まえ]');
  expect(_.map(segments, 'reading')).toEqual(['えき', undefined, 'まえ']);
  expect(_.map(asPrinted(segments), 'reading')).toEqual([undefined, undefined, 'まえ']);
});

test('a line breaks between a beginner’s phrases, and anywhere in a text with no spaces', () => {
  expect(phrasesIn(parseExamText('駅[えき]の となりです。'))).toEqual([
    { start: 0, end: 2 },
    { start: 3, end: 8 },
  ]);
  expect(phrasesIn(parseExamText('駅の隣です。'))).toEqual([]);
  expect(phrasesIn(parseExamText('＿★＿ ＿＿知られている。'))).toContainEqual({ start: 4, end: 6 });
});

test('a JLPT section keeps its minutes, and those of JFT Basic share an hour', () => {
  const sections = { vocabulary: { usedMs: 5 * MINUTE_MS, finishedAt: 1 } };
  const minutesFor = (track, at, done = sections) =>
    allowedMs({ track, sections: done }, BLUEPRINTS[track].sections[at]) / MINUTE_MS;
  expect(minutesFor('N5', 1)).toBe(40);
  expect(minutesFor('JFT', 1)).toBe(55);
  expect(minutesFor('JFT', 3, { ...sections, listening: { isLeftOut: true, usedMs: 0 } })).toBe(35);
  expect([0, 59_001, 105 * MINUTE_MS].map(clockText)).toEqual(['0:00', '1:00', '105:00']);
});

test('one slip in one question is less of a weakness than seven in eight', () => {
  const scores = [
    { type: 'search', score: 0, count: 1 },
    { type: 'task', score: 1, count: 8 },
  ];
  expect(weakestType(scores)).toBe('task');
  expect(weakestType([{ type: 'task', score: 8, count: 8 }])).toBeUndefined();
});

describe('a recording', () => {
  const heard = (track, type, question = {}) =>
    recordingOf(track, {
      type,
      scene: { spoken: 'scene' },
      lines: [{ role: 'man', spoken: 'talk' }],
      questions: [{ prompt: { spoken: 'question' }, ...question }],
    }).map(({ voice, text }) => (voice === 'narrator' ? text : `${voice}: ${text}`));

  test('asks before the talk only where the real exam does', () => {
    expect(heard('N3', 'task')).toEqual(['scene', 'question', 'man: talk', 'question']);
    expect(heard('N3', 'gist', { spokenOptions: ['a', 'b'] })).toEqual([
      ...['scene', 'man: talk', 'question'],
      ...['いち', 'a', 'に', 'b'],
    ]);
    expect(heard('JFT', 'talk')).toEqual(['man: talk']);
  });

  test('gives a reply to the other speaker', () => {
    expect(heard('N5', 'response', { spokenOptions: ['a'] })).toContain('woman: a');
  });
});

test('practice takes the sets that were asked least, and each keeps its answer in a new order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 4, maxLength: 12 }), fc.nat(), (times, seed) => {
      const options = ['a', 'b', 'c', 'd'];
      const question = { options, spokenOptions: options.map(_.toUpper), answer: 2 };
      const sets = times.map((asked) => ({ type: 'gist', asked, questions: [question] }));
      const round = drawPractice(sets, ({ asked }) => asked, seededRandom(seed));
      expect(_.map(round, 'asked')).toEqual(_.sortBy(times).slice(0, 4));
      for (const { options: mixed, spokenOptions, answer } of _.flatMap(round, 'questions')) {
        expect([mixed[answer], spokenOptions]).toEqual(['c', mixed.map(_.toUpper)]);
      }
    }),
    SEEDED,
  );
});
