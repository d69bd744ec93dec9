import { toHiragana, toKatakana } from '../text/kana.js';
import { kanaKeys, kanaLabel, scriptOf } from './kanaChart.js';

/**
 * @typedef {object} Kana
 * @property {string} key
 * @property {import('./kanaChart.js').Script} script
 * @property {string} label
 * @property {string} spoken
 * @property {string[]} notes
 * @property {{ word: string, meaning: string, wrong: string[] } | null} example For a mark, which has no sound alone.
 *
 * @typedef {Kana & { aid: string | null }} TaughtKana A basic kana has a memory aid, with its sound in braces.
 */

/** By hiragana, and true of its katakana too. @type {Record<string, string>} */
const ON_SOUND = {
  あ: 'Like the a in “father”, but short.',
  い: 'Like the ee in “see”, but short.',
  う: 'Like the oo in “food”, but short, with the lips relaxed.',
  え: 'Like the e in “bed”.',
  お: 'Like the o in “more”, but short.',
  し: 'Said shi, not si.',
  ち: 'Said chi, not ti.',
  つ: 'Said tsu, as at the end of “cats”.',
  ふ: 'Between fu and hu: blow through the lips, without the teeth.',
  ら: 'The Japanese r is one light tap of the tongue, between an English r, l and d.',
  ん: 'The only consonant that stands alone. It takes a full beat.',
  ぢ: 'Sounds just like じ (ジ), which is nearly always the one to write. ぢ is for a ち that is voiced, as in はなぢ, “nosebleed”. Type it as di.',
  づ: 'Sounds just like ず (ズ), which is nearly always the one to write. づ is for a つ that is voiced, as in つづく, “to go on”. Type it as du.',
};

/** @type {Record<string, string>} */
const ON_USE = {
  は: 'Said wa when it marks the topic of a sentence, and in こんにちは.',
  へ: 'Said e when it means “to” a place.',
  を: 'Said o, like お. It only marks the object of a verb. Type it as wo.',
  ぬ: 'Ends in a loop, which め (me) lacks.',
  る: 'Ends in a loop, which ろ (ro) lacks.',
  ほ: 'Has a line on top, which は (ha) lacks.',
  シ: 'Its long stroke goes up. That of ツ (tsu) comes down.',
  ツ: 'Its long stroke comes down. That of シ (shi) goes up.',
  ソ: 'Its long stroke comes down. That of ン (n) goes up.',
  ン: 'Its long stroke goes up. That of ソ (so) comes down.',
  ヲ: 'Said o, and rarely seen. Type it as wo.',
  っ: 'A small つ is not said. It is a pause of one beat, which doubles the next consonant.',
  ッ: 'A small ツ is not said. It is a pause of one beat, which doubles the next consonant.',
  ー: 'The bar holds the vowel before it for one more beat.',
  おう: 'う after an o sound usually holds the o for one more beat.',
  えい: 'い after an e sound usually holds the e for one more beat.',
};

/** @type {Record<string, Kana['example']>} */
const EXAMPLES = {
  っ: { word: 'きって', meaning: 'stamp', wrong: ['kite', 'kitsute', 'kiite'] },
  ッ: { word: 'カップ', meaning: 'cup', wrong: ['kapu', 'katsupu', 'kāpu'] },
  ー: { word: 'ケーキ', meaning: 'cake', wrong: ['keki', 'kekki', 'kekī'] },
  おう: { word: 'おとうさん', meaning: 'father', wrong: ['otosan', 'otossan', 'outosan'] },
  えい: { word: 'えいが', meaning: 'film', wrong: ['ega', 'eika', 'iega'] },
};

/** @type {Record<string, string>} */
const IN_HANDWRITING = {
  さ: 'Print often joins the last two strokes of さ. By hand they are apart.',
  き: 'Print often joins the last two strokes of き. By hand they are apart.',
  り: 'Print often joins the two strokes of り. By hand they are apart.',
};

/** How it differs from print, if it does. ざ and きゃ do too. @param {string} key */
export const handwritingNote = (key) => IN_HANDWRITING[key.normalize('NFD')[0]] ?? null;

/** @param {string} key */
function howItIsMade(key) {
  const [first, second] = key;
  if (/[ゃゅょャュョァィェォ]/.test(second ?? '')) {
    return `${first} and a small ${second} blend into one beat: ${kanaLabel(key)}.`;
  }
  const [base, mark] = first.normalize('NFD');
  if (!mark) return null;
  const name = mark === '\u3099' ? 'Two ticks (dakuten) turn' : 'A small circle (handakuten) turns';
  return `${name} ${base}, ${kanaLabel(base)}, into ${kanaLabel(key)}.`;
}

/** Null for anything that is not on a chart. @param {string} key @returns {Kana | null} */
export function findKana(key) {
  const script = scriptOf(key);
  if (!kanaKeys(script).includes(key)) return null;
  const example = EXAMPLES[key] ?? null;
  return {
    key,
    script,
    label: kanaLabel(key),
    // A voice takes a lone は or へ for a particle.
    spoken: example?.word ?? toKatakana(key),
    notes: [howItIsMade(key), ON_SOUND[toHiragana(key)], ON_USE[key]].flatMap((note) => note ?? []),
    example,
  };
}

/** @param {TaughtKana} kana @returns {import('../subject.js').Subject} */
export const kanaSubject = (kana) => ({
  kind: 'kana',
  key: kana.key,
  headword: kana.key,
  reading: kana.key,
  meaning: kana.label,
  kana,
});

/** Whether it is taught through a word. @param {string} key */
export const isMark = (key) => key in EXAMPLES;
