/**
 * @import { Subject } from '../subject.js'
 * @import { ItemQuestionType } from './itemQuestions.js'
 */

import { sentenceToAskIn } from '../grammar/particles.js';

export const ROUND_SIZE = 10;

/** Two particles or set phrases can often fill one gap, whatever the translation says. */
const FITS_ONE_GAP = /^(n|v.*|adj-(i|na|no)|adv)$/;

/**
 * The ways in which an item can be asked in a round.
 * @param {Subject | undefined} subject Undefined for a card that stands alone.
 * @returns {ItemQuestionType[]}
 */
function typesFor(subject) {
  if (!subject) return ['meaning'];
  if (subject.kind === 'word') {
    if (sentenceToAskIn(subject.word)) return ['meaning'];
    const hasGap = FITS_ONE_GAP.test(subject.word.course?.pos[0] ?? '');
    return hasGap ? ['meaning', 'gap', 'listening'] : ['meaning', 'listening'];
  }
  if (subject.kind !== 'phrase') return ['meaning', 'word'];
  const { when } = subject.phrase;
  if (when.startsWith('You say')) return ['meaning', 'situation', 'listening'];
  return when.startsWith('You hear') ? ['meaning', 'listening'] : ['meaning'];
}

/**
 * The types take turns through a round.
 * @param {Subject | undefined} subject @param {number} turn @param {boolean} canListen
 */
export function practiceType(subject, turn, canListen) {
  const types = typesFor(subject).filter((type) => canListen || type !== 'listening');
  return types[turn % types.length];
}
