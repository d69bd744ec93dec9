import { parseMarkup, plainText } from '../../core/text/markup.js';
import { unpackSegments } from '../../core/text/segments.js';

/** @import { Example } from '../../core/dictionary/entry.js' */

// A row's `spoken` is null where the voice can be handed the sentence as it is written.

/**
 * A sentence of our own, which is stored in the course's markup.
 * @param {{ markup: string, translation: string, spoken: string | null, entry_id?: number }} row
 * @returns {Example}
 */
export function courseExample({ markup, translation, spoken, entry_id: entryId }) {
  const words = parseMarkup(markup);
  const segments = words.flat();
  return {
    segments,
    translation,
    words,
    spoken: spoken ?? plainText(segments),
    tatoebaId: null,
    entryId,
  };
}

/**
 * @param {{ segments: string, translation: string, spoken: string | null, tatoeba_id: number }} row
 * @returns {Example}
 */
export function tatoebaExample({ segments: packed, translation, spoken, tatoeba_id: tatoebaId }) {
  const segments = unpackSegments(packed);
  return { segments, translation, words: [], spoken: spoken ?? plainText(segments), tatoebaId };
}
