import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '../store/storeHooks.js';
import { savePlace } from './examActions.js';

/** The most time that a kill can give back. */
const SAVE_EVERY_MS = 10_000;

/**
 * Runs a section's clock for as long as its caller is mounted, and keeps the time and the place stored.
 * @param {import('../../data/learner/exams.js').SectionKey} key
 * @param {{ usedMs: number, allowedMs: number, position: number }} section `usedMs` is read once.
 */
export function useSectionClock(key, { usedMs, allowedMs, position }) {
  const dispatch = useAppDispatch();
  const [start] = useState(() => ({ at: Date.now(), usedMs }));
  // A clock that is set back gives no time back beyond this run's.
  const usedNow = () => Math.min(allowedMs, start.usedMs + Math.max(0, Date.now() - start.at));

  const save = useEffectEvent(() => void dispatch(savePlace(key, { position, usedMs: usedNow() })));
  useEffect(() => save(), [position]);
  useEffect(() => {
    const timer = setInterval(save, SAVE_EVERY_MS);
    return () => {
      clearInterval(timer);
      save();
    };
  }, []);
  return { deadline: start.at + allowedMs - start.usedMs, usedNow };
}
