/** @import { Segment } from '../dictionary/entry.js' */
import escapeRegExp from 'lodash/escapeRegExp.js';
import isEqual from 'lodash/isEqual.js';
import { toHiragana } from './kana.js';
import { KANJI } from './markup.js';

const NEEDS_READING = new RegExp(`((?:[${KANJI}]|[0-9０-９](?:[,，](?=[0-9０-９]))?)+)`, 'u');

/** Kanji and numbers do. @param {string} text */
export const needsReading = (text) => NEEDS_READING.test(text);

/**
 * Shares a word's reading out among its runs of kanji: 取り消す and とりけす give 取(と) り 消(け) す.
 * @param {string} word
 * @param {string} reading In hiragana.
 * @returns {Segment[] | null} Null where the word's own kana contradict the reading.
 */
export function fitReading(word, reading) {
  const runs = word.split(NEEDS_READING).filter(Boolean);
  // Most words start with their only run of kanji, and need no pattern of their own.
  if (runs.length && runs.length <= 2 && needsReading(runs[0])) {
    const [text, ending = ''] = runs;
    const sound = reading.slice(0, reading.length - ending.length);
    if (reading.length <= ending.length || !reading.endsWith(toHiragana(ending))) return null;
    return ending ? [{ text, reading: sound }, { text: ending }] : [{ text, reading }];
  }
  /** @param {string} anyKana */
  function split(anyKana) {
    const groups = runs.map((run) => (needsReading(run) ? anyKana : escapeRegExp(toHiragana(run))));
    return reading.match(`^(${groups.join(')(')})$`)?.slice(1);
  }
  const [shortestFirst, longestFirst] = ['.+?', '.+'].map(split);
  if (!shortestFirst) return null;
  // 物の怪, もののけ, could be split at either の.
  if (!isEqual(shortestFirst, longestFirst)) return [{ text: word, reading }];
  return runs.map((text, index) =>
    needsReading(text) ? { text, reading: shortestFirst[index] } : { text },
  );
}
