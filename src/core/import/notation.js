import { deinflect } from '../search/deinflect.js';
import { fold } from '../search/fold.js';
import { readRomaji } from '../search/romaji.js';
import { hasKanji } from '../text/markup.js';
import { isKana } from './cells.js';

/**
 * One way to take what a list has written. All its text is folded.
 * @typedef {object} Guess
 * @property {string} term What to look up.
 * @property {string[]} forms The entry must have each of these.
 * @property {string[]} readings And one of these, if there are any.
 * @property {string[]} [twins] Other words, each of which must sound like the entry.
 * @property {string} [wordClass] And this part of speech.
 */

const ASIDE = /[([【〔<]([^()[\]【】〔〕<>]*)[)\]】〕>]/g;
/** Placeholders, a verb's group (I to III), and the dot before okurigana. */
const NOTATION = /[~〜…*]|\.{3}|^-|-$|(?<=す) *I{1,3} *$|(?<=[ぁ-ゖ])\.(?=[ぁ-ゖ])/g;
/** As in たべる② and たꜜべる. */
const PITCH = /[\dꜛꜜ↑↓\\]/g;
const ALTERNATIVES = /[;/|=]/;
/** These also stand inside phrases, so what they part counts only if it is all one word. */
const LOOSE_BREAK = /[\s,、・]+/;

/** Kana that stand before or after a meaning, as on the back of a card, with what sets them apart. */
export const KANA_BESIDE_MEANING =
  /(?:^[(（【[]?|\s*[(（【[;:–—-]\s*(?=[ぁ-ヺー]+[)）】\]]?$))([ぁ-ゖァ-ヺー]+)(?:$|[\s)）】\];:：,–—-]+)/;
/** As in "(taberu) to eat" and "写る; to be photographed". */
const FIRST_WORDS = /^\(?([^();]{1,30}?)(?:$|[);]| [-–—])/;

/** Textbooks list 食べます, 勉強する and きれいな. Any other form is more likely a phrase to be kept. */
const LISTED_FORMS = ['polite', 'with する', 'polite with する'];
const LISTED_ENDINGS = [
  { ending: 'な', wordClass: 'adj-na' },
  { ending: 'に', wordClass: 'adj-na' },
  { ending: 'と', wordClass: 'adv-to' },
  { ending: 'する', wordClass: 'vs' },
  { ending: 'します', wordClass: 'vs' },
];

/** @param {string} text */
const folded = (text) => fold(text.replace(NOTATION, ''));

/** Without its asides and then with them: 行(な)う is 行う or 行なう. @param {string} text */
const variantsOf = (text) =>
  [...new Set([text.replace(ASIDE, ''), text.replace(ASIDE, '$1')])].flatMap((variant) =>
    variant.split(ALTERNATIVES),
  );

/** Each text that a cell may mean as a word, as it is written there. @param {string} cell */
export const spellingsIn = (cell) =>
  variantsOf(cell.normalize('NFKC'))
    .flatMap((variant) => [variant, ...variant.split(LOOSE_BREAK)])
    .map((text) => text.replace(NOTATION, '').trim());

/** @param {string} text Folded. @returns {{ word: string, wordClass: string }[]} */
const dictionaryForms = (text) => [
  ...LISTED_ENDINGS.filter(({ ending }) => text.endsWith(ending)).map(({ ending, wordClass }) => ({
    word: text.slice(0, -ending.length),
    wordClass,
  })),
  ...(text.endsWith('ます') ? deinflect(text) : []).filter(({ form }) =>
    LISTED_FORMS.includes(form),
  ),
];

/**
 * What is perhaps another form of a row's word: 食べる(たべる), 食(た)べる, Japanese beside the
 * meaning, or romaji.
 * @param {import('./row.js').ListRow} row
 */
export function readingHints(row) {
  const word = row.word.normalize('NFKC');
  const starts = [row.romaji, row.reading, row.meaning].flatMap(
    (text) => text.match(FIRST_WORDS)?.[1] ?? [],
  );
  return [
    ...[...word.matchAll(ASIDE)].flatMap(([, inner]) => inner.split(LOOSE_BREAK)),
    word.replace(/\p{sc=Han}+\(([^()]*)\)/gu, '$1'),
    ...variantsOf(word).slice(1),
    row.meaning.match(KANA_BESIDE_MEANING)?.[1] ?? '',
    ...starts,
    ...starts.flatMap((text) => readRomaji(fold(text)).whole.map(({ kana }) => kana)),
  ].map(folded);
}

/**
 * What a row may mean.
 * @param {import('./row.js').ListRow} row
 * @returns {{ guesses: Guess[][], affix: 'prefix' | 'suffix' | null }} The likeliest first. Those in
 *   one group are as likely as each other: きます is 着る or 来る.
 */
export function readNotation(row) {
  let [word, reading] = [row.word, row.reading].map((text) => text.normalize('NFKC'));
  if (!hasKanji(word) && hasKanji(reading.replace(ASIDE, ''))) [word, reading] = [reading, word];
  const given = variantsOf(reading.replace(PITCH, ''))
    .flatMap((variant) => [variant, ...variant.split(LOOSE_BREAK)])
    .map(folded)
    .filter(isKana);
  // 注文 may be read "ちゅうもんする", and 食べます "たべます".
  const readings = [
    ...new Set([...given, ...given.flatMap(dictionaryForms).map((form) => form.word)]),
  ];

  const variants = variantsOf(word);
  const terms = variants.map(folded).filter(Boolean);
  /** @param {string} term @param {Partial<Guess>} [more] @returns {Guess} */
  const guess = (term, more) => ({
    term,
    forms: [term],
    readings: isKana(term) ? [] : readings,
    ...more,
  });
  const guesses = [
    ...terms.map((term) => [guess(term)]),
    ...terms.map((form) =>
      dictionaryForms(form).map(({ word: term, wordClass }) => guess(term, { wordClass })),
    ),
    ...variants
      .map((variant) => variant.split(LOOSE_BREAK).map(folded).filter(Boolean))
      .filter((forms) => forms.length > 1)
      .map((forms) => [guess(forms[0], { forms })]),
    // 残す and 遺す are two entries with one reading, and the first stands for both.
    ...variants
      .map((variant) => variant.split(LOOSE_BREAK).map(folded).filter(Boolean))
      .filter((forms) => forms.length > 1 && forms.every(hasKanji))
      .map(([term, ...twins]) => [guess(term, { twins })]),
    // 受付け is found by its reading, and held to its kanji.
    ...terms
      .filter(hasKanji)
      .flatMap((form) =>
        readings.map((term) => [guess(term, { forms: [form], readings: [term] })]),
      ),
  ].map((group) => group.filter(({ term }) => term));

  const bare = word.replace(ASIDE, '').trim();
  const affix = /^[~〜-]/.test(bare) ? 'suffix' : /[~〜-]$/.test(bare) ? 'prefix' : null;
  return { guesses, affix };
}
