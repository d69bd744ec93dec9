import { fitReading } from '../text/fitReading.js';
import { toHiragana } from '../text/kana.js';
import { hasKanji } from '../text/markup.js';
import { isKana } from './cells.js';
import { KANA_BESIDE_MEANING } from './notation.js';

/** @typedef {Pick<import('./row.js').ListRow, 'word' | 'reading' | 'meaning'>} Sides */

const BREAKS = /[\s()（）【】[\]、,:：/–—-]+/;
/** What a list puts after a word, and is not its reading. */
const ENDINGS = /^(?:する|します|です|[なにとのをがはでへ])$/;

/** @param {string} kana @param {string} word */
const reads = (kana, word) =>
  isKana(kana) && !ENDINGS.test(kana) && hasKanji(word) && fitReading(word, toHiragana(kana));

/**
 * Takes a reading out of the word or the meaning, so that the card's front does not give it away.
 * @param {Sides} row @returns {Sides}
 */
export function withReadingApart(row) {
  const { word, reading, meaning } = row;
  if (reading) return row;
  const parts = word.split(BREAKS).filter(Boolean);
  const [kana, written] = isKana(parts[0] ?? '') ? parts : [...parts].reverse();
  if (parts.length === 2 && reads(kana, written)) return { word: written, reading: kana, meaning };

  const [found = '', beside = ''] = meaning.match(KANA_BESIDE_MEANING) ?? [];
  if (!reads(beside, word)) return row;
  return { word, reading: beside, meaning: meaning.replace(found, '').trim() };
}

/**
 * Two words that are written alike and read differently are two cards.
 * @param {Sides} sides @returns {import('../review/card.js').NewCard}
 */
export const ownCard = ({ word, reading, meaning }) => ({
  kind: 'own',
  key: reading && reading !== word ? `${word} (${reading})` : word,
  headword: word,
  reading,
  meaning,
});
