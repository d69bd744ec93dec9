import chunk from 'lodash/chunk.js';
import uniqBy from 'lodash/uniqBy.js';
import { readList } from '../../core/import/readList.js';
import { itemId } from '../../core/item.js';
import { matchRows } from '../../data/content/matchRows.js';
import { findInDeck } from '../../data/learner/items.js';

/**
 * @import { Databases } from '../store/store.js'
 * @import { NewCard } from '../../core/review/card.js'
 *
 * Called between steps. It may wait, to let a screen draw, or throw, to stop the work.
 * @typedef {(fraction: number) => void | Promise<void>} OnProgress
 */

/** Few enough that a step holds up no tap for long. */
const ROWS_A_STEP = 500;

/**
 * A card for each row of a list, in order.
 * @param {Databases['content']} content @param {string} text @param {OnProgress} [onProgress]
 */
export async function matchList(content, text, onProgress) {
  const { headings, rows, rowOf } = readList(text);
  /** @type {NewCard[]} */
  const cards = [];
  for (const some of chunk(rows, ROWS_A_STEP)) {
    await onProgress?.(cards.length / rows.length);
    cards.push(...(await matchRows(content, some.map(rowOf))));
  }
  return { headings, cards };
}

/**
 * What importing a list would do. Each of its rows is in exactly one of the groups.
 * @param {Databases} databases @param {string} text @param {OnProgress} [onProgress]
 */
export async function readPreview({ content, learner }, text, onProgress) {
  const { headings, cards } = await matchList(content, text, onProgress);
  const firsts = new Set(uniqBy(cards, itemId));
  const deck = await findInDeck(learner, [...firsts]);
  /** @type {Record<'matched' | 'own' | 'inDeck' | 'repeated', NewCard[]>} */
  const groups = { matched: [], own: [], inDeck: [], repeated: [] };
  for (const card of cards) {
    if (!firsts.has(card)) groups.repeated.push(card);
    else if (deck.has(itemId(card))) groups.inDeck.push(card);
    else groups[card.kind === 'own' ? 'own' : 'matched'].push(card);
  }
  return { headings, groups, cards: [...firsts] };
}

/** @typedef {Awaited<ReturnType<typeof readPreview>>} Preview */
