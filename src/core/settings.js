import omit from 'lodash/omit.js';
import { isDay } from './days.js';
import { TRACKS } from './lessons/tracks.js';
import { streakOf } from './review/streak.js';

/**
 * @typedef {object} Preferences
 * @property {(typeof THEMES)[number]} theme
 * @property {import('./lessons/tracks.js').Track} targetLevel
 * @property {number} newPerDay
 * @property {boolean} showRomaji
 * @property {number} speechRate A multiple of normal speed.
 * @property {boolean} isSettingUp Whether Welcome has been answered in part.
 * @property {boolean} readsKana
 * @property {boolean} pictureOnFront
 * @property {boolean} writingGuide
 * @property {(typeof FURIGANA)[number]} furigana In articles.
 * @property {boolean} reminderOn
 * @property {string} reminderTime As HH:mm.
 * @property {boolean} toldOfNoVoice That listening questions are left out.
 * @property {number | null} lastBackupAt
 *
 * @typedef {Preferences & import('./review/streak.js').Streak} Settings
 */

export const THEMES = /** @type {const} */ (['system', 'light', 'dark']);
export const FURIGANA = /** @type {const} */ (['on', 'unlearnt', 'off']);
export const NEW_PER_DAY = { min: 0, max: 50, step: 1 };
export const SPEECH_RATE = { min: 0.5, max: 1.5, step: 0.1 };

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  theme: 'system',
  targetLevel: 'N5',
  newPerDay: 10,
  showRomaji: true,
  speechRate: 1,
  isSettingUp: false,
  readsKana: true,
  pictureOnFront: false,
  writingGuide: true,
  furigana: 'on',
  reminderOn: false,
  reminderTime: '19:00',
  toldOfNoVoice: false,
  lastBackupAt: null,
  streak: 0,
  lastStudyDate: null,
  lastStudyAt: null,
  lastStudyOffset: null,
  otherRun: null,
};

/** @param {unknown} value @param {{ min: number, max: number }} range */
const isWithin = (value, { min, max }) => typeof value === 'number' && value >= min && value <= max;

/** @param {unknown} value */
const isBoolean = (value) => typeof value === 'boolean';

/** @param {any} value */
const isTime = (value) => Number.isInteger(value) && !Number.isNaN(new Date(value).getTime());

const UTC_OFFSET = { min: -12 * 60, max: 14 * 60 };

/** @type {Record<keyof Settings, (value: any) => boolean>} */
const IS_VALID = {
  theme: (value) => THEMES.includes(value),
  targetLevel: (value) => TRACKS.includes(value),
  newPerDay: (value) => Number.isInteger(value) && isWithin(value, NEW_PER_DAY),
  showRomaji: isBoolean,
  isSettingUp: isBoolean,
  readsKana: isBoolean,
  pictureOnFront: isBoolean,
  writingGuide: isBoolean,
  furigana: (value) => FURIGANA.includes(value),
  reminderOn: isBoolean,
  reminderTime: (value) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
  toldOfNoVoice: isBoolean,
  lastBackupAt: isTime,
  speechRate: (value) => isWithin(value, SPEECH_RATE),
  streak: (value) => Number.isInteger(value) && value >= 0,
  lastStudyDate: isDay,
  lastStudyAt: isTime,
  lastStudyOffset: (value) => isWithin(value, UTC_OFFSET),
  otherRun: (run) =>
    IS_VALID.streak(run?.streak) &&
    isDay(run.lastStudyDate) &&
    (run.lastStudyAt === null || isTime(run.lastStudyAt)) &&
    (run.lastStudyOffset === null || IS_VALID.lastStudyOffset(run.lastStudyOffset)),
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

/** @param {Settings} settings */
export const preferencesOf = (settings) =>
  /** @type {Preferences} */ (omit(settings, Object.keys(streakOf(settings))));
