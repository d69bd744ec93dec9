import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** @param {number} deadline */
const secondsTo = (deadline) => Math.max(0, Math.ceil((deadline - Date.now()) / 1000));

/**
 * The seconds to a deadline, by the clock and not by counting. It reports the end only while the
 * learner can see the question, so that the next one never runs out unseen.
 * @param {number} deadline @param {() => void} onEnd @param {boolean} [isCovered]
 */
export function useSecondsLeft(deadline, onEnd, isCovered = false) {
  const [seconds, setSeconds] = useState(() => secondsTo(deadline));
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    function readClock() {
      const left = deadline - Date.now();
      setSeconds(secondsTo(deadline));
      clearTimeout(timer);
      if (left > 0) timer = setTimeout(readClock, left % 1000 || 1000);
      else if (!isCovered && AppState.currentState !== 'background') end();
    }
    readClock();
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [deadline, isCovered]);
  return seconds;
}
