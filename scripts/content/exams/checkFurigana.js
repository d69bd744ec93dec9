/** @import { QuestionSet } from '../../../src/core/exams/paper.js' */
/** @import { Tokenize } from '../furigana/tokenizer.js' */
/** @import { JmdictEntry } from '../sources/readJmdict.js' */
import _ from 'lodash';
import { parseExamText } from '../../../src/core/exams/examText.js';
import { fitReading } from '../../../src/core/text/fitReading.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji, KANJI, plainText } from '../../../src/core/text/markup.js';
import { readingJudge, unvoiced } from '../checks/course/allowedReadings.js';
import { reads } from '../headword.js';

const RUNS = new RegExp(`[${KANJI}]+`, 'gu');

/** Every text of a set that has furigana. A wrong spelling has no reading. @param {QuestionSet} set */
export const readTextsOf = ({ type, scene, lines, questions }) =>
  [
    ..._.map(_.compact([scene, ...lines]), 'markup'),
    ...questions.flatMap(({ prompt, solution, options }) => [
      solution ?? prompt.markup,
      ...(type === 'spelling' ? [] : options),
    ]),
  ].map(parseExamText);

/**
 * Finds each kanji that has no furigana, or has one that is neither JMdict's nor a name's.
 * @param {JmdictEntry[]} entries @param {Tokenize} tokenize
 * @returns {(set: QuestionSet) => string[]}
 */
export function furiganaChecker(entries, tokenize) {
  const isWord = readingJudge(entries);
  const byRun = Map.groupBy(
    entries.flatMap(({ spellings, readings }) =>
      spellings.flatMap(({ text }) =>
        (text.match(RUNS) ?? []).map((run) => ({ run, text, readings })),
      ),
    ),
    ({ run }) => run,
  );
  /** Whether some word has this run of kanji, so read: 降(ふ) in 降る. @param {string} run @param {string} reading */
  const isStem = (run, reading) =>
    (byRun.get(run) ?? []).some(({ text, readings }) =>
      readings.some(
        (kana) =>
          reads(kana, text) &&
          _.some(fitReading(text, toHiragana(kana.text)), { text: run, reading }),
      ),
    );
  /** @param {string} run @param {string} reading */
  const isName = (run, reading) =>
    ['', 'さん'].some((title) => {
      const [{ text, pos, reading: sound }] = tokenize(run + title);
      return text === run && pos.includes('固有名詞') && sound === reading;
    });
  const isAllowed = _.memoize(
    (/** @type {string} */ run, /** @type {string} */ reading) =>
      // JMdict has few counts in digits. The app's own rules for numbers read those.
      /^[0-9０-９]/.test(run) ||
      [reading, unvoiced(reading)].some((kana) => isWord(run, kana) || isStem(run, kana)) ||
      isName(run, reading),
    (run, reading) => `${run} ${reading}`,
  );

  return (set) =>
    readTextsOf(set).flatMap((segments) => {
      const where = `in ${plainText(segments).slice(0, 12)}…`;
      return segments.flatMap(({ text, reading }) => {
        if (/[[\]^]/.test(text)) return `a bracket or ^ is out of place ${where}`;
        if (!reading) return hasKanji(text) ? `a kanji of "${text}" has no furigana` : [];
        return isAllowed(text, reading)
          ? []
          : `JMdict does not read ${text} as ${reading} ${where}`;
      });
    });
}
