import Papa from 'papaparse';
import { dayOf } from '../days.js';
import { itemId } from '../item.js';
import { parseMarkup, plainText } from '../text/markup.js';
import { FORMULA } from './cells.js';
import { ITEM_COLUMN } from './columns.js';

/** @import { Card } from '../review/card.js' */

/** @param {Card} card */
const frontOf = (card) => card.spelling ?? card.headword;

/** @param {Card} card */
const sentenceOf = ({ sentence }) => sentence && plainText(parseMarkup(sentence).flat());

/** @type {Record<string, (card: Card) => string | number | null>} */
const COLUMNS = {
  // Anki fills its Basic note type by these names, and takes the next column for tags.
  Front: frontOf,
  Back: (card) =>
    [
      card.reading === frontOf(card) ? '' : card.reading,
      card.sense ?? card.meaning,
      sentenceOf(card),
      card.translation,
      card.note,
    ]
      .filter(Boolean)
      .join('\n'),
  Tags: () => null,
  Reading: (card) => card.reading,
  Meaning: (card) => card.sense ?? card.meaning,
  Note: (card) => card.note,
  Sentence: sentenceOf,
  'Sentence translation': (card) => card.translation,
  [ITEM_COLUMN]: itemId,
};

/** A list is for other people, so only the whole deck has these. @type {typeof COLUMNS} */
const SCHEDULE = {
  Status: (card) => (card.suspended ? 'suspended' : card.state),
  Due: (card) => (card.state === 'new' ? null : dayOf(card.dueAt)),
  Interval: (card) => card.intervalDays,
  Missed: (card) => card.lapses,
};

/**
 * The deck as CSV. Excel needs the byte-order mark to see UTF-8. Anki needs the lines with a #, or
 * it would make a card of the header; the last of them is the header in a spreadsheet.
 * @param {Card[]} cards
 */
export function deckTable(cards, hasSchedule = true) {
  const { [ITEM_COLUMN]: item, ...texts } = COLUMNS;
  /** @type {typeof COLUMNS} */
  const columns = { ...texts, ...(hasSchedule && SCHEDULE), [ITEM_COLUMN]: item };
  const rows = cards.map((card) => Object.values(columns).map((cellOf) => cellOf(card) ?? ''));
  return [
    '\uFEFF#separator:Comma',
    '#html:false',
    `#columns:${Object.keys(columns).join(',')}`,
    // In quotes, a word that starts with # is no comment to Anki.
    Papa.unparse(rows, { quotes: (cell) => typeof cell === 'string', escapeFormulae: FORMULA }),
    '',
  ].join('\r\n');
}
