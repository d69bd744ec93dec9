import { hepburnOf } from '../text/kana.js';

/** The kana that lengthen each vowel. @type {Record<string, string>} */
const LENGTHENERS = { a: 'あー', i: 'いー', u: 'うー', e: 'えー', o: 'うおー' };

/** @param {string} kana */
export const lengthenersOf = (kana) => LENGTHENERS[hepburnOf(kana)?.slice(-1) ?? ''] ?? '';

/**
 * Splits hiragana into kana, each with whatever lengthens it: とう, き, ょう.
 * @param {string} text
 */
function splitAfterLength(text) {
  /** @type {string[]} */
  const sounds = [];
  let lengtheners = '';
  for (const kana of text) {
    if (lengtheners.includes(kana)) {
      sounds[sounds.length - 1] += kana;
    } else {
      sounds.push(kana);
      lengtheners = lengthenersOf(kana);
    }
  }
  return sounds;
}

/** とうきょう becomes ときょ, which is what "tokyo" spells. @param {string} text */
export const shortenVowels = (text) =>
  splitAfterLength(text)
    .map(([kana]) => kana)
    .join('');

/**
 * A regular expression for the text with any of its short vowels made long. Long ones stay long:
 * とうきょ fits とうきょう, but こうこう does not fit ここ.
 * @param {string} text Kana only.
 */
export const withAnyLength = (text) =>
  splitAfterLength(text)
    .map((sound) => {
      const lengtheners = lengthenersOf(sound[0]);
      return lengtheners ? `${sound[0]}[${lengtheners}]${sound.length > 1 ? '+' : '*'}` : sound;
    })
    .join('');
