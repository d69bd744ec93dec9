// An accent is the number of the mora after which the pitch falls. With 0 it never does.

/** A small vowel or ゃ, ゅ, ょ joins the kana before it. っ, ん and ー are morae of their own. */
const MORA = /.[ゃゅょぁぃぅぇぉゎャュョァィゥェォヮ]?/gu;

/** たんじょうび is た, ん, じょ, う, び. @param {string} kana @returns {string[]} */
export const moraeOf = (kana) => kana.match(MORA) ?? [];

/** Whether a word can have the accent: the pitch falls within it, and never after っ, ん or ー. @param {string} kana @param {number} accent */
export const fitsAccent = (kana, accent) =>
  accent === 0 || /^[^っんーッン]/.test(moraeOf(kana)[accent - 1] ?? '');

/**
 * Each mora with its pitch. The first is low, unless the pitch falls right after it.
 * @param {string} kana @param {number} accent
 */
export const pitchesOf = (kana, accent) =>
  moraeOf(kana).map((mora, at) => ({
    mora,
    isHigh: at === 0 ? accent === 1 : accent === 0 || at < accent,
    falls: at === accent - 1,
  }));

/** The accent in words, for those who cannot see its line or do not know it yet. @param {string} kana @param {number} accent */
export function describeAccent(kana, accent) {
  const morae = moraeOf(kana);
  if (accent === 0) return 'The pitch does not fall, so a particle after the word is high.';
  if (accent === morae.length) return 'The pitch falls after the word, so a particle is low.';
  return `The pitch falls after ${morae.slice(0, accent).join('')}.`;
}
