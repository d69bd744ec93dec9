/** @import { Segment } from '../../../../src/core/dictionary/entry.js' */
import { kanaText, plainText } from '../../../../src/core/text/markup.js';

const MOST_CHARACTERS = 40;
const PUNCTUATION = /[。、？！「」『』・…〜]/;

/** A word, parted at any punctuation in it. @param {Segment[]} word */
export function withoutPunctuation(word) {
  const readings = kanaText(word).split(PUNCTUATION);
  return plainText(word)
    .split(PUNCTUATION)
    .map((text, at) => ({ text, reading: readings[at] }))
    .filter(({ text }) => text);
}

/**
 * What is wrong with a sentence or phrase of the course, whatever it teaches.
 * @param {Segment[][]} words
 * @param {(text: string, reading: string) => boolean} isAllowed
 * @returns {string[]}
 */
export function sentenceFaults(words, isAllowed, longest = MOST_CHARACTERS) {
  const sentence = plainText(words.flat());
  const parts = words.flatMap(withoutPunctuation);
  return [
    sentence.length > longest && `the sentence has over ${longest} characters`,
    /[!-~０-９Ａ-ｚ]/.test(sentence) && 'the sentence has a digit, a Latin letter or an ASCII sign',
    ...parts.map(({ text, reading }) => {
      if (/.を|を./.test(text)) return `を must stand alone in ${text}`;
      return !isAllowed(text, reading) && `JMdict does not read ${text} as ${reading}`;
    }),
  ].filter((fault) => fault !== false);
}
