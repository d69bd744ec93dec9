import { HEPBURN, hepburnOf, toHiragana } from './kana.js';

/** @typedef {{ headword: string, senses: { pos: string[] }[] }} WordContext */

/** The word classes whose は or へ can be a particle. */
const PHRASE_CLASSES = ['exp', 'int', 'conj', 'adv', 'prt', 'cop', 'aux'];

/** は that ends a greeting or follows another particle: こんにちは, それでは, 実は. */
const FINAL_WA = /(?<=にち|ばん|[でてにと]|じつ|また|あるい|しく)は$/;

/** は between two words, which makes a phrase whatever JMdict files it as: 寄せては返す. */
const PHRASE_IN_WRITING =
  /(?:\p{Script=Han}|[てでにと])は[\p{Script=Han}ァ-ヶ]|[てで]は(?:い[けら]|な[いら])/u;

/** Inside a phrase, as it is written. */
const PARTICLES_IN_WRITING = new RegExp(
  [
    // At the end, but not in a laugh: 要は, 何処へ, あはは.
    '(?<![はへ]|^[あうえおわがぎゃ]+)[はへ]$',
    // Before a word in kanji or katakana: 時は金なり.
    '(?<!^[おご]?)[はへ](?=[\\p{Script=Han}ァ-ヶ、])',
    // After a word in kanji or another particle, unless it starts a word such as はず or はまる.
    '(?<=[\\p{Script=Han}ァ-ヶーでてにと]|こと|もの|わけ|[こそあ]れ|より|から|なく|はず)' +
      'は(?![ずめっんらりるれ]|ま(?![ただずち])|さ[まみむ]|ばか|から|じ[めま]|がき)',
    // では and それでは as an opening, whatever follows: ではまた.
    '(?<=^(?:それ)?で)は',
    '(?<=\\p{Script=Han}|こ)へ(?=[のとも])',
  ].join('|'),
  'gu',
);

/**
 * Respells the particles は and へ as they are said. The headword shows where they are: the は of
 * 実は is written out, and the one of 花 is not.
 * @param {string} reading
 * @param {WordContext} [word]
 */
function sayParticles(reading, word) {
  if (!/[はへ]/.test(reading)) return reading;
  if (!word) return reading.replace(FINAL_WA, 'わ');
  const isPhrase = word.senses[0].pos.some((code) => PHRASE_CLASSES.includes(code));
  if (!isPhrase && !PHRASE_IN_WRITING.test(word.headword)) return reading;

  const said = word.headword.replace(PARTICLES_IN_WRITING, (kana) => (kana === 'は' ? 'わ' : 'え'));
  if (word.headword === reading) return said;
  const kanji = /[^ぁ-ゖ]+/g;
  const parts = new RegExp(`^${word.headword.replace(kanji, '(.+?)')}$`).exec(reading);
  if (!parts) return reading.replace(FINAL_WA, 'わ');
  let part = 0;
  return said.replace(kanji, () => parts[(part += 1)]);
}

/** @param {string} syllable */
function spellSyllable(syllable) {
  if (syllable.length > 1 && HEPBURN.has(syllable)) return hepburnOf(syllable) ?? syllable;
  return [...syllable].map((kana) => hepburnOf(kana) ?? kana).join('');
}

/**
 * The romaji that the app shows: Hepburn, kana for kana (toukyou), with a macron only for ー.
 * @param {string} reading
 * @param {WordContext} [word] The reading's entry. Without it, only a final は after にち, で and
 *   the like is taken for a particle.
 */
export function romanize(reading, word) {
  return toHiragana(sayParticles(reading, word).normalize('NFKC'))
    .replace(/(.)ゝ/g, '$1$1')
    .replace(/(.)ゞ/g, (_, kana) => kana + `${kana.normalize('NFD')[0]}\u3099`.normalize('NFC'))
    .replace(/[ぁ-ゖ][ぁぃぅぇぉゃゅょ]?/g, spellSyllable)
    .replace(/ん(?=[aiueoy])/g, "n'")
    .replace(/ん/g, 'n')
    .replace(/っ+(?=([b-df-hj-np-tv-z]))/g, (_, consonant) => (consonant === 'c' ? 't' : consonant))
    .replace(/([aiueo])[ー〜]+/g, '$1\u0304')
    .replace(/(?<=.)[っー]/g, '')
    .replace(/[・、]/g, ' ')
    .normalize('NFC');
}
