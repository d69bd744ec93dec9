// What a restored value may be. No rule may refuse anything that the app itself can store.
import memoize from 'lodash/memoize.js';
import * as v from 'valibot';
import { isDay } from '../days.js';
import { PAPERS } from '../exams/blueprints.js';
import { KIND_NAMES } from '../kinds.js';
import { TRACKS } from '../lessons/tracks.js';
import { LEVELS } from '../levels.js';
import { PRIORITY_OF } from '../review/card.js';
import { AGAIN, EASY, LONGEST_INTERVAL, STATES } from '../review/schedule.js';
import { EASE } from '../review/sm2.js';
import { WAY_NAMES } from '../review/ways.js';
import { count, instant, numberWithin, wholeBetween } from '../schemas.js';

/** @typedef {{ name: string, type: 'TEXT' | 'INTEGER' | 'REAL', isRequired: boolean }} Column */

const flag = wholeBetween(0, 1);
const kind = v.picklist(KIND_NAMES);
const state = v.picklist(STATES);
const track = v.picklist(TRACKS);
const interval = wholeBetween(0, LONGEST_INTERVAL);
/** A million reviews share a few thousand days. */
const day = v.custom(memoize(isDay));

const maybeText = v.optional(v.string());
const prompt = v.looseObject({
  // A picture is SVG, which could name an address to fetch.
  picture: v.optional(
    v.pipe(
      v.string(),
      v.check((svg) => !/<(fe)?image/i.test(svg)),
    ),
  ),
  word: maybeText,
  reading: maybeText,
  english: maybeText,
  note: maybeText,
  speech: maybeText,
  lines: v.optional(v.array(v.array(v.looseObject({ text: v.string() })))),
});
const question = v.pipe(
  v.looseObject({
    item: v.nullish(v.looseObject({ kind, key: v.string() })),
    prompt,
    solution: v.optional(prompt),
    options: v.array(v.string()),
    answer: count,
  }),
  v.check(({ options, answer }) => answer < options.length),
);

/** @param {v.GenericSchema} schema */
const jsonOf = (schema) => v.pipe(v.string(), v.parseJson(), schema);

/**
 * By `table.column`, or by the column alone where it means the same in every table. Those of an
 * earlier format stay, since its backups are checked before they are migrated.
 * @type {Record<string, v.GenericSchema | undefined>}
 */
const RULES = {
  day,
  exam_day: day,
  track,
  target: track,
  'writing_attempt.target': v.string(),
  state,
  prev_state: state,
  interval_days: interval,
  prev_interval: interval,
  new_interval: interval,
  suspended: flag,
  timed: flag,
  passed: flag,
  read: flag,
  'test_answer.correct': flag,
  kind,
  // A drill may count its answers under a kind of its own.
  'answer_tally.kind': v.string(),
  'item.origin': v.picklist(Object.keys(PRIORITY_OF)),
  'card.way': v.picklist(WAY_NAMES),
  'card.source': v.picklist(Object.values(PRIORITY_OF)),
  // The library refuses any other state.
  'card.stability': numberWithin({ min: 0.001, max: LONGEST_INTERVAL }),
  'card.difficulty': numberWithin({ min: 1, max: 10 }),
  'card.ease': wholeBetween(EASE.min, EASE.max),
  'review_log.grade': wholeBetween(AGAIN, EASY),
  'test_attempt.left_out': jsonOf(v.array(v.string())),
  'test_answer.question': jsonOf(question),
  'exam.paper': v.picklist(PAPERS),
  'exam_answer.correct': flag,
  flagged: flag,
  is_left_out: flag,
  'article.source': v.picklist(['feed', 'own']),
  'article.level': v.picklist(LEVELS),
  // A feed may give any date at all.
  'article.published_at': v.pipe(v.number(), v.safeInteger()),
};

const BY_TYPE = { TEXT: v.string(), INTEGER: count, REAL: v.pipe(v.number(), v.minValue(0)) };

/** @param {string} table @param {Column} column @returns {(value: unknown) => boolean} */
export function ruleFor(table, { name, type, isRequired }) {
  const byType = /(^|_)at$/.test(name) ? instant : BY_TYPE[type];
  const schema = RULES[`${table}.${name}`] ?? RULES[name] ?? byType;
  return (value) => (value === null ? !isRequired : v.is(schema, value));
}
