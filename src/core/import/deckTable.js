import Papa from 'papaparse';
import { dayOf } from '../days.js';
import { itemId } from '../item.js';
import { parseMarkup, plainText } from '../text/markup.js';
import { FORMULA } from './cells.js';
import { ITEM_COLUMN } from './columns.js';

/** @import { Card } from '../review/card.js' */

/** @type {Record<string, (card: Card) => string | number | null>} */
const COLUMNS = {
  Word: (card) => card.headword,
  Reading: (card) => card.reading,
  Meaning: (card) => card.sense ?? card.meaning,
  Note: (card) => card.note,
  Sentence: (card) => card.sentence && plainText(parseMarkup(card.sentence).flat()),
  Status: (card) => (card.suspended ? 'suspended' : card.state),
  Due: (card) => (card.state === 'new' ? null : dayOf(card.dueAt)),
  Interval: (card) => card.intervalDays,
  Missed: (card) => card.lapses,
  [ITEM_COLUMN]: itemId,
};

/**
 * The deck as CSV. Excel needs the byte-order mark to see UTF-8. Anki needs the lines with a #, or
 * it would make a card of the header; the last of them is the header in a spreadsheet.
 * @param {Card[]} cards
 */
export function deckTable(cards) {
  const rows = cards.map((card) => Object.values(COLUMNS).map((cellOf) => cellOf(card) ?? ''));
  return [
    '\uFEFF#separator:Comma',
    '#html:false',
    `#columns:${Object.keys(COLUMNS).join(',')}`,
    // In quotes, a word that starts with # is no comment to Anki.
    Papa.unparse(rows, { quotes: (cell) => typeof cell === 'string', escapeFormulae: FORMULA }),
    '',
  ].join('\r\n');
}
