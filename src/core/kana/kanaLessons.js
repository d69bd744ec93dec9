import { combinationsOf, inScript, SCRIPTS, scriptName, SPECIAL_ROWS } from './kanaChart.js';

/** @import { Lesson } from '../lessons/lesson.js' */

const KANA_IN_A_PREVIEW = 5;

/** The slug, the title and the hiragana of each. @type {[string, string, string[]][]} */
const STEPS = [
  ['vowels', 'the five vowels', [...'あいうえお']],
  ['k-s', 'k and s rows', [...'かきくけこさしすせそ']],
  ['t-n', 't and n rows', [...'たちつてとなにぬねの']],
  ['h-m', 'h and m rows', [...'はひふへほまみむめも']],
  ['y-r', 'y and r rows', [...'やゆよらりるれろ']],
  ['w-n', 'the last three', [...'わをん']],
  ['g-z', 'g and z rows', [...'がぎぐげござじずぜぞ']],
  ['d', 'd row', [...'だぢづでど']],
  ['b-p', 'b and p rows', [...'ばびぶべぼぱぴぷぺぽ']],
  ['kya', 'kya to nyo', combinationsOf('きしちに').flat()],
  ['hya', 'hya to ryo', combinationsOf('ひみり').flat()],
  ['gya', 'gya to pyo', combinationsOf('ぎじびぴ').flat()],
];

/**
 * Hiragana, then katakana. They need no dictionary, and are numbered apart from N5's other lessons.
 * @type {Lesson[]}
 */
export const KANA_LESSONS = SCRIPTS.flatMap((script) => {
  /** @type {typeof STEPS} */
  const steps = [...STEPS, ['small', 'small kana and long vowels', SPECIAL_ROWS[script].flat()]];
  return steps.map(([slug, title, hiragana], at) => {
    const keys = hiragana.map((key) => inScript(key, script));
    return {
      id: `${script}-${slug}`,
      type: 'kana',
      track: 'N5',
      number: at + 1,
      title: `${scriptName(script)}: ${title}`,
      preview: keys.slice(0, KANA_IN_A_PREVIEW),
      items: keys.map((key) => ({ kind: 'kana', key })),
    };
  });
});

/** @param {import('./kanaChart.js').Script} script */
export const lessonsOf = (script) => KANA_LESSONS.filter(({ id }) => id.startsWith(script));

/**
 * What a step of a kana lesson is. A page for each kana comes first, then a square for each, then
 * the drill.
 * @param {number} step From 0. @param {number} size The lesson's number of kana.
 * @returns {{ stage: 'see' | 'write' | 'drill', at: number }}
 */
export function stageAt(step, size) {
  if (step < size) return { stage: 'see', at: step };
  return step < 2 * size ? { stage: 'write', at: step - size } : { stage: 'drill', at: 0 };
}
