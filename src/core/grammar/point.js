/** @import { Segment } from '../dictionary/entry.js' */

/** What may stand just before a sign's text. */
export const SIGN_FORMS = /** @type {const} */ ([
  'te',
  'ta',
  'dictionary',
  'plain',
  'masu-stem',
  'nai-stem',
  'ba',
  'volitional',
  'noun',
  'adjective-stem',
  'any',
]);

/**
 * What shows for sure that a text holds a point: `text` right after a word in this form.
 * @typedef {{ form: (typeof SIGN_FORMS)[number], text: string }} Sign
 */

/** The part of a sentence that a card hides. @param {Segment[][]} words */
export const gapOf = (words) => words.flat().filter(({ marked }) => marked);
