import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { pauseAfter } from '../../core/listen/playlist.js';
import { useSpeech } from '../speech/SpeechProvider.js';

const SLOW_PACE = 0.7;

/**
 * What the player is doing, or why it is not.
 * @typedef {'ready' | 'speaking' | 'yourTurn' | 'paused' | 'left' | 'failed' | 'ended'} Phase
 */

/** @param {Phase} phase */
export const isPlaying = (phase) => phase === 'speaking' || phase === 'yourTurn';

/**
 * Says each line, and waits while the learner says it too.
 * @param {import('../../core/listen/playlist.js').Line[]} lines
 * @param {{ loops: boolean, isSlow: boolean }} options
 */
export function usePlayer(lines, { loops, isSlow }) {
  const { say, stop } = useSpeech(isSlow ? SLOW_PACE : 1);
  const [state, setState] = useState({ at: 0, phase: /** @type {Phase} */ ('ready'), waitMs: 0 });
  const { at, phase } = state;

  /** @param {number} place @param {Phase} next */
  const moveTo = (place, next) => setState({ at: place, phase: next, waitMs: 0 });
  const halt = useCallback(
    (/** @type {Phase} */ reason) =>
      setState((now) => (isPlaying(now.phase) ? { ...now, phase: reason } : now)),
    [],
  );

  const speak = useEffectEvent(() => say(lines[at].spoken, () => halt('failed')));
  const goOn = useEffectEvent(() =>
    moveTo((at + 1) % lines.length, loops || at + 1 < lines.length ? 'speaking' : 'ended'),
  );
  useEffect(() => {
    if (state.phase === 'speaking') {
      const began = Date.now();
      speak().then((isSaid) => {
        if (isSaid)
          setState({ ...state, phase: 'yourTurn', waitMs: pauseAfter(Date.now() - began) });
      });
      return stop;
    }
    if (state.phase !== 'yourTurn') return undefined;
    const timer = setTimeout(goOn, state.waitMs);
    return () => clearTimeout(timer);
  }, [state, stop]);

  // Neither system lets the app's timers run on, so it would fall silent after one more line.
  useEffect(() => {
    const watch = AppState.addEventListener(
      'change',
      (now) => now === 'background' && halt('left'),
    );
    return () => watch.remove();
  }, [halt]);
  useFocusEffect(useCallback(() => () => halt('paused'), [halt]));

  return {
    at,
    phase,
    toggle: () => moveTo(at, isPlaying(phase) ? 'paused' : 'speaking'),
    /** @param {number} item */
    skipTo: (item) =>
      moveTo(
        lines.findIndex((line) => line.item === item),
        isPlaying(phase) ? 'speaking' : 'paused',
      ),
  };
}
