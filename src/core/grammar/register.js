// Some wordings are good Japanese only in writing, and some only in speech.
/** @import { Segment } from '../dictionary/entry.js' */
import { plainText } from '../text/markup.js';

/** @typedef {'humble' | 'polite' | 'written' | 'casual'} Register */

const POLITE =
  /(?:で(?:す|した|しょう)|ま(?:す|せん|した|しょう)|ください)[かがけしのよねら、。？！」]/;
const HUMBLE =
  /ござい|いたし|いただ[きけ]|おりま|[申伺参願]|存じ|ご(?!飯)\p{Script=Han}|お\p{Script=Han}.{1,2}になりま/u;
/** Quotes, final particles, contractions, a short call such as あ、 and the pronouns of talk. */
const SPEECH = /[「？！君僕俺]|[よねなさわぞ]。|けど|じゃ|ちゃ|んだ|てる|^[ぁ-ん]{1,2}、/;
/** Prose leans on words of several kanji. Everyday talk has a few too, such as 今日. */
const COMPOUNDS_OF_PROSE = 3;

/** @param {string} text */
export const isPolite = (text) => POLITE.test(text);

/** @param {Segment[]} segments @returns {Register} */
export function registerOf(segments) {
  const sentence = plainText(segments);
  if (isPolite(sentence)) return HUMBLE.test(sentence) ? 'humble' : 'polite';
  const compounds = segments.filter(({ text, reading }) => reading && text.length > 1);
  const isProse = compounds.length >= COMPOUNDS_OF_PROSE || sentence.includes('である');
  return isProse && !SPEECH.test(sentence) ? 'written' : 'casual';
}
