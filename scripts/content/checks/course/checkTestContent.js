import { readTestContent } from '../../tests/readTestContent.js';
import { readingJudge } from './allowedReadings.js';
import { sentenceFaults } from './checkSentence.js';

/**
 * Where a notice disagrees with JMdict, or a list of close phrases with the course.
 * @param {string} contentDir
 * @param {import('../../course/readCourse.js').Course} course
 * @param {import('../../sources/readJmdict.js').JmdictEntry[]} jmdictEntries
 */
export function checkTestContent(contentDir, course, jmdictEntries) {
  const { notices, closePhrases } = readTestContent(contentDir);
  const isAllowed = readingJudge(jmdictEntries);
  const phraseIds = new Set(course.phrases.map(({ id }) => id));
  return [
    ...notices.flatMap(({ lines, place }) =>
      lines.flatMap((line) => sentenceFaults(line, isAllowed)).map((fault) => `${place}: ${fault}`),
    ),
    ...closePhrases.flatMap(({ ids, place }) =>
      ids.filter((id) => !phraseIds.has(id)).map((id) => `${place}: no phrase is ${id}`),
    ),
  ];
}
