// Our longer texts have the prose and dialogue that single sentences lack.
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { Source } from './exercises.js' */
import _ from 'lodash';
import { parseExamText } from '../../../src/core/exams/examText.js';
import { blocksOf } from '../../../src/core/reading/blocks.js';
import { checkedSegments } from '../../../src/core/reading/wordHints.js';
import { toPassage } from '../../../src/core/split/passage.js';
import { ENDS_NUMBER } from '../../../src/core/split/pieces.js';
import { plainText } from '../../../src/core/text/markup.js';
import { ALL_PAPERS, readExam } from '../exams/readExams.js';
import { readTaps, tapsFor } from '../readings/checkedTaps.js';
import { readReadings } from '../readings/readReadings.js';
import { EASY_LEVELS, exerciseOf } from './exercises.js';

/** The practice texts, in which the entry of every word was checked. @param {LoadedContent} content @returns {Source[]} */
export function textSources({ contentDir, entries, tokenize }) {
  const ids = new Set(_.map(entries, 'id'));
  return readReadings(contentDir).flatMap(({ id, level, title, paragraphs }) => {
    const taps = readTaps(contentDir, id);
    return [title, ..._.map(paragraphs, 'markup')].flatMap((markup) => {
      // A count is one tap, but two pieces.
      const pins = tapsFor(markup, taps)?.filter(
        (pin) => !ENDS_NUMBER.test(pin.text[0]) && (pin.id === null || ids.has(pin.id)),
      );
      return blocksOf(checkedSegments(markup, pins)).map(({ segments }) => ({
        text: plainText(segments),
        make: () => exerciseOf(segments, tokenize(toPassage(segments).written), true),
        isEasy: EASY_LEVELS.includes(level),
      }));
    });
  });
}

const SENTENCE = /[^。？！\n|]+[。？！]?/g;

/**
 * The exams' sentences in which the writer gave a reading, as they do where the tokenizer goes wrong.
 * @param {LoadedContent} content
 * @returns {Source[]}
 */
export const examSources = ({ contentDir, tokenize }) =>
  ALL_PAPERS.flatMap((paper) => readExam(contentDir, paper))
    .flatMap(({ lines }) => lines.flatMap(({ japanese }) => japanese.match(SENTENCE) ?? []))
    .filter((markup) => markup.includes('[') && !markup.includes('（'))
    .map((markup) => ({
      text: markup,
      make() {
        const segments = parseExamText(markup.replaceAll(' ', ''));
        return exerciseOf(segments, tokenize(toPassage(segments).written), false);
      },
    }));
