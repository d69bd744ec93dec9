import { countOf } from '../text/wording.js';
import { needsHelp } from './attempt.js';

const FAULTS = {
  order: 'Out of order: that stroke comes later.',
  backwards: 'Backwards: start from the other end.',
  place: 'Off its place: check where it starts and ends.',
  shape: 'Off its shape: follow the line.',
};

/**
 * What to tell the learner after the last try.
 * @param {import('./attempt.js').Attempt} attempt
 * @param {number} total
 * @returns {{ tone: 'muted' | 'green' | 'vermilion', text: string }}
 */
export function feedbackOn(attempt, total) {
  const { index, fault, correctStrokes } = attempt;
  if (fault) {
    const advice = needsHelp(attempt) ? 'Start at the dot.' : `Try stroke ${index + 1} again.`;
    return { tone: 'vermilion', text: `${FAULTS[fault]} ${advice}` };
  }
  if (index === total) {
    const strokes = countOf(total, 'stroke');
    return { tone: 'green', text: `Done: ${correctStrokes} of ${strokes} right first time.` };
  }
  return index
    ? { tone: 'green', text: `Correct. Now stroke ${index + 1} of ${total}.` }
    : { tone: 'muted', text: `Draw stroke 1 of ${total}.` };
}
