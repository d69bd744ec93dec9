import { useEffect } from 'react';
import { useAppDispatch } from '../store/storeHooks.js';
import { noteStep } from './planActions.js';

/**
 * Ticks a step of Today once a screen's work is done, by whatever way the learner came to it.
 * @param {Parameters<typeof noteStep>[0] | undefined} step @param {boolean} isDone
 */
export function useStepDone(step, isDone) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (step && isDone) dispatch(noteStep(step));
  }, [dispatch, step, isDone]);
}
