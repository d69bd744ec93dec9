import { countOf } from '../text/wording.js';
import { needsHelp } from './attempt.js';

const FAULTS = {
  order: 'Out of order: that stroke comes later.',
  repeat: 'That stroke is already there.',
  backwards: 'Backwards: start from the other end.',
  place: 'Off its place: check where it starts and ends.',
  shape: 'Off its shape: follow the line.',
};

/**
 * What to tell the learner after the last try.
 * @param {import('./attempt.js').Attempt} attempt
 * @param {number} total
 * @param {number} [earlier] The strokes of the characters before this one, as of き in きゃ.
 * @returns {{ tone: 'muted' | 'green' | 'vermilion', text: string }}
 */
export function feedbackOn(attempt, total, earlier = 0) {
  const { drawn, fault, other, correctStrokes } = attempt;
  const index = earlier + drawn.length;
  if (other) return { tone: 'vermilion', text: `That is ${other}. Compare, and try again.` };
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
