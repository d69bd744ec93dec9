import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { sentencesIn } from '../../core/reading/blocks.js';
import { sliceSegments } from '../../core/reading/ranges.js';
import { reportError } from '../host/errors.js';
import { useSpeech } from '../speech/SpeechProvider.js';
import { useAppDispatch } from '../store/storeHooks.js';
import { findSpoken } from './readingQueries.js';

/**
 * Speaks a text by the sentence, since Android takes no long one. After a stop it keeps its place.
 * @param {import('../../core/reading/blocks.js').Block[]} blocks
 */
export function useReadAloud(blocks) {
  const dispatch = useAppDispatch();
  const speech = useSpeech();
  const { say, stop: stopVoice } = speech;
  const sentences = useMemo(() => sentencesIn(blocks), [blocks]);
  const [place, setPlace] = useState(/** @type {number | null} */ (null));
  const [isSpeaking, setSpeaking] = useState(false);
  const turn = useRef(0);

  const stop = useCallback(() => {
    turn.current += 1;
    stopVoice();
    setSpeaking(false);
  }, [stopVoice]);
  useFocusEffect(useCallback(() => stop, [stop]));

  /** @param {number} from */
  async function speakFrom(from) {
    const ownTurn = (turn.current += 1);
    const isOwnTurn = () => turn.current === ownTurn;
    setSpeaking(true);
    let at = from;
    try {
      for (; at < sentences.length; at += 1) {
        const { block, ...range } = sentences[at];
        const text = await dispatch(findSpoken(sliceSegments(blocks[block].segments, range)));
        if (!isOwnTurn()) return;
        setPlace(at);
        if (text.trim() && !(await say(text))) break;
      }
    } catch (error) {
      reportError('read that aloud', error);
    }
    if (!isOwnTurn()) return;
    setSpeaking(false);
    if (at === 0 || at === sentences.length) setPlace(null);
  }

  return {
    hasVoice: speech.hasVoice,
    isSpeaking,
    sentence: place === null ? undefined : sentences[place],
    speak: () => speakFrom(place ?? 0),
    restart: () => speakFrom(0),
    stop,
    /** For when the blocks change. */
    forget() {
      stop();
      setPlace(null);
    },
  };
}
