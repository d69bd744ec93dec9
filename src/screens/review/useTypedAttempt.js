import { useState } from 'react';
import { readTyped } from '../../context/grammar/typedAnswers.js';
import { reportError } from '../../context/host/errors.js';
import { checkRecall } from '../../context/review/reviewQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { furiganaOf, judgeGap, sentenceFor } from '../../core/grammar/gapCard.js';
import { faceOf } from '../../core/review/cardContent.js';
import { hasKanji } from '../../core/text/markup.js';

/**
 * @import { ShownCard } from '../../context/review/reviewSlice.js'
 * @typedef {{ text: string, wanted: string, verdict: import('../../core/grammar/gapCard.js').Verdict }} Attempt
 */

/** What a card asks the learner to type, if anything. @param {ShownCard} shown */
export function typedThingOf({ card, subject }) {
  if (subject?.kind === 'grammar') return 'pattern';
  return card.way === 'recall' ? 'word' : null;
}

/** What the learner types into a card, and how it fared. @param {ShownCard} shown */
export function useTypedAttempt(shown) {
  const { card, subject } = shown;
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [attempt, setAttempt] = useState(/** @type {Attempt | null} */ (null));

  /** @returns {Promise<Attempt>} */
  async function judge() {
    if (subject?.kind === 'grammar') {
      const sentence = sentenceFor(subject.point, card.reps);
      const isTyped = await dispatch(readTyped(text, furiganaOf(subject.point, sentence)));
      return { text, wanted: sentence.fair[0], verdict: judgeGap(sentence, isTyped) };
    }
    const { headword, reading } = faceOf(shown);
    const verdict = await dispatch(checkRecall(text, shown));
    const wanted = hasKanji(text) || !reading ? headword : reading;
    return { text, wanted, verdict: verdict === 'synonym' ? 'near' : verdict };
  }

  /** Resolves with whether the card may turn. Another answer that fits earns a second try. */
  async function check() {
    if (!text.trim()) return true;
    const next = await judge().catch((error) => void reportError('check that', error));
    setAttempt(next ?? null);
    return next?.verdict !== 'near' || attempt?.text === text;
  }
  return { text, setText, attempt, check };
}
