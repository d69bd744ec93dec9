// The sentences that the splitter learns from.
/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { Token } from '../furigana/tokenizer.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { Exercise } from './learnCosts.js' */
import _ from 'lodash';
import { isEverydayWord } from '../../../src/core/dictionary/entry.js';
import { withWordHints } from '../../../src/core/reading/wordHints.js';
import { readByFurigana, toPassage } from '../../../src/core/split/passage.js';
import { hasKanji, plainText } from '../../../src/core/text/markup.js';
import { toSegments } from '../furigana/annotate.js';
import { correctWithJmdict } from '../furigana/correctWithJmdict.js';
import { buildLexicon } from '../furigana/lexicon.js';
import { readCounts } from '../furigana/readCounts.js';
import { faultFinder } from './findFaults.js';

/**
 * It is made when it is studied, since all of them at once would take much memory.
 * @typedef {{ text: string, make: () => Exercise, isEasy?: boolean, isKey?: boolean }} Source
 */

export const EASY_LEVELS = ['N5', 'N4'];

/** No list has every name. */
const UNKNOWN_NAMES_ONE_IN = 5;
const LONGEST_EXAMPLE = 25;
/** The tokenizer is not believed about a word that it misreads this often in our own sentences. */
const MOST_MISREAD = 0.1;

/** @param {Segment[]} segments @param {Token[]} tokens @param {boolean} isOurs @returns {Exercise} */
export function exerciseOf(segments, tokens, isOurs) {
  const passage = toPassage(segments);
  return { passage, faultOf: faultFinder(passage, tokens, isOurs) };
}

/** @param {Pick<LoadedContent, 'course' | 'grammar' | 'tokenize'>} content @returns {{ segments: Segment[], tokens: Token[], isEasy: boolean }[]} */
export function ourSentences({ course, grammar, tokenize }) {
  return [
    ...course.words.map(({ words, id, level }) => ({ segments: withWordHints(words, id), level })),
    ...course.phrases.map(({ words }) => ({ segments: withWordHints(words), level: 'N5' })),
    ...grammar.points.flatMap(({ sentences, level }) =>
      sentences.map(({ words }) => ({ segments: withWordHints(words), level })),
    ),
  ].map(({ segments, level }) => ({
    segments,
    tokens: tokenize(toPassage(segments).written),
    isEasy: EASY_LEVELS.includes(level),
  }));
}

/** @param {ReturnType<typeof ourSentences>} sentences @returns {Source[]} */
export const ourSources = (sentences) =>
  sentences.map(({ segments, tokens, isEasy }) => ({
    text: plainText(segments),
    make: () => exerciseOf(segments, tokens, true),
    isEasy,
  }));

/** @param {ReturnType<typeof import('./splittingSentences.js').splittingSentences>} sentences @returns {Source[]} */
export const writtenSources = (sentences) =>
  sentences.map(({ segments, known, isFilled, isKey }, at) => {
    const passage = toPassage(segments);
    // The tokenizer is no judge of such sentences.
    const exercise = { passage, faultOf: faultFinder(passage, [], true, known) };
    const hidesNames =
      isFilled && at % UNKNOWN_NAMES_ONE_IN === 0 && known.some(({ ids }) => ids[0] === null);
    /** @type {Exercise['isHidden']} */
    const isHidden = ({ name }) => hidesNames && name !== null;
    return { text: passage.written, make: () => ({ ...exercise, isHidden }), isKey };
  });

/** Each is a spelling and then the tokenizer's reading of it: 今こん, 日本にっぽん. @param {ReturnType<typeof ourSentences>} sentences */
export function misreadSpellings(sentences) {
  const verdicts = sentences.flatMap(({ segments, tokens }) => {
    const passage = toPassage(segments);
    let end = 0;
    return tokens.flatMap(({ text, reading }) => {
      const written = readByFurigana(passage, end, (end += text.length));
      return written && hasKanji(text)
        ? { text: text + reading, isWrong: Number(written !== reading) }
        : [];
    });
  });
  const groups = [...Map.groupBy(verdicts, ({ text }) => text)];
  return new Set(
    groups.filter(([, uses]) => _.meanBy(uses, 'isWrong') > MOST_MISREAD).map(([text]) => text),
  );
}

/**
 * JMdict's examples. Each names the entry of one word, and the tokenizer speaks for the rest.
 * Those that were picked for a rare word would make rare words seem common.
 * @param {LoadedContent} content @param {Set<string>} misread
 * @returns {Source[]}
 */
export function exampleSources({ entries, tokenize }, misread) {
  const lexicon = buildLexicon(entries);
  const links = entries.flatMap((entry) =>
    entry.sentences.map(({ text, form }) => ({ text, form, entryId: entry.id, entry })),
  );
  return [...Map.groupBy(links, ({ text }) => text)]
    .filter(
      ([text, linked]) =>
        linked.some(({ entry }) => isEverydayWord(entry)) &&
        text.length <= LONGEST_EXAMPLE &&
        toPassage([{ text }]).written.length === text.length,
    )
    .map(([text, linked]) => ({
      text,
      make() {
        const tokens = tokenize(text);
        const read = correctWithJmdict(readCounts(tokens), lexicon, linked).map((token) =>
          !token.settled && misread.has(token.text + token.reading)
            ? { ...token, reading: null }
            : token,
        );
        const pins = linked
          .filter(({ entry }) => isEverydayWord(entry) || entry.senses[0].pos[0] !== 'exp')
          .filter(({ form }) => text.split(form).length === 2 && !/^\p{Nd}/u.test(form))
          .map(({ form, entryId }) => ({ at: text.indexOf(form), text: form, id: entryId }));
        return exerciseOf([{ text: '', pins }, ...toSegments(read)], tokens, false);
      },
    }));
}
