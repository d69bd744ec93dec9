// Answers are listed in kana, which the tokenizer often misreads. So a word is conjugated only if
// the course or the sentence has it, and the app's own rules lead from it back to the answer.
/** @import { Conjugable } from '../../../src/core/conjugation/conjugate.js' */
/** @import { Tokenize } from '../furigana/tokenizer.js' */
import _ from 'lodash';
import { conjugate } from '../../../src/core/conjugation/conjugate.js';
import { formsOf, spellingsOf } from '../../../src/core/conjugation/forms.js';
import { VERB_CLASSES } from '../../../src/core/search/conjugations.js';
import { chainsOf } from '../../../src/core/search/deinflect.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji } from '../../../src/core/text/markup.js';
import { textOf } from '../furigana/tokenizer.js';
import { lastConjugable } from './lastConjugable.js';

/**
 * A clause up to the end of its last word.
 * @typedef {object} Clause
 * @property {string} kana
 * @property {number} gapAt Where the gap begins in the kana.
 * @property {boolean} opensWord Whether a word begins with the gap.
 * @property {string} written With as many kanji as are known.
 * @property {string[]} nearby Texts in kanji whose last verb it may share: the gap and the cue.
 *
 * @typedef {{ row: string, wordClass: string, spellings: string[] }} Styles The plain one is first.
 * @typedef {ReturnType<typeof styleFinder>} FindStyles
 */

/** The rows of a word's table whose plain and polite forms can stand for each other. */
const ROWS = ['Present', 'Negative', 'Past', 'Past negative', 'Volitional'];
const CLASSES = [...VERB_CLASSES, 'adj-i', 'adj-ix'];

/** What answers end in, but no word lesson lists. Before ない, the nouns look like verbs. */
const UNLISTED = {
  v5u: ['てしまう', 'でしまう', 'ちゃう', 'じゃう', 'ちまう', 'めにあう'],
  'v5k-s': ['ていく', 'でいく', 'ゆく'],
  v5k: ['ておく', 'でおく'],
  v5r: ['ておる', 'がおる', 'たまる'],
  v5t: ['はなつ'],
  v1: [
    'ている',
    'でいる',
    'てる',
    'かねる',
    'しかいる',
    'ずにはいる',
    'ないではいる',
    'できる',
    'しいる',
    'をえる',
  ],
  'adj-ix': ['いい', 'よい'],
  n: [
    'わけ',
    'しか',
    'ほか',
    'っこ',
    'このうえ',
    'そうい',
    'なんて',
    'さしつかえ',
    'ことさえ',
    'ことが',
    'いがい',
    'いみ',
    'きわまり',
    'ためし',
    'もんだい',
  ],
};
const UNLISTED_KEYS = _.flatMap(UNLISTED, (texts, code) => texts.map((text) => `${code} ${text}`));

const POLITE_VERB = /ま(?:す|した|せん|せんでした|しょう)$/;
const NEGATIVE = /な(?:い|かった)(?:です)?$/;
const NEGATIVE_OF_ARU = /ありません(?:でした)?$/;
/** After these, ない is the negative of ある. */
const BEFORE_ARU = /(?:[がはもにでく]|じゃ|しか|ほか|など|なんて|なんか|より|すら|さえ|ったら)$/;
const COPULA = /(?:だ|です|だった|(?<!ません)でした)$/;
/** A guess has its own pair of styles, and ござる has no plain one. */
const ONE_STYLE = /(?:でしょう|だろう|であろう|ござ(?:る|いま.+))$/;
/** Slurred speech takes です, but has no form with ません. */
const SLURRED = /(?:っきゃ|[かまな]ん)な(?:い|かった)(?:です)?$/;
/** Dictionaries list these as adjectives, but their ない still turns into ません. */
const SET_NEGATIVE = /(?:[がもは]|たまら|をえ)ない$/;
const MITAI = /みたい(?:です)?$/;
/** Only an ichidan verb has such a stem before ます or ない. */
const ICHIDAN = /[えけげせてねべめれ]る$/;
/** A shorter word ends many kana by chance: しまつ is no form of 待つ. */
const SURE_LENGTH = 3;
/** A word that begins like a particle may be one and a shorter word: になった is seldom 担った. */
const PARTICLE_FIRST = /^[はがもにでとをか]/;

/** The row of a word's table that has these kana, if one does. @param {Conjugable} word @param {string} kana @returns {Styles | undefined} */
function rowWith(word, kana) {
  const forms = formsOf(word);
  for (const row of ROWS) {
    const spellings = _.filter(forms, { row }).flatMap((form) => spellingsOf(word, form));
    if (spellings.includes(kana)) return { row, wordClass: word.wordClass, spellings };
  }
  return undefined;
}

/** @param {string} kana @returns {Styles} */
function copulaStyles(kana) {
  const isPast = kana.endsWith('た');
  const endings = isPast ? ['だった', 'でした'] : ['だ', 'です'];
  const spellings = endings.map((ending) => kana.replace(COPULA, ending));
  return { row: isPast ? 'Past' : 'Present', wordClass: 'cop', spellings };
}

/** ある is the one verb whose negative has none of its letters. @param {string} kana */
const aruStyles = (kana) =>
  rowWith(
    { text: kana.replace(NEGATIVE_OF_ARU, 'ない').replace(NEGATIVE, 'ある'), wordClass: 'v5r-i' },
    kana,
  );

/** Whether a word would begin within a particle, as ていく in っていった and する in すらない. @param {Clause} clause @param {number} start */
const beginsInParticle = ({ kana, gapAt, opensWord }, start) =>
  kana.startsWith('すらな', start) ||
  (opensWord && start === gapAt + 1 && kana.startsWith('って', gapAt));

/** Whatever a ない belongs to, です may follow it. @param {string} kana */
function naiStyles(kana) {
  const styles = rowWith({ text: kana.replace(NEGATIVE, 'ない'), wordClass: 'adj-i' }, kana);
  return styles && { ...styles, spellings: styles.spellings.filter((one) => NEGATIVE.test(one)) };
}

/**
 * Makes a function that gives a clause with its last word in every style. It gives nothing where
 * that word does not conjugate, or is in doubt.
 * @param {{ reading: string, pos: string[] }[]} words The course's, the commonest first.
 * @param {Tokenize} tokenize
 */
export function styleFinder(words, tokenize) {
  const keys = words.flatMap(({ reading, pos }) =>
    pos.map((code) => `${code} ${toHiragana(reading)}`),
  );
  const known = _.without(_.union(UNLISTED_KEYS, keys), 'adj-i ない');
  const ranks = new Map(known.map((key, rank) => [key, rank]));
  /** The longest known word of this class that ends a text. @param {string} text @param {string} wordClass */
  const knownEnd = (text, wordClass) =>
    _.range(text.length - 1)
      .map((from) => text.slice(from))
      .find((end) => ranks.has(`${wordClass} ${end}`)) ?? '';
  const wordsIn = _.memoize((/** @type {string} */ text) => {
    const word = lastConjugable(tokenize(text));
    const causative = word && conjugate(word, [{ name: 'causative', becomes: 'v5s' }]);
    return _.compact([word, causative && { text: causative, wordClass: 'v5s' }]);
  });

  /** What speaks for a word as a clause's last, if anything does. @param {Conjugable} word @param {Clause} clause */
  function weigh({ text, wordClass }, { kana, gapAt, written, nearby }) {
    /** @param {string[]} sources */
    const endIn = (sources) =>
      sources.flatMap(wordsIn).find((one) => one.wordClass === wordClass && text.endsWith(one.text))
        ?.text ?? '';
    const own = endIn(nearby);
    const listed = wordClass === 'vs-s' ? '' : knownEnd(text, wordClass);
    const real = listed || (wordClass === 'v1' && text.match(ICHIDAN)?.[0]) || '';
    const read = real || wordClass === 'adj-i' ? endIn([written]) : '';
    const rank = ranks.get(`${wordClass} ${listed}`) ?? Infinity;
    const isGiven = own !== '' || rank < UNLISTED_KEYS.length;
    const isSeen = isGiven || read !== '';
    const isLikely =
      POLITE_VERB.test(kana) ||
      (/^v(?:5|s-i)/.test(wordClass) && NEGATIVE.test(kana)) ||
      (wordClass.startsWith('v') && listed.length >= SURE_LENGTH && !/(?:だった|そう)$/.test(kana));
    const end = _.maxBy([own, read, isSeen || isLikely ? real : ''], 'length');
    if (!end) return [];
    const start = text.length - end.length;
    if (start < gapAt && !isGiven) return [];
    const place = start + (!isSeen && PARTICLE_FIRST.test(end) ? 1.5 : 0);
    return { text, wordClass, start, place, rank: own ? -1 : rank, isOwn: own !== '', isSeen };
  }

  /** Whether a noun covers what looks like a verb, as in もんだいない and しまつ. @param {string} kana @param {{ wordClass: string, start: number, isOwn: boolean }} verb */
  function endsInNoun(kana, { wordClass, start, isOwn }) {
    const stem = kana.replace(NEGATIVE, '');
    const noun = knownEnd(stem.replace(/です$/, ''), 'n');
    const reach = start - stem.lastIndexOf(noun);
    if (!noun || POLITE_VERB.test(kana)) return false;
    if (stem !== kana && UNLISTED.n.includes(noun)) return reach >= 0;
    if (wordClass === 'adj-i')
      return reach >= 0 && !isOwn && !/(?:な|た)い(?:です)?$|かった/.test(kana);
    if (stem === kana || wordClass.startsWith('v5')) return reach > 0 && !isOwn;
    return (
      wordClass === 'v1' && start === stem.length - 1 && (!isOwn || noun.length >= SURE_LENGTH)
    );
  }

  /** The tokens of a clause before its last few kana, if a word ends there. @param {Clause} clause @param {number} length */
  function tokensBefore({ written }, length) {
    const tokens = tokenize(written);
    const count = _.range(tokens.length).find((at) => textOf(tokens.slice(at)).length === length);
    return tokens.slice(0, count ?? 0);
  }

  /** @param {Clause} clause */
  function wordStyles(clause) {
    const { kana } = clause;
    const isPolite = POLITE_VERB.test(kana) || /で(?:す|した)$/.test(kana);
    const guesses = [...CLASSES.map((wordClass) => ({ word: kana, wordClass })), ...chainsOf(kana)]
      .filter(({ word, wordClass }) => CLASSES.includes(wordClass) && !hasKanji(word))
      .flatMap(({ word, wordClass }) => weigh({ text: word, wordClass }, clause));
    const readings = _.sortBy(guesses, 'place', 'rank').flatMap((guess) => {
      const styles = !endsInNoun(kana, guess) && rowWith(guess, kana);
      if (!styles || (isPolite && styles.spellings[0] === kana)) return [];
      if (guess.wordClass === 'adj-i' && SET_NEGATIVE.test(guess.text)) return [];
      if (!guess.isOwn && beginsInParticle(clause, guess.start)) return [];
      // These are mostly something else: the explaining んだ, and words such as さいこう.
      const isAmbiguous = kana.endsWith('んだ') || (styles.row === 'Volitional' && !isPolite);
      return !isAmbiguous || (guess.isOwn && guess.wordClass !== 'adj-i')
        ? { ...guess, styles }
        : [];
    });
    const [best] = readings;
    if (!best || best.rank < UNLISTED_KEYS.length) return best?.styles;
    // いった is as much 言った as 行った, so only the forms that the two share are sure.
    const rivals = readings.filter(({ start, rank }) => start === best.start && rank < Infinity);
    if (best.isSeen && best === _.minBy(rivals, 'rank')) return best.styles;
    const spellings = _.intersection(
      best.styles.spellings,
      ...rivals.map((one) => one.styles.spellings),
    );
    return spellings[0] === best.styles.spellings[0] ? { ...best.styles, spellings } : undefined;
  }

  /** A clause that ends in no known verb or adjective. @param {Clause} clause */
  function endingStyles(clause) {
    const { kana } = clause;
    const stem = kana.replace(NEGATIVE, '');
    if (stem === kana) return isCopula(clause) ? copulaStyles(kana) : undefined;
    if (BEFORE_ARU.test(stem)) return aruStyles(kana);
    const last = tokensBefore(clause, kana.length - stem.length).at(-1);
    const noun = knownEnd(stem, 'n');
    const isNoun = UNLISTED.n.includes(noun) || (noun !== '' && !last?.pos.startsWith('動詞'));
    return isNoun && !stem.endsWith('ん') ? aruStyles(kana) : naiStyles(kana);
  }

  /** After an adjective, たい or た, です only makes it polite. @param {Clause} clause */
  function isCopula(clause) {
    const { kana } = clause;
    if (!COPULA.test(kana) || knownEnd(kana, 'adj-na')) return false;
    if (!kana.endsWith('です')) return true;
    const inflection = tokensBefore(clause, 'です'.length).at(-1)?.inflection ?? '';
    return !/^(?:形容詞.*|特殊・タイ?),基本形/.test(inflection);
  }

  /** The tokenizer confuses 飲みたい, "want to drink", with 夢みたい, "like a dream". @param {Clause} clause */
  function mitaiStyles({ kana, gapAt, written }) {
    const stem = kana.slice(gapAt).replace(MITAI, '');
    const isWish =
      !MITAI.test(written) ||
      /[てでがを]$/.test(kana.replace(MITAI, '')) ||
      ranks.has(`v5m ${stem.replace(/^[がを]/, '')}む`);
    if (isWish) return rowWith({ text: kana.replace(/です$/, ''), wordClass: 'adj-i' }, kana);
    return COPULA.test(kana) ? copulaStyles(kana) : undefined;
  }

  /** @param {Clause} clause @returns {Styles | undefined} */
  return function findStyles(clause) {
    if (ONE_STYLE.test(clause.kana)) return undefined;
    if (SLURRED.test(clause.kana)) return naiStyles(clause.kana);
    if (NEGATIVE_OF_ARU.test(clause.kana)) return aruStyles(clause.kana);
    if (MITAI.test(clause.kana.slice(clause.gapAt))) return mitaiStyles(clause);
    return wordStyles(clause) ?? endingStyles(clause);
  };
}
