// The learner's words win: an entry is attached beside them, and replaces none.
import uniq from 'lodash/uniq.js';
import { fold } from '../search/fold.js';
import { wordFace } from '../subject.js';
import { fitReading } from '../text/fitReading.js';
import { toHiragana } from '../text/kana.js';
import { hasKanji } from '../text/markup.js';
import { isKana } from './cells.js';
import { KANA_BESIDE_MEANING, spellingsIn } from './notation.js';
import { ownCard, withReadingApart } from './ownCard.js';

/**
 * @import { Entry } from '../dictionary/entry.js'
 * @import { NewCard } from '../review/card.js'
 * @import { ListRow } from './row.js'
 */

/** @param {ListRow} row */
export const extrasOf = ({ sentence, translation, note }) => ({
  // A card's sentence is in the course's markup, where a plain space only parts the words.
  sentence: sentence.replace(/(?<=[!-Z^-z]) (?=[!-Z^-z])/g, '\u00A0') || null,
  translation: translation || null,
  note: note || null,
});

/**
 * The list's own way to write and read the word. Kana alone are its reading, which the card shows
 * anyway, and 食べます is no spelling of 食べる.
 * @param {ListRow} row @param {Entry} entry
 */
function writingOf(row, entry) {
  const written = spellingsIn(`${row.word};${row.reading}`);
  const readings = entry.readings.map(({ text }) => text);
  const reading =
    readings.find(
      (kana) =>
        written.some((text) => fold(text) === fold(kana)) && !written.includes(entry.reading),
    ) ?? entry.reading;
  /** @param {string} text */
  const isSpelling = (text) =>
    entry.spellings.some((spelling) => spelling.text === text) ||
    (hasKanji(text) && fitReading(text, toHiragana(reading)) !== null && text === row.word);
  const spelling =
    written.find(isSpelling) ?? (entry.headword === entry.reading ? reading : entry.headword);
  const isUsual = spelling === entry.headword && reading === entry.reading;
  return { reading, spelling: isUsual ? null : spelling };
}

/** The back of a two-sided card often has the reading beside the meaning. @param {string} meaning @param {Entry} entry */
function withoutReading(meaning, entry) {
  const [found = '', kana = ''] = meaning.match(KANA_BESIDE_MEANING) ?? [];
  const isReading = isKana(kana) && entry.readings.some(({ text }) => fold(text) === fold(kana));
  return isReading ? meaning.replace(found, '').trim() : meaning;
}

/** @param {ListRow} row @param {Entry | undefined} entry @returns {NewCard} */
export function cardOfRow(row, entry) {
  if (!entry) return { ...ownCard(withReadingApart(row)), ...extrasOf(row) };
  const face = wordFace(entry);
  const meaning = withoutReading(row.meaning, entry);
  const sense = meaning && meaning !== face.meaning ? meaning : null;
  return { ...face, ...writingOf(row, entry), sense, ...extrasOf(row) };
}

/**
 * One card for a word that a list has several times, with all that the rows say.
 * @param {NewCard[]} cards
 * @returns {NewCard}
 */
export function mergeCards(cards) {
  const [first] = cards;
  if (cards.length === 1) return first;
  /** @param {(card: NewCard) => string | null | undefined} textOf @param {string} between */
  const joined = (textOf, between) => uniq(cards.map(textOf).filter(Boolean)).join(between) || null;
  const meaning = joined((card) => card.sense ?? card.meaning, '; ') ?? '';
  return {
    ...first,
    ...(first.kind === 'own' ? { meaning } : { sense: meaning === first.meaning ? null : meaning }),
    sentence: joined((card) => card.sentence, ' '),
    translation: joined((card) => card.translation, ' '),
    note: joined((card) => card.note, '\n'),
  };
}
