import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { waysOf } from '../../core/anki/cards.js';
import { cardOfRow } from '../../core/import/cardOfRow.js';
import { toRow } from '../../core/import/row.js';
import { itemId } from '../../core/item.js';
import { getEntries } from '../../data/content/entries.js';
import { matchRows } from '../../data/content/matchRows.js';
import { findInDeck } from '../../data/learner/items.js';

/**
 * @import { Match } from '../../core/import/matches.js'
 * @import { Sheet } from '../../core/import/readList.js'
 * @import { Databases } from '../store/store.js'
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
        matches.push({ ...match, note: cards && { cards, ways: waysOf(cards, sheet.columns) } });
      });
    }
  }
  return matches;
}

/** @param {Databases} databases @param {Omit<Match, 'isInDeck'>[]} matches @returns {Promise<Match[]>} */
async function heldAgainstDeck({ learner }, matches) {
  const deck = await findInDeck(
    learner,
    matches.map(({ card }) => card),
  );
  return matches.map((match) => ({ ...match, isInDeck: deck.has(itemId(match.card)) }));
}

/** What importing would do with each row. @param {Databases} databases @param {Sheet[]} sheets @param {OnProgress} [onProgress] */
export const readMatches = async (databases, sheets, onProgress) =>
  heldAgainstDeck(databases, await matchSheets(databases.content, sheets, onProgress));

/** The row with the entry that the learner chose, or with none. @param {Databases} databases @param {Match} match @param {number | null} entryId */
export async function readCorrected(databases, match, entryId) {
  const [entry] = await getEntries(databases.content, entryId === null ? [] : [entryId]);
  const corrected = {
    ...match,
    card: cardOfRow(match.row, entry),
    isDoubtful: false,
    isLeftOut: false,
  };
  return (await heldAgainstDeck(databases, [corrected]))[0];
}
