import chunk from 'lodash/chunk.js';
import isNumber from 'lodash/isNumber.js';
import sumBy from 'lodash/sumBy.js';
import { waysOf } from '../../core/anki/cards.js';
import { cardOfRow } from '../../core/import/cardOfRow.js';
import { toRow } from '../../core/import/row.js';
import { itemId } from '../../core/item.js';
import { getEntries } from '../../data/content/entries.js';
import { matchRows } from '../../data/content/matchRows.js';
import { findInDeck } from '../../data/learner/items.js';

/**
 * @import { Correction, Match } from '../../core/import/matches.js'
 * @import { Sheet } from '../../core/import/readList.js'
 * @import { Databases } from '../store/store.js'
 *
 * @typedef {WeakMap<Match['cells'], Correction>} Corrections
 *
 * Called between steps. It may wait, to let a screen draw, or throw, to stop the work.
 * @typedef {(fraction: number) => void | Promise<void>} OnProgress
 */

/** Few enough that a step holds up no tap for long. */
const ROWS_A_STEP = 500;

/**
 * A card for each row of each sheet, in order.
 * @param {Databases['content']} content @param {Sheet[]} sheets @param {OnProgress} [onProgress]
 */
export async function matchSheets(content, sheets, onProgress) {
  const total = sumBy(sheets, 'rows.length');
  /** @type {Omit<Match, 'isInDeck'>[]} */
  const matches = [];
  for (const sheet of sheets) {
    for (const some of chunk(sheet.rows, ROWS_A_STEP)) {
      await onProgress?.(matches.length / total);
      const found = await matchRows(
        content,
        some.map((cells) => toRow(cells, sheet)),
      );
      found.forEach((match, at) => {
        const cards = sheet.cardsOf?.get(some[at]);
        const note = cards && { cards, ways: waysOf(cards, sheet.columns) };
        matches.push({ ...match, cells: some[at], note });
      });
    }
  }
  return matches;
}

/**
 * What importing would do with each row, once the learner's corrections are made.
 * @param {Databases} databases @param {Omit<Match, 'isInDeck'>[]} matches @param {Corrections} corrections
 * @returns {Promise<Match[]>}
 */
export async function readCorrected({ content, learner }, matches, corrections) {
  const ids = matches.map(({ cells }) => corrections.get(cells)).filter(isNumber);
  const entries = new Map((await getEntries(content, ids)).map((entry) => [entry.id, entry]));
  const corrected = matches.map((match) => {
    const correction = corrections.get(match.cells);
    if (correction === undefined) return match;
    if (correction === 'leftOut') return { ...match, isLeftOut: true };
    const card = cardOfRow(match.row, correction === null ? undefined : entries.get(correction));
    return { ...match, card, isDoubtful: false, isLeftOut: false };
  });
  const deck = await findInDeck(
    learner,
    corrected.map(({ card }) => card),
  );
  return corrected.map((match) => ({ ...match, isInDeck: deck.has(itemId(match.card)) }));
}

/** @param {Databases} databases @param {Sheet[]} sheets @param {OnProgress} [onProgress] @param {Corrections} [corrections] */
export const readMatches = async (databases, sheets, onProgress, corrections = new WeakMap()) =>
  readCorrected(databases, await matchSheets(databases.content, sheets, onProgress), corrections);
