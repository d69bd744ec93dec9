import { isDay } from './days.js';
import { LEVELS } from './levels.js';

/**
 * @typedef {object} Preferences
 * @property {(typeof THEMES)[number]} theme
 * @property {import('./levels.js').Level} targetLevel
 * @property {number} newPerDay
 * @property {boolean} showRomaji
 * @property {number} speechRate A multiple of normal speed.
 *
 * @typedef {Preferences & import('./streak.js').Streak} Settings
 */

export const THEMES = /** @type {const} */ (['system', 'light', 'dark']);
export const NEW_PER_DAY = { min: 0, max: 50, step: 1 };
export const SPEECH_RATE = { min: 0.5, max: 1.5, step: 0.1 };

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  theme: 'system',
  targetLevel: 'N5',
  newPerDay: 10,
  showRomaji: true,
  speechRate: 1,
  streak: 0,
  lastStudyDate: null,
  lastStudyAt: null,
};

/** @param {unknown} value @param {{ min: number, max: number }} range */
const isWithin = (value, { min, max }) => typeof value === 'number' && value >= min && value <= max;

/** @type {Record<keyof Settings, (value: any) => boolean>} */
const IS_VALID = {
  theme: (value) => THEMES.includes(value),
  targetLevel: (value) => LEVELS.includes(value),
  newPerDay: (value) => Number.isInteger(value) && isWithin(value, NEW_PER_DAY),
  showRomaji: (value) => typeof value === 'boolean',
  speechRate: (value) => isWithin(value, SPEECH_RATE),
  streak: (value) => Number.isInteger(value) && value >= 0,
  lastStudyDate: isDay,
  lastStudyAt: (value) => Number.isInteger(value) && !Number.isNaN(new Date(value).getTime()),
};

/**
 * Keeps each valid field of a stored value, and gives the others their defaults.
 * @param {Record<string, unknown>} stored
 * @returns {Settings}
 */
export function checkSettings(stored) {
  const valid = Object.entries(IS_VALID).filter(([field, isValid]) => isValid(stored[field]));
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(valid.map(([field]) => [field, stored[field]])),
  };
}
