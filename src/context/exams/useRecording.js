import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { BLUEPRINTS } from '../../core/exams/blueprints.js';
import { PITCHES, recordingOf } from '../../core/exams/recording.js';
import { useSpeech } from '../speech/SpeechProvider.js';

/**
 * Speaks a listening question, turn by turn.
 * @param {import('../../core/lessons/tracks.js').Track} track
 * @param {import('../../core/exams/paper.js').QuestionSet} set
 * @param {{ playsAtOnce: boolean, onHeard?: () => void, onSilence?: () => void }} options
 */
export function useRecording(track, set, { playsAtOnce, onHeard, onSilence }) {
  const { say, stop: stopVoice } = useSpeech(BLUEPRINTS[track].pace);
  const steps = useMemo(() => recordingOf(track, set), [track, set]);
  const [now, setNow] = useState(playsAtOnce ? { at: 0, isPause: false } : null);
  const stop = useCallback(() => setNow(null), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const speak = useEffectEvent((/** @type {number} */ at) =>
    say(steps[at].text, onSilence, PITCHES[steps[at].voice]),
  );
  const goOn = useEffectEvent((/** @type {number} */ at, /** @type {boolean} */ wasSaid) => {
    const isLast = at === steps.length - 1;
    setNow(wasSaid && !isLast ? { at, isPause: true } : null);
    if (wasSaid && isLast) onHeard?.();
  });
  useEffect(() => {
    if (!now) return undefined;
    const { at, isPause } = now;
    if (isPause) {
      const timer = setTimeout(() => setNow({ at: at + 1, isPause: false }), steps[at].pauseMs);
      return () => clearTimeout(timer);
    }
    let isWanted = true;
    speak(at).then((wasSaid) => isWanted && goOn(at, wasSaid));
    return () => {
      isWanted = false;
      stopVoice();
    };
  }, [now, steps, stopVoice]);

  return {
    step: now && { ...steps[now.at], isPause: now.isPause },
    play: () => setNow({ at: 0, isPause: false }),
    stop,
  };
}
