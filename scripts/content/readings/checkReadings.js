/** @import { JmdictEntry } from '../sources/readJmdict.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { readingJudge } from '../checks/course/allowedReadings.js';
import { sentenceFaults } from '../checks/course/checkSentence.js';
import { readTaps, tapsFor } from './checkedTaps.js';
import { readReadings } from './readReadings.js';

/** A text needs a few words of its own subject, which a tap explains. No word is above N1. */
const LEAST_PERCENT_AT_LEVEL = 85;

/**
 * Checks every furigana of the practice texts against JMdict, their words against their level, and
 * that their taps are on record.
 * @param {string} contentDir
 * @param {JmdictEntry[]} jmdictEntries
 * @param {ReturnType<typeof import('../checks/course/gradeWords.js').wordGrader>} grade
 * @returns {[figures: string, faults: string[]]}
 */
export function checkReadings(contentDir, jmdictEntries, grade) {
  const isAllowed = readingJudge(jmdictEntries);
  const readings = readReadings(contentDir).map(
    ({ id, title, paragraphs, lines, level, place }) => {
      const { known, unknown } = grade(_.flatMap(lines, 'words'), level);
      const percent = (100 * known.length) / (known.length + unknown.length);
      // Word by word, since a paragraph is not held to the length of a lesson's sentence.
      const faults = lines.flatMap(({ words, place: line }) =>
        words
          .flatMap((word) => sentenceFaults([word], isAllowed))
          .map((fault) => `${line}: ${fault}`),
      );
      if (level !== 'N1' && percent < LEAST_PERCENT_AT_LEVEL) {
        faults.push(`${place}: too many words are above ${level}: ${_.uniq(unknown).join(' ')}`);
      }
      const taps = readTaps(contentDir, id);
      if (![title, ..._.map(paragraphs, 'markup')].every((markup) => tapsFor(markup, taps))) {
        faults.push(
          `${place}: its taps are not checked. Run: node scripts/content/readings/taps.js ${id}`,
        );
      }
      return { level, percent, faults };
    },
  );
  const shares = LEVELS.map(
    (level) => `${level} ${_.meanBy(_.filter(readings, { level }), 'percent').toFixed(0)}%`,
  );
  return [
    `readings: ${readings.length} texts; words at or below their level: ${shares.join(', ')}`,
    _.flatMap(readings, 'faults'),
  ];
}
