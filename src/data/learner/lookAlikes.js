import { escapeLike } from '../../core/deck/searchPatterns.js';
import { kanjiIn } from '../../core/text/japanese.js';

/** @import { Face, Item } from '../../core/item.js' */

/** Few words have more, and each is a parameter. */
const KANJI_COMPARED = 4;

/**
 * The item of the deck that a card is most likely taken for: one of its kind that sounds the same,
 * shares the most kanji, or differs from it in one kana.
 * @param {import('../database.js').Database} db
 * @param {import('../../core/review/card.js').DeckItem} item
 * @returns {Promise<(Item & Face) | null>}
 */
export async function findLookAlike(db, { deckId, kind, headword, reading }) {
  const kana = [...reading].slice(0, 12).map(escapeLike);
  const oneOff =
    kana.length > 2
      ? kana.map((_, at) => [...kana.slice(0, at), '_', ...kana.slice(at + 1)].join(''))
      : [];
  const kanji = kanjiIn(headword).slice(0, KANJI_COMPARED);
  const likeness = [
    "2 * (reading = ? AND reading <> '')",
    ...kanji.map(() => '2 * (instr(headword, ?) > 0)'),
    ...oneOff.map(() => "(reading LIKE ? ESCAPE '^')"),
  ];
  const [found] = await db.query(
    `SELECT kind, key, headword, reading, coalesce(sense, meaning) AS meaning FROM (
      SELECT *, ${likeness.join(' + ')} AS likeness FROM item WHERE kind = ? AND id <> ?)
      WHERE likeness > 0 ORDER BY likeness DESC, abs(length(headword) - ${[...headword].length}) LIMIT 1`,
    [reading, ...kanji, ...oneOff, kind, deckId],
  );
  return found ?? null;
}
