/** @import { ExamSegment } from '../../../src/core/exams/examText.js' */
/** @import { TypeName } from '../../../src/core/exams/questionTypes.js' */
/** @import { AskRow } from './readExams.js' */
import _ from 'lodash';
import { GAP, parseExamText, withoutMarkup } from '../../../src/core/exams/examText.js';
import { fitReading } from '../../../src/core/text/fitReading.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { plainText } from '../../../src/core/text/markup.js';
import { faultAt } from '../course/readTable.js';

/**
 * @typedef {ReturnType<typeof import('./furigana.js').furiganaMaker>} Read
 * @typedef {{ prompt: ExamSegment[], solution?: ExamSegment[], options: ExamSegment[][] }} Composed The right option is the first.
 * @typedef {(ask: AskRow, read: Read) => Composed} Composer
 */

const STAR = '★';

/** @param {ExamSegment[]} segments */
const marked = (segments) => segments.map((segment) => ({ ...segment, marked: true }));
/** @param {ExamSegment[]} segments */
const bare = (segments) => segments.map((segment) => ({ ...segment, isBare: true }));

/** The text on each side of the braces, and in them. @param {AskRow} ask @param {Read} read @param {string} [filling] */
function around({ japanese, place }, read, filling) {
  const [, before, inside, after] = /^([^{}]*)\{([^{}]*)\}([^{}]*)$/.exec(japanese) ?? [];
  if (before === undefined || Boolean(inside) === Boolean(filling)) {
    throw faultAt(place, filling ? 'expected one gap, {}.' : 'expected one {word}.');
  }
  const [left, middle, right] = [before, filling ?? inside, after].map(withoutMarkup);
  const head = read(before, { after: middle + right });
  const tail = read(after, { before: left + middle });
  return {
    word: middle,
    context: { before: left, after: right },
    holding: (/** @type {ExamSegment[]} */ segments) => [...head, ...segments, ...tail],
  };
}

/** @param {string} word @param {string} kana @param {string} place */
function readAs(word, kana, place) {
  const segments = fitReading(word, toHiragana(kana));
  if (!segments) throw faultAt(place, `${word} cannot be read as ${kana}.`);
  return marked(segments);
}

/** @type {Composer} */
function withGap(ask, read) {
  const { context, holding } = around(ask, read, ask.options[0]);
  const options = ask.options.map((option) => read(option, context));
  return { prompt: holding([{ text: GAP }]), solution: holding(marked(options[0])), options };
}

/** @type {Composer} */
const asWritten = ({ japanese, options }, read) => ({
  prompt: read(japanese),
  options: options.map((option) => read(option)),
});

/** @type {Partial<Record<TypeName, Composer>>} */
const COMPOSERS = {
  context: withGap,
  formation: withGap,
  grammar: withGap,
  expression: withGap,

  kanjiUse(ask, read) {
    const { options, ...rest } = withGap(ask, read);
    return { ...rest, options: options.map(bare) };
  },

  reading(ask, read) {
    const { word, holding } = around(ask, read);
    const asked = readAs(word, ask.options[0], ask.place);
    const options = ask.options.map(parseExamText);
    return { prompt: holding(bare(asked)), solution: holding(asked), options };
  },

  spelling(ask, read) {
    const { word, holding } = around(ask, read);
    const options = ask.options.map((option) => [{ text: withoutMarkup(option) }]);
    const spelt = plainText(options[0]);
    // Katakana stand for hiragana only by ear: テーブル is asked as てえぶる.
    const answer = /^[ァ-ヺー]+$/.test(spelt) ? marked(options[0]) : readAs(spelt, word, ask.place);
    return { prompt: holding(marked([{ text: word }])), solution: holding(answer), options };
  },

  order(ask, read) {
    const starred = ask.options.findIndex((piece) => piece.startsWith(STAR));
    if (starred < 0) throw faultAt(ask.place, `put ${STAR} before the piece that is asked.`);
    const texts = ask.options.map((piece) => piece.replace(STAR, '').trim());
    const { context, holding } = around(ask, read, texts.join(''));
    const pieces = texts.map((piece, at) =>
      read(piece, {
        before: context.before + withoutMarkup(texts.slice(0, at).join('')),
        after: withoutMarkup(texts.slice(at + 1).join('')) + context.after,
      }),
    );
    /** @param {ExamSegment[][]} parts */
    const spaced = (parts) => parts.flatMap((part) => [{ text: ' ' }, ...part]).slice(1);
    const blanks = texts.map((_text, at) => [{ text: at === starred ? `＿${STAR}＿` : '＿＿' }]);
    return {
      prompt: holding(spaced(blanks)),
      solution: holding(
        spaced(pieces.map((piece, at) => (at === starred ? marked(piece) : piece))),
      ),
      options: [pieces[starred], ..._.without(pieces, pieces[starred])],
    };
  },
};

/**
 * What a question prints and what its answer shows, with furigana.
 * @param {TypeName} type @param {AskRow} ask @param {Read} read
 */
export const composeQuestion = (type, ask, read) => (COMPOSERS[type] ?? asWritten)(ask, read);
