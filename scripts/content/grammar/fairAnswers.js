/** @import { Token, Tokenize } from '../furigana/tokenizer.js' */
/** @import { CourseSentence } from './readGrammar.js' */
import _ from 'lodash';
import { formsOf, spellingsOf } from '../../../src/core/conjugation/forms.js';
import { gapOf, segmentsOf } from '../../../src/core/grammar/point.js';
import { VERB_CLASSES } from '../../../src/core/search/conjugations.js';
import { chainsOf } from '../../../src/core/search/deinflect.js';
import { hepburnOf, toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji, kanaText, plainText } from '../../../src/core/text/markup.js';

/** The rows of a word's table whose plain and polite forms can stand for each other. */
const ROWS = ['Present', 'Negative', 'Past', 'Past negative', 'Volitional'];

/** What may follow a plain or a polite ending alike, up to the end of its clause. */
const PARTICLE = '(?:よね|よ|ね|か|から|が|けど|けれど|けれども)';
const ENDS_THE_CLAUSE = new RegExp(`^(?:(?:よね|よ|ね|か)?[。？！」]|${PARTICLE}[、。]|$)`);
const VERB_ENDING = /(?:ます|ました|ません(?:でした)?|ない)$/;
const LAST_PARTICLE = new RegExp(`${PARTICLE}$`);

/** Spellings that are the same words, wherever they stand. @type {[RegExp, string][]} */
const SWAPS = [
  [/では(?=な[いかく]|ありま|いけ|だめ)/, 'じゃ'],
  [/じゃ(?=な[いかく]|ありま|いけ|だめ)/, 'では'],
  [/ては(?=な[らり]|いけ|だめ)/, 'ちゃ'],
  [/(?<=[てで])い(?=ま[すせし]|(?:る|た|ない|なかった)$)/, ''],
];

/** And these, at the end of a clause. @type {[RegExp, string][]} */
const FINAL_SWAPS = [
  [/(?<!ます|ません)でしょう$/, 'だろう'],
  [/だろう$/, 'でしょう'],
];

/** @param {string[]} answers @param {[RegExp, string][]} swaps */
const withSwaps = (answers, swaps) =>
  swaps.reduce((all, [from, to]) => _.union(all, _.invokeMap(all, 'replace', from, to)), answers);

/** JMdict's classes for a word that the tokenizer found. @param {Token} token */
function classesOf({ base, pos, inflection = '' }) {
  // The tokenizer takes による for a particle.
  if (pos.endsWith('連語') && base.endsWith('る')) return ['v5r'];
  if (/^形容詞|・タイ/.test(inflection)) return ['adj-i', 'adj-ix'];
  if (/^[ある有在]+$/.test(base)) return ['v5r-i'];
  if (inflection.startsWith('一段')) return ['v1'];
  if (inflection.startsWith('カ変')) return ['vk'];
  if (inflection.startsWith('サ変')) return ['vs-i'];
  if (inflection.includes('ラ行特殊')) return ['v5aru'];
  if (inflection.includes('カ行促音便')) return ['v5k-s'];
  // After a noun or a particle comes だ, or the negative of ある.
  return inflection.startsWith('五段')
    ? [`v5${hepburnOf(base.slice(-1))?.[0]}`]
    : ['adj-na', 'v5r-i'];
}

/** A text's last word with its endings, and the classes by which it may conjugate. @param {Token[]} tokens */
function lastWord(tokens) {
  const isEnding = (/** @type {Token} */ { pos, base }) =>
    pos.startsWith('助動詞') && /^(?:ます|ん|です|だ|た|う|ない)$/.test(base);
  const at = _.findLastIndex(tokens, (token) => !isEnding(token));
  if (at < 0) return { kana: '', classes: [] };
  const head = tokens[at];
  const classes = [...classesOf(head), ...(/^[な無]い$/.test(head.base) ? ['v5r-i'] : [])];
  // After a noun, it is だ that conjugates.
  const word = tokens.slice(classes.includes('adj-na') ? at + 1 : at);
  return { kana: word.map(({ reading, text }) => reading ?? text).join(''), classes };
}

/** An answer with the kanji of the cue, since よんだ could be 呼んだ too. @param {string} kana @param {string} cue */
function spelledLike(kana, cue) {
  const [first] = cue ? segmentsOf(cue) : [];
  const sound = first ? toHiragana(kanaText([first])) : '';
  return sound && kana.startsWith(sound) ? plainText([first]) + kana.slice(sound.length) : kana;
}

/** A clause in kana, with its last word in every style. @param {string} kana @param {string[]} classes */
function inEveryStyle(kana, classes) {
  const guesses = chainsOf(kana).filter(({ word }) => !hasKanji(word));
  return classes.flatMap((wordClass) => {
    // The shortest word first, or たべませんでした would be the past of たべませんでしる.
    const words = _.map(_.filter(guesses, { wordClass }), 'word');
    const texts = _.sortBy(kana.endsWith('ます') ? words : [kana, ...words], 'length').filter(
      // Only ある is of its class, or だった would be the past of だる.
      (text) => wordClass !== 'v5r-i' || text.endsWith('ある'),
    );
    const rows = texts.flatMap((text) =>
      ROWS.map((row) =>
        _.filter(formsOf({ text, wordClass }), { row }).flatMap((form) =>
          spellingsOf({ text, wordClass }, form),
        ),
      ),
    );
    return rows.find((spellings) => spellings.includes(kana)) ?? [];
  });
}

/**
 * An answer in the other style too, where it ends a clause: ありません for ないです, 行く for 行きます.
 * @param {{ written: string, kana: string }} answer @param {CourseSentence} sentence @param {Tokenize} tokenize
 */
function restyled({ written, kana }, { words, cue }, tokenize) {
  const segments = words.flat();
  const before = _.takeWhile(segments, ({ marked }) => !marked);
  const after = plainText(_.takeRightWhile(segments, ({ marked }) => !marked));
  if (!ENDS_THE_CLAUSE.test(after)) return [kana];

  const particle = kana.match(LAST_PARTICLE)?.[0] ?? '';
  const bare = (/** @type {string} */ text) => text.slice(0, text.length - particle.length);
  const lead = toHiragana(kanaText(before));
  const isGuess = /(?:でしょう|だろう)$/.test(bare(kana));
  const lastOf = (/** @type {string} */ text) => lastWord(tokenize(plainText(before) + text));
  const own = lastOf(plainText(gapOf(words)));
  const asCue = lastOf(spelledLike(bare(written), cue));
  const last = asCue.kana === bare(kana) ? asCue : lastOf(bare(written));
  // An answer that ends as the gap does conjugates as it does: もんだ like ものだ, and not like もむ.
  const isAlike = own.kana.endsWith('だ')
    ? bare(kana).endsWith(own.kana)
    : own.kana !== '' && own.kana === last.kana;
  const { classes } = isAlike ? own : last;
  const found = isGuess ? [] : inEveryStyle(lead + bare(kana), classes);
  // The tokenizer misreads some words in kana. A fair answer that is refused is the worse fault.
  const isMisread = !found.length && VERB_ENDING.test(bare(kana));
  const clauses = isMisread ? inEveryStyle(lead + bare(kana), VERB_CLASSES) : found;
  const endings = clauses.flatMap((clause) =>
    clause.startsWith(lead) ? clause.slice(lead.length) : [],
  );
  return withSwaps([bare(kana), ..._.compact(endings)], FINAL_SWAPS)
    .filter((ending) => !(/(?<!ん)だ$/.test(ending) && (particle + after).match(/^か(?!ら)/)))
    .map((ending) => ending + particle)
    .concat(kana);
}

/**
 * All that a card accepts for its gap, and all that it calls near, in hiragana. What the lesson
 * lists comes before what is derived.
 * @param {CourseSentence} sentence @param {Tokenize} tokenize
 */
export function fairAnswers(sentence, tokenize) {
  const gap = gapOf(sentence.words);
  const listed = (/** @type {string[]} */ answers) =>
    answers.map((answer) => ({ written: answer, kana: toHiragana(answer) }));
  const right = [
    { written: plainText(gap), kana: toHiragana(kanaText(gap)) },
    ...listed(sentence.also),
  ];
  const near = listed(sentence.near);
  /** @param {typeof right} answers */
  const widened = (answers) =>
    withSwaps(
      _.union(_.map(answers, 'kana'), ...answers.map((one) => restyled(one, sentence, tokenize))),
      SWAPS,
    );
  // To copy the cue is not to make the form that the card asks for.
  const cue = toHiragana(kanaText(segmentsOf(sentence.cue)));
  const styles = widened(right);
  const fair = _.union(_.map(right, 'kana'), _.difference(styles, _.map(near, 'kana'), [cue]));
  // A style of the answer is not restyled again: in kana, 寝る could be taken for 練る.
  const others = near.filter(({ kana }) => !styles.includes(kana));
  return { fair, near: _.difference(_.union(_.map(near, 'kana'), widened(others), styles), fair) };
}
