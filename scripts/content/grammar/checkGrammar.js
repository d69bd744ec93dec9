/** @import { Level } from '../../../src/core/levels.js' */
/** @import { Judges } from './checkPoint.js' */
/** @import { CoursePoint, Grammar } from './readGrammar.js' */
/** @typedef {ReturnType<typeof import('../checks/course/gradeWords.js').wordGrader>} Grade */
import _ from 'lodash';
import { plainText } from '../../../src/core/text/markup.js';
import { at, pointFaults } from './checkPoint.js';

const FEWEST_POINTS = { N5: 100, N4: 130, N3: 140, N2: 140, N1: 140 };
const LESSON_SIZE = { fewest: 3, most: 5 };
const LONGEST_TITLE = 28;
const LEAST_PERCENT_AT_LEVEL = 90;
/** Two points may be set against each other in one frame. More is a stamp. */
const MOST_IN_A_FRAME = 3;

/**
 * Faults for the rows of this level that too many others share a text with.
 * @template {{ place: string, level: Level }} Row
 * @param {Row[]} rows @param {Level} level @param {(row: Row) => string} textOf
 */
const repeated = (rows, level, textOf, most = 1) =>
  [...Map.groupBy(rows, textOf)]
    .filter(([, same]) => same.length > most && same.some((row) => row.level === level))
    .map(([text, same]) => `${text} stands at ${_.map(same, 'place').join(', ')}`);

/** @param {Grammar} grammar @param {Level} level */
function repetitions({ lessons, points }, level) {
  const sentences = points.flatMap(({ id, level, sentences }) =>
    sentences.map((sentence) => ({ ...sentence, id, level })),
  );
  /** @param {{ sentence: string }} row */
  const frameOf = ({ sentence }) => sentence.replace(/\{.*\}/, '…');
  return [
    ...repeated(lessons, level, ({ id }) => id),
    ...repeated(lessons, level, (lesson) => `${lesson.level} "${lesson.title}"`),
    ...repeated(points, level, ({ id }) => id),
    ...repeated(sentences, level, ({ words }) => plainText(words.flat())),
    ...repeated(sentences, level, frameOf, MOST_IN_A_FRAME),
    ...repeated(sentences, level, (row) => `${row.id}: ${frameOf(row)}`),
  ];
}

/**
 * The words of each sentence, by whether a learner of the level has met them.
 * @param {CoursePoint[]} points @param {Grade} grade
 */
export const gradeSentences = (points, grade) =>
  points.flatMap(({ sentences, level }) =>
    sentences.map(({ words, place }) => ({ place, ...grade(words, level) })),
  );

/**
 * Checks one level of the grammar.
 * @param {Grammar} grammar @param {Level} level
 * @param {Judges & { grade: Grade }} judges
 * @returns {[figures: string, faults: string[]]}
 */
export function checkGrammar(grammar, level, { grade, ...judges }) {
  const lessons = _.filter(grammar.lessons, { level });
  const points = _.filter(grammar.points, { level });
  const ids = new Set(_.map(grammar.points, 'id'));
  const graded = gradeSentences(points, grade);
  const [known, unknown] = ['known.length', 'unknown.length'].map((path) => _.sumBy(graded, path));
  const percent = (100 * known) / (known + unknown || 1);
  return [
    `${level} grammar: ${points.length} points in ${lessons.length} lessons; ${percent.toFixed(1)}% of the other words of their ${graded.length} sentences are at or below the level`,
    [
      ...lessons.flatMap(({ place, title, points }) =>
        at(place, [
          !_.inRange(points.length, LESSON_SIZE.fewest, LESSON_SIZE.most + 1) &&
            `it has ${points.length} points`,
          title.length > LONGEST_TITLE && `its title has over ${LONGEST_TITLE} characters`,
        ]),
      ),
      ...points.flatMap((point) => pointFaults(point, judges)),
      ...repetitions(grammar, level),
      ..._.flatMap(points, 'confused').flatMap(({ id, place }) =>
        at(place, [!ids.has(id) && `no point is ${id}`]),
      ),
      ...at(level, [
        points.length < FEWEST_POINTS[level] && `it needs ${FEWEST_POINTS[level]} points`,
        percent < LEAST_PERCENT_AT_LEVEL &&
          `${LEAST_PERCENT_AT_LEVEL}% of the words must be at or below the level`,
      ]),
    ],
  ];
}
