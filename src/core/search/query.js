import { hasJapanese } from '../text/japanese.js';
import { fold } from './fold.js';

/** In characters: 𠮟 is one, though a string counts it as two units. */
export const MAX_QUERY_LENGTH = 100;

/** Past this many units, text is too long whatever it is padded with, and is not read. */
const LONGEST_TEXT_READ = 10 * MAX_QUERY_LENGTH;

/**
 * @param {string} text What the search box holds.
 * @returns {'blank' | 'tooLong' | 'ready'}
 */
export function queryState(text) {
  const trimmed = text.trim();
  if (trimmed.length > LONGEST_TEXT_READ) return 'tooLong';
  if (!fold(trimmed)) return 'blank';
  return [...trimmed.normalize('NFC')].length > MAX_QUERY_LENGTH ? 'tooLong' : 'ready';
}

/** @typedef {{ text: string, folded: string, isJapanese: boolean }} Query `text` is as typed. */

/** @param {string} text @returns {Query | null} Null if it is blank or too long. */
export function queryOf(text) {
  if (queryState(text) !== 'ready') return null;
  const folded = fold(text);
  return { text, folded, isJapanese: hasJapanese(folded) };
}
