import { KINDS } from '../kinds.js';
import { FIRST_WAY } from '../review/ways.js';

/** A card that was graded Again this many times is often missed. */
export const OFTEN_MISSED = 3;

export const ORDERS = {
  added: 'Newest',
  due: 'Next due',
  reading: 'Reading',
  missed: 'Misses',
};

/** Each with the order that suits it. */
export const STATUSES = /** @type {const} */ ({
  all: { name: 'All', order: 'added' },
  due: { name: 'Due', order: 'due' },
  new: { name: 'New', order: 'due' },
  known: { name: 'Known', order: 'due' },
  missed: { name: 'Often missed', order: 'missed' },
  suspended: { name: 'Suspended', order: 'due' },
});

/**
 * Which cards the deck list shows, and in what order.
 * @typedef {object} DeckFilter
 * @property {string} text
 * @property {import('../kinds.js').Kind | 'all'} kind
 * @property {import('../levels.js').Level | 'all'} level
 * @property {keyof typeof STATUSES} status
 * @property {keyof typeof ORDERS} order
 * @property {number} [listId]
 * @property {import('../review/ways.js').Way[]} ways Those whose cards can be due.
 */

/** @type {DeckFilter} */
export const WHOLE_DECK = {
  text: '',
  kind: 'all',
  level: 'all',
  status: 'all',
  order: 'added',
  ways: [FIRST_WAY],
};

/** The choices that narrow the list, by name. @param {DeckFilter} filter */
export const filterNames = ({ kind, level, status }) => [
  ...(status === 'all' ? [] : [STATUSES[status].name]),
  ...(level === 'all' ? [] : [level]),
  ...(kind === 'all' ? [] : [KINDS[kind].heading]),
];
