import { useState } from 'react';
import { readTyped } from '../../context/grammar/typedAnswers.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { furiganaOf, judgeGap, sentenceFor } from '../../core/grammar/gapCard.js';

/** @typedef {{ text: string, verdict: import('../../core/grammar/gapCard.js').Verdict }} Attempt */

/**
 * What the learner types into a grammar card, and how it fared.
 * @param {import('../../context/review/reviewSlice.js').ShownCard} shown
 */
export function useGapAttempt({ card, subject }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [attempt, setAttempt] = useState(/** @type {Attempt | null} */ (null));

  /** Resolves with whether the card may turn. Another pattern that fits earns a second try. */
  async function check() {
    if (subject?.kind !== 'grammar' || !text.trim()) return true;
    const sentence = sentenceFor(subject.point, card.reps);
    const isTyped = await dispatch(readTyped(text, furiganaOf(subject.point, sentence)));
    const verdict = judgeGap(sentence, isTyped);
    setAttempt({ text, verdict });
    return verdict !== 'near' || attempt?.text === text;
  }
  return { text, setText, attempt, check };
}
