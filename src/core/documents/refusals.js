import { countOf } from '../text/wording.js';

/** Why a file cannot be read, in words for the learner. */
export class DocumentError extends Error {}

/** A long novel has about 500,000, and all of Genji under a million. */
export const MOST_CHARACTERS = 3_000_000;
/** Of a book with its pictures, and of the text and markup in it. */
export const MOST_MEGABYTES = { zip: 150, text: 40 };
/** How many tags may be open at once. */
export const DEEPEST_MARKUP = 10_000;

export const LIMITS = `${countOf(MOST_CHARACTERS, 'character')} and ${MOST_MEGABYTES.zip} MB`;

const REASONS = {
  tooLarge: `This file is too large: the limit is ${LIMITS}. Split it, and open each part.`,
  tooDeep: `This file is damaged: it leaves over ${countOf(DEEPEST_MARKUP, 'tag')} open. Find another copy.`,
  drm: 'This book is locked with DRM, so only its shop’s app can open it. Choose a DRM-free EPUB.',
  damaged: 'This file is damaged, cut short or locked with a password. Download it again.',
  format:
    'This kind of file cannot be read. Choose an EPUB, a text file, or SRT, VTT or ASS subtitles.',
  encoding:
    'This file is not text in UTF-8, UTF-16, Shift_JIS or EUC-JP. Save it as UTF-8, and choose it again.',
  empty: 'This file has no text in it. The words in pictures, as in manga, cannot be read.',
  notJapanese:
    'This file has no Japanese text. If it should have, save it as UTF-8, and choose it again.',
};

/** @param {keyof typeof REASONS} reason @param {unknown} [cause] */
export const refusal = (reason, cause) => new DocumentError(REASONS[reason], { cause });

/** @param {number} bytes @param {keyof typeof MOST_MEGABYTES} kind */
export function checkSize(bytes, kind) {
  if (bytes > MOST_MEGABYTES[kind] * 1e6) throw refusal('tooLarge');
}
