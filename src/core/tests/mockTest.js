import { countOf, percentOf } from '../text/wording.js';
import { OPTION_COUNT, shuffled } from './question.js';

/**
 * @import { Track } from '../lessons/tracks.js'
 * @import { ItemQuestionType } from './itemQuestions.js'
 * @import { Question, Random } from './question.js'
 *
 * @typedef {{ track: Track, count: number, isTimed: boolean }} TestSetup
 * @typedef {'word' | 'reading' | 'picture' | 'said' | 'heard' | 'notice'} PoolName
 * @typedef {{ type: ItemQuestionType | 'notice', pool: PoolName }} Slot
 * @typedef {{ name: string, slots: Slot[] }} Part The result has a score for each.
 *
 * @typedef {object} Attempt A finished one.
 * @property {number} id
 * @property {Track} track
 * @property {number} count
 * @property {0 | 1} timed
 * @property {number} finishedAt
 * @property {number} score
 * @property {string[]} leftOut The names of the parts that were not asked.
 *
 * @typedef {{ question: Question, chosen: import('./question.js').Chosen }} Answer
 */

export const QUESTION_COUNTS = [10, 20, 40];
export const PASS_PERCENT = 60;
export const SECONDS_A_QUESTION = 30;

/** @type {Slot} */
const MEANING = { type: 'meaning', pool: 'word' };
/** @type {Slot} */
const READING = { type: 'reading', pool: 'reading' };
/** @type {Slot} */
const WORD = { type: 'word', pool: 'word' };

/** @type {Part[]} */
const JLPT_PARTS = [
  { name: 'Meaning of a word', slots: [MEANING] },
  { name: 'Reading of kanji', slots: [READING] },
  { name: 'Word for a meaning', slots: [WORD] },
];

/** @type {Part[]} */
const JFT_PARTS = [
  {
    name: 'Script and vocabulary',
    slots: [{ type: 'picture', pool: 'picture' }, READING, MEANING, WORD],
  },
  { name: 'Conversation and expression', slots: [{ type: 'situation', pool: 'said' }] },
  {
    name: 'Listening',
    slots: [
      { type: 'listening', pool: 'word' },
      { type: 'listening', pool: 'heard' },
    ],
  },
  { name: 'Reading', slots: [{ type: 'notice', pool: 'notice' }] },
];

/** @param {Track} track */
const partsOf = (track) => (track === 'JFT' ? JFT_PARTS : JLPT_PARTS);

/** @param {Part} part @param {string} type */
const asks = ({ slots }, type) => slots.some((slot) => slot.type === type);

/** @param {Track} track @param {string} type */
export const partName = (track, type) => partsOf(track).find((part) => asks(part, type))?.name;

/**
 * So many of a list, each as often as another, give or take one.
 * @template T
 * @param {readonly T[]} list @param {number} count @param {Random} random
 */
function evenly(list, count, random) {
  const order = shuffled(list, random);
  return Array.from({ length: count }, (_, index) => order[index % order.length]);
}

/**
 * What a test asks, and about which items, none of them twice. JFT Basic goes section by section.
 * @param {Pick<TestSetup, 'track' | 'count'> & { canListen: boolean }} setup
 * @param {Record<PoolName, string[]>} pools The keys that each can draw on.
 * @param {Random} random
 * @returns {(Slot & { key: string })[]}
 */
export function planTest({ track, count, canListen }, pools, random) {
  const parts = partsOf(track).filter((part) => canListen || !asks(part, 'listening'));
  const shares = evenly(parts, count, random);
  const slots = parts.flatMap((part) =>
    evenly(part.slots, shares.filter((share) => share === part).length, random),
  );
  /** @type {Partial<Record<PoolName, string[]>>} */
  const drawn = {};
  const taken = new Set();
  const plan = slots.map((slot) => {
    const keys = (drawn[slot.pool] ??= shuffled(pools[slot.pool], random, count));
    const key = keys.find((candidate) => !taken.has(candidate));
    if (!key) throw new Error(`The course has too little for a test of ${count} questions.`);
    taken.add(key);
    return { ...slot, key };
  });
  return track === 'JFT' ? plan : shuffled(plan, random);
}

/**
 * Moves the right answers so that each place has its share of them.
 * @param {Question[]} questions @param {Random} random
 */
export function balanceAnswers(questions, random) {
  const places = Array.from({ length: OPTION_COUNT }, (_, place) => place);
  return shuffled(evenly(places, questions.length, random), random).map((answer, index) => {
    const question = questions[index];
    const options = question.options.filter((_, place) => place !== question.answer);
    options.splice(answer, 0, question.options[question.answer]);
    return { ...question, options, answer };
  });
}

/** @param {Answer} answer */
export const isRight = ({ question, chosen }) => chosen === question.answer;

/** The least score that passes. @param {number} count */
export const passMark = (count) => Math.ceil((PASS_PERCENT * count) / 100);

/** @param {Track} track @param {Answer[]} answers */
export const partsLeftOut = (track, answers) =>
  partsOf(track)
    .filter((part) => !answers.some(({ question }) => asks(part, question.type)))
    .map(({ name }) => name);

/** No score passes with a part left out. @param {Pick<Attempt, 'score' | 'count' | 'leftOut'>} attempt */
export const hasPassed = ({ score, count, leftOut }) =>
  leftOut.length === 0 && score >= passMark(count);

/** @param {Pick<Attempt, 'leftOut'>} attempt */
export const leftOutNote = ({ leftOut }) => `${leftOut.join(' and ')} left out`;

/** @param {Pick<Attempt, 'score' | 'count'>} attempt */
export const percentScored = ({ score, count }) => percentOf(score, count);

/** The score in each part that was asked. @param {Track} track @param {Answer[]} answers */
export const scoresByPart = (track, answers) =>
  partsOf(track).flatMap((part) => {
    const asked = answers.filter(({ question }) => asks(part, question.type));
    const score = asked.filter(isRight).length;
    return asked.length ? [{ name: part.name, score, count: asked.length }] : [];
  });

/** What "Add wrong to flashcards" did. @param {number} added @param {number} wrong */
export function addedReport(added, wrong) {
  const already = wrong - added;
  const inDeck = `${already} ${already === 1 ? 'was' : 'were'} already in your deck.`;
  if (added === 0) return `No cards added: ${inDeck}`;
  return `${countOf(added, 'card')} added to your flashcards.${already ? ` ${inDeck}` : ''}`;
}
