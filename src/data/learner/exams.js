import keyBy from 'lodash/keyBy.js';
import { typesOf } from '../../core/exams/blueprints.js';
import { withoutMarkup } from '../../core/exams/examText.js';
import { insertRows } from '../database.js';

/**
 * @import { PlacedQuestion } from '../../core/exams/paper.js'
 * @import { TypeScore } from '../../core/exams/result.js'
 * @import { Exam } from '../../core/exams/sitting.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { Database, SqlValue, Statement } from '../database.js'
 *
 * @typedef {{ examId: number, section: string }} SectionKey
 * @typedef {Pick<Exam, 'id' | 'track' | 'paper' | 'finishedAt'> & { startedAt: number, scores: TypeScore[] }} ExamSummary
 */

const EXAMS =
  'SELECT id, track, paper, started_at AS startedAt, finished_at AS finishedAt FROM exam';

/** Does nothing while that paper is being sat. @param {Database} db @param {{ track: Track, paper: number }} key @param {number} now */
export const beginExam = (db, { track, paper }, now) =>
  db.batch([
    [
      `INSERT INTO exam (track, paper, started_at) SELECT ?1, ?2, ?3 WHERE NOT EXISTS
        (SELECT 1 FROM exam WHERE track = ?1 AND paper = ?2 AND finished_at IS NULL)`,
      [track, paper, now],
    ],
  ]);

/** @param {Database} db @param {number} id */
export const deleteExam = (db, id) =>
  db.batch([
    ['DELETE FROM exam_answer WHERE exam_id = ?', [id]],
    ['DELETE FROM exam_section WHERE exam_id = ?', [id]],
    ['DELETE FROM exam WHERE id = ?', [id]],
  ]);

/**
 * A track's sittings, the latest first. Only a finished one has scores, and none for a section that was left out.
 * @param {Database} db @param {Track} track
 * @returns {Promise<ExamSummary[]>}
 */
export async function listExams(db, track) {
  const exams = await db.query(`${EXAMS} WHERE track = ? ORDER BY id DESC`, [track]);
  const scores = await db.query(
    `SELECT exam_id AS examId, type, sum(correct) AS score, count(*) AS count
      FROM exam JOIN exam_answer ON exam_id = id WHERE track = ? AND finished_at IS NOT NULL
      GROUP BY exam_id, type`,
    [track],
  );
  const found = keyBy(scores, ({ examId, type }) => `${examId} ${type}`);
  return exams.map((exam) => ({
    ...exam,
    scores: typesOf(track).flatMap((type) => {
      const { score, count } = found[`${exam.id} ${type}`] ?? {};
      return count ? { type, score, count } : [];
    }),
  }));
}

/** @param {Database} db @param {number} id @returns {Promise<Exam | null>} */
export async function getExam(db, id) {
  const [[exam], sections, marks] = await Promise.all([
    db.query(`${EXAMS} WHERE id = ?`, [id]),
    db.query(
      `SELECT section, position, used_ms AS usedMs, finished_at AS finishedAt, is_left_out AS isLeftOut
        FROM exam_section WHERE exam_id = ?`,
      [id],
    ),
    db.query(
      'SELECT question_id AS id, chosen, correct, flagged, plays FROM exam_answer WHERE exam_id = ?',
      [id],
    ),
  ]);
  if (!exam) return null;
  return {
    ...exam,
    sections: Object.fromEntries(
      sections.map(({ section, isLeftOut, ...state }) => [
        section,
        { ...state, isLeftOut: Boolean(isLeftOut) },
      ]),
    ),
    marks: Object.fromEntries(
      marks.map(({ id: questionId, chosen, correct, flagged, plays }) => [
        questionId,
        { chosen, plays, isRight: Boolean(correct), isFlagged: Boolean(flagged) },
      ]),
    ),
  };
}

/** @param {SectionKey} key @param {PlacedQuestion[]} questions */
const blankMarks = ({ examId, section }, questions) =>
  insertRows(
    'exam_answer',
    ['exam_id', 'question_id', 'section', 'type'],
    questions.map(({ set, question }) => [examId, question.id, section, set.type]),
    'INSERT OR IGNORE',
  );

/** @param {SectionKey} key @param {PlacedQuestion} placed @param {string} change @param {SqlValue[]} values @returns {Statement[]} */
const changeMark = (key, placed, change, values = []) => [
  ...blankMarks(key, [placed]),
  [
    `UPDATE exam_answer SET ${change} WHERE exam_id = ? AND question_id = ?`,
    [...values, key.examId, placed.question.id],
  ],
];

/** @param {SectionKey} key @param {PlacedQuestion} placed @param {number} place */
export const markChoice = (key, placed, place) =>
  changeMark(key, placed, 'chosen = ?, correct = ?', [
    withoutMarkup(placed.question.options[place]),
    Number(place === placed.question.answer),
  ]);

/** @param {SectionKey} key @param {PlacedQuestion} placed */
export const toggleFlag = (key, placed) => changeMark(key, placed, 'flagged = 1 - flagged');

/** @param {SectionKey} key @param {PlacedQuestion} placed The first question of its recording. */
export const countPlay = (key, placed) => changeMark(key, placed, 'plays = plays + 1');

/** @param {SectionKey} key @param {{ position: number, usedMs: number }} place @param {number} now @returns {Statement[]} */
export const keepPlace = ({ examId, section }, { position, usedMs }, now) => [
  [
    'INSERT OR IGNORE INTO exam_section (exam_id, section, started_at) SELECT id, ?, ? FROM exam WHERE id = ?',
    [section, now, examId],
  ],
  [
    `UPDATE exam_section SET position = ?, used_ms = ?
      WHERE exam_id = ? AND section = ? AND finished_at IS NULL`,
    [position, usedMs, examId, section],
  ],
];

/**
 * Every question gets its row, so that a score outlasts a change to the paper.
 * @param {SectionKey} key @param {PlacedQuestion[]} questions None leaves the section out.
 * @param {number} usedMs @param {number} now
 * @returns {Statement[]}
 */
export function closeSection(key, questions, usedMs, now) {
  const { examId, section } = key;
  /** @type {Statement} */
  const unmark = ['DELETE FROM exam_answer WHERE exam_id = ? AND section = ?', [examId, section]];
  return [
    ...keepPlace(key, { position: 0, usedMs }, now),
    [
      'UPDATE exam_section SET finished_at = ?, is_left_out = ? WHERE exam_id = ? AND section = ?',
      [now, Number(questions.length === 0), examId, section],
    ],
    ...(questions.length ? blankMarks(key, questions) : [unmark]),
  ];
}

/** @param {number} id @param {number} now @returns {Statement} */
export const closeExam = (id, now) => ['UPDATE exam SET finished_at = ? WHERE id = ?', [now, id]];
