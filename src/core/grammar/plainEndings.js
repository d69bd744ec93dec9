import { conjugate } from '../conjugation/conjugate.js';
import { NAI_STEM } from '../search/conjugations.js';
import { chainsOf, nameOf } from '../search/deinflect.js';

const COPULA = /(?:です|でした|だった|でしょう|だろう|である)$/;

/**
 * What a pattern that was met in a polite form may be listed as: いけません as いけない, はずです as はずだ.
 * Which verb ends it is not known, so some of these are no words.
 * @param {string} text
 */
export function plainEndings(text) {
  const negatives = chainsOf(text)
    .filter(({ chain }) => /^polite negative(?: past)?$/.test(nameOf(chain)))
    .flatMap(({ word, wordClass }) => {
      const steps = wordClass === 'v5r-i' ? [{ to: 'ない' }] : [{ becomes: NAI_STEM }, 'negative'];
      return conjugate({ text: word, wordClass }, steps) ?? [];
    });
  return COPULA.test(text) ? [text.replace(COPULA, 'だ'), ...negatives] : negatives;
}
