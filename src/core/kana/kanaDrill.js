import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { mixOptions, OPTION_COUNT, shuffled } from '../tests/question.js';
import { hepburnOf, toHiragana } from '../text/kana.js';
import { romanize } from '../text/romanize.js';
import { findKana, isMark } from './kana.js';
import { kanaKeys, kanaLabel } from './kanaChart.js';

/**
 * @import { Question, Random } from '../tests/question.js'
 * @import { Kana } from './kana.js'
 *
 * @typedef {Record<string, { mistakes: number, rightInARow: number } | undefined>} Tallies By kana.
 */

/** So many right answers in a row, and a kana counts as known. */
export const KNOWN_AFTER = 3;
const DRILL_LENGTH = 12;
const LEAST_FROM_EARLIER = 3;

/** Shapes that learners mix up. */
const LOOKALIKES =
  'あおめぬ いりこ きさち くへ けはほ ねれわ るろ たなに まも うらつ シツソンノ クケタワ ウワフヲ アマム コユロヨ スヌ チテナ ルレ'.split(
    ' ',
  );

/** ぢ sounds like じ, so neither may be a wrong option for the other. @param {string} key */
const soundOf = (key) => hepburnOf(toHiragana(key)) ?? key;

/**
 * The missed first, then those never asked, then the least known.
 * @param {string[]} keys @param {Tallies} tallies @param {Random} random
 */
const weakestFirst = (keys, tallies, random) =>
  sortBy(shuffled(keys, random), (key) => {
    const { mistakes = 0, rightInARow = 0 } = tallies[key] ?? {};
    return rightInARow < KNOWN_AFTER && mistakes ? rightInARow - KNOWN_AFTER : rightInARow;
  });

/** Kana that have been met before others, and lookalikes first. @param {Kana} kana @param {string[]} met @param {Random} random */
function wrongKana({ key, script }, met, random) {
  const alike = LOOKALIKES.filter((group) => group.includes(key)).join('');
  const baseOf = (/** @type {string} */ other) => other.normalize('NFD')[0];
  const others = sortBy(
    shuffled(kanaKeys(script), random),
    (other) => other.length !== key.length,
    (other) => !met.includes(other),
    (other) => !alike.includes(other) && baseOf(other) !== baseOf(key),
  ).filter((other) => !isMark(other));
  return uniqBy([key, ...others], soundOf).slice(1, OPTION_COUNT);
}

/** @param {Kana} kana @param {number} turn @param {DrillPlan} plan @returns {Question} */
function askAbout(kana, turn, { fresh, earlier, canListen, random }) {
  const { key, label, spoken, example, script } = kana;
  const item = { kind: /** @type {const} */ ('kana'), key };
  const word = example?.word ?? key;
  const solution = { word, english: example ? romanize(word) : label, speech: spoken };
  const wrong = example ? [] : wrongKana(kana, [...fresh, ...earlier], random);
  if (example || turn % 2 === 0) {
    return {
      type: 'reading',
      item,
      ask: 'How is it read?',
      prompt: { word },
      solution,
      optionsIn: 'english',
      ...mixOptions(solution.english, example?.wrong ?? wrong.map(kanaLabel), random),
    };
  }
  const listens = canListen && turn % 4 === 3;
  return {
    type: listens ? 'listening' : 'word',
    item,
    ask: listens ? 'Which one do you hear?' : `Which is its ${script}?`,
    prompt: listens ? { speech: spoken } : { english: label },
    solution,
    optionsIn: 'japanese',
    ...mixOptions(key, wrong, random),
  };
}

/**
 * @typedef {object} DrillPlan
 * @property {string[]} fresh Each of these is asked.
 * @property {string[]} earlier The weakest of these fill the drill.
 * @property {Tallies} tallies
 * @property {boolean} [isResumed] Then the fresh ones that were last answered right are left out.
 * @property {boolean} canListen
 * @property {Random} random
 */

/** @param {DrillPlan} plan @returns {Question[]} */
export function kanaDrill(plan) {
  const { fresh, earlier, tallies, isResumed, random } = plan;
  const room = Math.max(isResumed ? 0 : DRILL_LENGTH - fresh.length, LEAST_FROM_EARLIER);
  const left = isResumed ? fresh.filter((key) => !tallies[key]?.rightInARow) : fresh;
  // The first lesson has no earlier kana, and a drill needs a question.
  const fillers = earlier.length || left.length ? earlier : fresh;
  const keys = [...left, ...weakestFirst(fillers, tallies, random).slice(0, room)];
  return shuffled(keys, random)
    .flatMap((key) => findKana(key) ?? [])
    .map((kana, turn) => askAbout(kana, turn, plan));
}
