import { CARD_KINDS } from '../kinds.js';

/** Every item has this card: it shows the Japanese, and asks for the meaning. */
export const FIRST_WAY = 'recognise';

/** The ways of asking an item, each with the kinds that it suits. The names are stored. */
export const WAYS = /** @type {const} */ ({
  recognise: { name: 'Read', setting: null, kinds: CARD_KINDS },
  recall: { name: 'Recall', setting: 'asksRecall', kinds: ['word', 'phrase', 'own'] },
  listen: { name: 'Listen', setting: 'asksListen', kinds: ['word', 'phrase'] },
  write: { name: 'Write', setting: 'asksWrite', kinds: ['kanji'] },
});

/** @typedef {keyof typeof WAYS} Way */

export const WAY_NAMES = /** @type {Way[]} */ (Object.keys(WAYS));

/** An item's further cards begin once its first has this interval. */
export const DAYS_BEFORE_FURTHER_WAYS = 3;

/**
 * The cards of any other way keep their schedules, and wait.
 * @param {import('../settings.js').Preferences} settings @param {boolean} hasVoice
 */
export const waysInUse = (settings, hasVoice) =>
  WAY_NAMES.filter((way) => {
    const { setting } = WAYS[way];
    return (setting === null || settings[setting]) && (hasVoice || way !== 'listen');
  });
