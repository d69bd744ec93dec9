// What a text says of its own words: its furigana, its word starts and its pins.
/** @import { IndexedEntry } from './matches.js' */
/** @import { Passage } from './passage.js' */
/** @import { Piece } from './pieces.js' */
import { isEverydayWord } from '../dictionary/entry.js';
import { overlaps } from '../reading/ranges.js';
import { toHiragana } from '../text/kana.js';
import { matchesOf } from './matches.js';
import { crosses, fitsFurigana, readByFurigana, SCRIPT } from './passage.js';
import { AFTER_NUMBER, barePiece } from './pieces.js';
import { isReadAs, readingOf } from './readings.js';
import { plainTraits } from './traits.js';

const COST = { againstFurigana: 20, cutFurigana: 2, acrossWords: 12, insideWord: 4, asWritten: 30 };

/** Whether the furigana allow a piece. The parts of a count change their sounds. @param {Passage} passage @param {Piece} piece */
export const isReadSo = (passage, piece) =>
  piece.isNumber ||
  (piece.afterNumber === AFTER_NUMBER.counter && passage.furigana[piece.start] === null) ||
  fitsFurigana(passage, piece.start, piece.end, readingOf(passage, piece));

/** The same, by any reading of its entry. @param {Passage} passage @param {Piece} piece */
export function mayBeRead(passage, piece) {
  const { start, end, word } = piece;
  if (isReadSo(passage, piece)) return true;
  const above = word && readByFurigana(passage, start, end);
  return Boolean(above && isReadAs(passage, piece, above));
}

/**
 * Whether a piece runs over the start of a word. An ending may, since the course writes 食べて います,
 * and so may a compound or an everyday expression.
 * @param {Passage} passage @param {Piece} piece
 */
export function joinsWords({ wordStarts, scripts }, { start, end, word, inflection }) {
  const stemEnd = inflection ? Math.min(end, inflection.start + 1) : end;
  if (!crosses(wordStarts, start, inflection?.isAfterNoun ? stemEnd - 1 : stemEnd)) return false;
  if (!word) return true;
  const stem = scripts.slice(start, stemEnd);
  if (!stem.includes(SCRIPT.hiragana)) return false;
  return (
    !isEverydayWord(word.entry) || !(word.entry.pos[0] === 'exp' || stem.includes(SCRIPT.kanji))
  );
}

/** @param {Passage} passage @param {Piece} piece */
export function costOfHints(passage, piece) {
  const { furigana, wordStarts, scripts } = passage;
  const { start } = piece;
  let cost = 0;
  if (furigana.length) {
    if (furigana[start] === null) cost += COST.cutFurigana;
    if (!mayBeRead(passage, piece)) cost += COST.againstFurigana / (piece.word ? 1 : 2);
  }
  if (wordStarts.size) {
    if (joinsWords(passage, piece)) cost += COST.acrossWords;
    const isInside = !wordStarts.has(start) && scripts[start] === scripts[start - 1];
    if (isInside && scripts[start] !== SCRIPT.other) cost += COST.insideWord;
  }
  return cost;
}

/**
 * Leaves nothing over a pinned word but its entry, which may take a further ending.
 * @param {Passage} passage @param {Piece[]} pieces @param {IndexedEntry[]} entries Those that are pinned.
 */
export const keepToPins = ({ pins }, pieces, entries) =>
  pins.reduce((kept, pin) => {
    const { start, end, id } = pin;
    const entry = entries.find((one) => one.id === id);
    // The starter lacks many entries, and a word with none is better than a wrong one.
    const asWritten = barePiece(start, end, COST.asWritten, plainTraits('name', 'pinned', '', ''));
    if (entry) {
      const [word] = matchesOf(entry, toHiragana(entry.headword), false);
      if (word) Object.assign(asWritten, { word, traits: word.traits });
    }
    /** @param {Piece} piece */
    const isPinned = (piece) =>
      piece.start === start &&
      (piece.word ? piece.word.entry.id === id && piece.end >= end : !entry && piece.end === end);
    return [...kept.filter((piece) => !overlaps(piece, pin) || isPinned(piece)), asWritten];
  }, pieces);
