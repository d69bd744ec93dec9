// What a restored value may be. No rule may refuse anything that the app itself can store.
import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';
import memoize from 'lodash/memoize.js';
import { isDay } from '../days.js';
import { CARD_KINDS } from '../kinds.js';
import { TRACKS } from '../lessons/tracks.js';
import { SOURCE } from '../review/card.js';
import { AGAIN, EASY, MAX_EASE, MAX_INTERVAL, MIN_EASE } from '../review/scheduler.js';

/**
 * @typedef {{ name: string, isText: boolean, isRequired: boolean }} Column
 * @typedef {(value: any) => boolean} Rule
 */

/** @param {number} min @param {number} max @returns {Rule} */
const between = (min, max) => (value) => Number.isInteger(value) && value >= min && value <= max;

/** @param {readonly unknown[]} values @returns {Rule} */
const oneOf = (values) => (value) => values.includes(value);

export const isCount = between(0, Number.MAX_SAFE_INTEGER);
export const isInstant = between(0, Date.UTC(9999, 0));

/** @type {Rule} */
const isText = (value) => typeof value === 'string';
const isFlag = between(0, 1);
const isInterval = between(0, MAX_INTERVAL);
/** A million reviews share a few thousand days. */
const isKnownDay = memoize(isDay);

/** A stored question is JSON. Its picture is SVG, which could name an address to fetch. @type {Rule} */
function isQuestion(text) {
  const question = isText(text) && attempt(JSON.parse, text);
  return (
    isPlainObject(question?.prompt) &&
    Array.isArray(question.options) &&
    question.options.every(isText) &&
    isText(question.options[question.answer]) &&
    !/<(fe)?image/i.test(JSON.stringify(question))
  );
}

/** @type {Record<string, Rule | undefined>} Those that say more than the column's type. */
const RULES = {
  'card.kind': oneOf(CARD_KINDS),
  'card.state': oneOf(['new', 'learning', 'review', 'relearning']),
  'card.ease': between(MIN_EASE, MAX_EASE),
  'card.interval_days': isInterval,
  'card.source': oneOf(Object.values(SOURCE)),
  'card.suspended': isFlag,
  'review_log.grade': between(AGAIN, EASY),
  'review_log.day': isKnownDay,
  'review_log.prev_interval': isInterval,
  'review_log.new_interval': isInterval,
  'day_tally.day': isKnownDay,
  'lesson_progress.target': oneOf(TRACKS),
  'test_attempt.track': oneOf(TRACKS),
  'test_attempt.timed': isFlag,
  'test_attempt.passed': isFlag,
  'test_answer.question': isQuestion,
  'test_answer.correct': isFlag,
  'article.read': isFlag,
  // A feed may give any date at all.
  'article.published_at': Number.isSafeInteger,
};

/** @param {string} table @param {Column} column @returns {Rule} */
export function ruleFor(table, column) {
  const numberRule = /(^|_)at$/.test(column.name) ? isInstant : isCount;
  const rule = RULES[`${table}.${column.name}`] ?? (column.isText ? isText : numberRule);
  return (value) => (value === null ? !column.isRequired : rule(value));
}
