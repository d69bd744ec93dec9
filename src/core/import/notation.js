import { deinflect } from '../search/deinflect.js';
import { fold } from '../search/fold.js';
import { hasKanji } from '../text/markup.js';
import { isKana } from './cells.js';

/**
 * One way to take what a list has written. All its text is folded.
 * @typedef {object} Guess
 * @property {string} term What to look up.
 * @property {string[]} forms The entry must have each of these.
 * @property {string[]} readings And one of these, if there are any.
 * @property {string} [wordClass] And this part of speech.
 */

const ASIDE = /[([【〔<]([^()[\]【】〔〕<>]*)[)\]】〕>]/g;
const PLACEHOLDER = /[~〜…*]|\.{3}|^-|-$/g;
const ALTERNATIVES = /[;/|=]/;
/** These also stand inside phrases, so what they part counts only if it is all one word. */
const LOOSE_BREAK = /[\s,、・]+/;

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
const folded = (text) => fold(text.replace(PLACEHOLDER, ''));

/** Without its asides and then with them: 行(な)う is 行う or 行なう. @param {string} text */
const variantsOf = (text) =>
  [...new Set([text.replace(ASIDE, ''), text.replace(ASIDE, '$1')])].flatMap((variant) =>
    variant.split(ALTERNATIVES),
  );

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

/** The reading that is written into 食べる(たべる) or 食(た)べる. @param {string} word */
function readingsWithin(word) {
  const asides = [...word.matchAll(ASIDE)].map(([, inner]) => inner);
  return [...asides, word.replace(/\p{sc=Han}+\(([^()]*)\)/gu, '$1')].map(folded).filter(isKana);
}

/**
 * What a row may mean, the likeliest first.
 * @param {Pick<import('./readList.js').ListRow, 'word' | 'reading'>} row
 * @returns {{ guesses: Guess[], hints: string[], affix: 'prefix' | 'suffix' | null }} `hints` are
 *   perhaps its reading.
 */
export function readNotation(row) {
  let [word, reading] = [row.word, row.reading].map((text) => text.normalize('NFKC'));
  if (!hasKanji(word) && hasKanji(reading.replace(ASIDE, ''))) [word, reading] = [reading, word];
  const given = variantsOf(reading)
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
    ...terms.map((term) => guess(term)),
    ...terms
      .flatMap(dictionaryForms)
      .map(({ word: term, wordClass }) => guess(term, { wordClass })),
    ...variants
      .map((variant) => variant.split(LOOSE_BREAK).map(folded).filter(Boolean))
      .filter((forms) => forms.length > 1)
      .map((forms) => guess(forms[0], { forms })),
    // 受付け is found by its reading, and held to its kanji.
    ...terms
      .filter(hasKanji)
      .flatMap((form) => readings.map((term) => guess(term, { forms: [form], readings: [term] }))),
  ].filter(({ term }) => term);

  const bare = word.replace(ASIDE, '').trim();
  const affix = /^[~〜-]/.test(bare) ? 'suffix' : /[~〜-]$/.test(bare) ? 'prefix' : null;
  return { guesses, hints: [...readingsWithin(word), ...terms.slice(1)], affix };
}
