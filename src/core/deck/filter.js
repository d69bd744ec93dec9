import { KINDS } from '../kinds.js';
import { fold } from '../search/fold.js';
import { MAX_QUERY_LENGTH } from '../search/query.js';
import { readRomaji } from '../search/romaji.js';
import { toKatakana } from '../text/kana.js';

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
 */

/** @type {DeckFilter} */
export const WHOLE_DECK = { text: '', kind: 'all', level: 'all', status: 'all', order: 'added' };

/** The choices that narrow the list, by name. @param {DeckFilter} filter */
export const filterNames = ({ kind, level, status }) => [
  ...(status === 'all' ? [] : [STATUSES[status].name]),
  ...(level === 'all' ? [] : [level]),
  ...(kind === 'all' ? [] : [KINDS[kind].heading]),
];

/**
 * The texts of which a card must hold one. Cards are not stored folded, so both kana are tried.
 * @param {string} typed
 * @returns {{ anywhere: string[], inReading: string[] }} Both empty for a blank box.
 */
export function searchTexts(typed) {
  const text = typed.trim().slice(0, MAX_QUERY_LENGTH);
  const folded = fold(text);
  if (!folded) return { anywhere: [], inReading: [] };
  /** @param {string} kana */
  const bothKana = (kana) => [kana, toKatakana(kana)];
  const readings = /[a-zà-ū]/.test(folded) ? readRomaji(folded).whole.slice(0, 2) : [];
  return {
    anywhere: [...new Set([text, ...bothKana(folded)])],
    inReading: readings.flatMap(({ kana }) => bothKana(kana)),
  };
}
