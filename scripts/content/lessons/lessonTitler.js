/** @import { Entry } from '../../../src/core/entry.js' */
import _ from 'lodash';
import { isOffensive, studySenses } from '../../../src/core/entry.js';
import { isMild } from '../examples/isMild.js';

/** @typedef {Pick<Entry, 'headword' | 'reading' | 'senses'>} TitleWord */

const LONGEST_TITLE = 28;
const KEYWORDS_A_TITLE = 3;
const CONTENT_WORD_CLASS = /^(n$|v[15s]|adj-(i|na)$)/;

/**
 * The word's first gloss, where that is one telling English word.
 * @param {TitleWord} word
 */
function keywordOf(word) {
  const [sense] = studySenses(word);
  const gloss = sense.glosses[0].replace(/\(.*\)|^to /g, '').trim();
  const isTelling =
    sense.pos.some((code) => CONTENT_WORD_CLASS.test(code)) && /^[a-z]{3,}$/.test(gloss);
  return isTelling && !isOffensive(sense) && isMild({ text: word.headword, translation: gloss })
    ? gloss
    : null;
}

/**
 * Names a level's lessons after their first words ("Think, feeling, case"), no two alike.
 * @returns {(words: TitleWord[]) => { title: string, namedAfter: TitleWord[] }}
 */
export function lessonTitler() {
  /** @type {Set<string>} */
  const used = new Set();
  let number = 0;
  return (words) => {
    number += 1;
    /** @type {string[]} */
    const keywords = [];
    /** @type {TitleWord[]} */
    const namedAfter = [];
    for (const word of words) {
      const keyword = keywordOf(word);
      if (!keyword || used.has(keyword) || keywords.length === KEYWORDS_A_TITLE) continue;
      if ([...keywords, keyword].join(', ').length > LONGEST_TITLE) continue;
      keywords.push(keyword);
      namedAfter.push(word);
      used.add(keyword);
    }
    return { title: _.upperFirst(keywords.join(', ')) || `Words, part ${number}`, namedAfter };
  };
}
