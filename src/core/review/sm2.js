import clamp from 'lodash/clamp.js';
import { AGAIN, EASY, GOOD, HARD } from './schedule.js';

/** In hundredths, since 25 × 2.3 is 57.49… in floats and would round down. */
export const EASE = { start: 250, min: 130, max: 300 };
const EASE_CHANGE = { [AGAIN]: -20, [HARD]: -15, [GOOD]: 0, [EASY]: 15 };
const HARD_PERCENT = 120;
const EASY_PERCENT = 130;
const SECOND_INTERVAL = 3;
const MAX_INTERVAL = 365;

/**
 * Goes by the previous interval, not by reps, or a lapsed card would stay at 0 days for ever.
 * @param {number} intervalDays @param {number} ease
 */
function goodInterval(intervalDays, ease) {
  if (intervalDays === 0) return 1;
  if (intervalDays === 1) return SECOND_INTERVAL;
  return Math.round((intervalDays * ease) / 100);
}

/** The modified SM-2 of docs/rules.md. @type {import('./schedule.js').Scheduler} */
export const SM2 = {
  name: 'sm2',
  needsHistory: () => false,
  answer(card, grade) {
    const ease = card.ease ?? EASE.start;
    const good = goodInterval(card.intervalDays, ease);
    const days = {
      [AGAIN]: 0,
      // Rounded to the nearest, 1 and 2 days would never grow.
      [HARD]: Math.max(1, Math.ceil((card.intervalDays * HARD_PERCENT) / 100)),
      [GOOD]: good,
      [EASY]: Math.ceil((good * EASY_PERCENT) / 100),
    };
    return {
      // A longer interval that came from Anki or FSRS is kept, and grows no further.
      intervalDays: Math.min(days[grade], Math.max(MAX_INTERVAL, card.intervalDays)),
      ease: clamp(ease + EASE_CHANGE[grade], EASE.min, EASE.max),
    };
  },
};
