import { join } from 'node:path';
import { LEVELS } from '../../../src/core/levels.js';
import { readLessons } from '../course/readCourse.js';
import { readSentence } from '../course/readSentence.js';
import { faultAt, onceOnly, readTable } from '../course/readTable.js';

const ANSWER_COUNT = 4;
/** The fields that each part needs. @type {Record<string, ('japanese' | 'english' | 'answers')[] | undefined>} */
const PARTS = {
  title: ['japanese'],
  paragraph: ['japanese', 'english'],
  question: ['english', 'answers'],
};

/** @param {string} path */
function readReading(path) {
  const fields = /** @type {const} */ (['japanese', 'english', 'answers']);
  const { title: englishTitle, rows } = readTable(path, ['part', ...fields], fields);
  for (const row of rows) {
    const needed = Object.hasOwn(PARTS, row.part) && PARTS[row.part];
    if (!needed) throw faultAt(row.place, 'a part is a title, a paragraph or a question.');
    const missing = needed.find((field) => !row[field]);
    if (missing) throw faultAt(row.place, `a ${row.part} needs the field "${missing}".`);
  }
  const { title = [], paragraph = [], question = [] } = Object.groupBy(rows, ({ part }) => part);
  if (title.length !== 1 || !paragraph.length || !question.length) {
    throw faultAt(path, 'a reading has one title, some paragraphs and some questions.');
  }
  return {
    title: title[0].japanese,
    englishTitle,
    paragraphs: paragraph.map(({ japanese, english }) => ({
      markup: japanese,
      translation: english,
    })),
    questions: question.map(({ english, answers, place }) => {
      const options = answers.split('|').map((answer) => answer.trim());
      if (
        options.length !== ANSWER_COUNT ||
        new Set(options.filter(Boolean)).size !== ANSWER_COUNT
      ) {
        throw faultAt(
          place,
          `give ${ANSWER_COUNT} different answers split by |, the right one first.`,
        );
      }
      return { ask: english, answers: options };
    }),
    lines: [...title, ...paragraph].map(({ japanese, place }) => ({
      place,
      words: readSentence(japanese, place),
    })),
  };
}

/**
 * Reads the practice texts, the easiest first. content/readings/README.md describes their files.
 * @param {string} contentDir
 */
export function readReadings(contentDir) {
  const readings = LEVELS.flatMap((level) =>
    readLessons(join(contentDir, 'readings'), level.toLowerCase(), readReading).map((reading) => ({
      ...reading,
      level,
    })),
  );
  const once = onceOnly();
  for (const { id, place } of readings) once(id, place);
  return readings;
}
