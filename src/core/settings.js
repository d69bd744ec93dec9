import omit from 'lodash/omit.js';
import * as v from 'valibot';
import { isDay } from './days.js';
import { TRACKS } from './lessons/tracks.js';
import { streakOf } from './review/streak.js';
import { count, instant, numberWithin, wholeBetween } from './schemas.js';

/**
 * @typedef {object} Preferences
 * @property {(typeof THEMES)[number]} theme
 * @property {import('./lessons/tracks.js').Track} targetLevel
 * @property {number} newPerDay
 * @property {boolean} showRomaji
 * @property {boolean} showsPitch
 * @property {number} speechRate A multiple of normal speed.
 * @property {boolean} isSettingUp Whether Welcome has been answered in part.
 * @property {boolean} readsKana
 * @property {boolean} pictureOnFront
 * @property {boolean | null} furiganaOnFront Null goes by the target.
 * @property {boolean} asksRecall
 * @property {boolean} asksListen
 * @property {boolean} asksWrite
 * @property {boolean} speaksByItself
 * @property {(typeof SCHEDULERS)[number]} scheduler
 * @property {number} retention The percentage that FSRS aims at.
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
export const SCHEDULERS = /** @type {const} */ (['sm2', 'fsrs']);
export const RETENTION = { min: 80, max: 97, step: 1 };
export const NEW_PER_DAY = { min: 0, max: 50, step: 1 };
export const SPEECH_RATE = { min: 0.5, max: 1.5, step: 0.1 };

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  theme: 'system',
  targetLevel: 'N5',
  newPerDay: 10,
  showRomaji: true,
  showsPitch: true,
  speechRate: 1,
  isSettingUp: false,
  readsKana: true,
  pictureOnFront: false,
  furiganaOnFront: null,
  asksRecall: false,
  asksListen: false,
  asksWrite: false,
  speaksByItself: false,
  scheduler: 'sm2',
  retention: 90,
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

const day = v.custom(isDay);

const RUN = {
  streak: count,
  lastStudyDate: day,
  lastStudyAt: v.nullable(instant),
  lastStudyOffset: v.nullable(numberWithin({ min: -12 * 60, max: 14 * 60 })),
};

/** @type {Record<keyof Settings, v.GenericSchema>} */
const FIELDS = {
  theme: v.picklist(THEMES),
  targetLevel: v.picklist(TRACKS),
  newPerDay: wholeBetween(NEW_PER_DAY.min, NEW_PER_DAY.max),
  showRomaji: v.boolean(),
  showsPitch: v.boolean(),
  isSettingUp: v.boolean(),
  readsKana: v.boolean(),
  pictureOnFront: v.boolean(),
  furiganaOnFront: v.boolean(),
  asksRecall: v.boolean(),
  asksListen: v.boolean(),
  asksWrite: v.boolean(),
  speaksByItself: v.boolean(),
  scheduler: v.picklist(SCHEDULERS),
  retention: wholeBetween(RETENTION.min, RETENTION.max),
  writingGuide: v.boolean(),
  furigana: v.picklist(FURIGANA),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  toldOfNoVoice: v.boolean(),
  lastBackupAt: instant,
  speechRate: numberWithin(SPEECH_RATE),
  ...RUN,
  otherRun: v.object(RUN),
};

/**
 * Keeps each valid field of a stored value, and gives the others their defaults.
 * @param {Record<string, unknown>} stored
 * @returns {Settings}
 */
export function checkSettings(stored) {
  const valid = Object.entries(FIELDS).filter(([field, schema]) => v.is(schema, stored[field]));
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(valid.map(([field]) => [field, stored[field]])),
  };
}

/** @param {Settings} settings */
export const preferencesOf = (settings) =>
  /** @type {Preferences} */ (omit(settings, Object.keys(streakOf(settings))));

/** @param {Preferences['targetLevel']} target */
const isElementary = (target) => ['N5', 'N4', 'JFT'].includes(target);

/** Half of the first words have kanji that come much later. @param {Preferences} settings */
export const showsFuriganaOnFront = ({ furiganaOnFront, targetLevel }) =>
  furiganaOnFront ?? isElementary(targetLevel);

/** @param {Pick<Preferences, 'targetLevel' | 'readsKana'>} learner */
const needsRomaji = ({ targetLevel, readsKana }) => !readsKana || isElementary(targetLevel);

/**
 * Romaji goes with a new target, unless the learner had set it against the old one.
 * @param {Pick<Preferences, 'targetLevel' | 'readsKana' | 'showRomaji'>} settings
 * @param {Preferences['targetLevel']} targetLevel
 */
export const withTarget = (settings, targetLevel) => ({
  targetLevel,
  showRomaji:
    settings.showRomaji === needsRomaji(settings)
      ? needsRomaji({ ...settings, targetLevel })
      : settings.showRomaji,
});
