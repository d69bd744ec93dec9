// What was done on each day, besides the reviews that day_tally counts.
import { dayOf, startOfDay } from '../../core/days.js';

/**
 * @import { Database, Statement } from '../database.js'
 *
 * The names are stored, so they never change. `skipped` stands for a skill or a paper that was put off.
 * @typedef {'lesson' | 'skipped' | import('../../core/plan/skills.js').Skill['name']} StepName
 */

/** @param {StepName} step @param {number} now @returns {Statement} */
export const countStep = (step, now) => [
  `INSERT OR REPLACE INTO day_step (day, step, times)
    VALUES (?1, ?2, 1 + ifnull((SELECT times FROM day_step WHERE day = ?1 AND step = ?2), 0))`,
  [dayOf(now), step],
];

/**
 * The steps of some days. A practice text counts on the day that the reader noted it as read.
 * @param {Database} db @param {string} from @param {string} to
 * @returns {Promise<{ day: string, step: StepName, times: number }[]>}
 */
export async function getSteps(db, from, to) {
  const [steps, texts] = await Promise.all([
    db.query('SELECT day, step, times FROM day_step WHERE day BETWEEN ? AND ?', [from, to]),
    db.query('SELECT read_at FROM reading_progress WHERE read_at >= ? AND read_at < ?', [
      startOfDay(from),
      startOfDay(to, 1),
    ]),
  ]);
  return [...steps, ...texts.map((text) => ({ day: dayOf(text.read_at), step: 'read', times: 1 }))];
}

/**
 * @param {Database} db @param {string} day
 * @returns {Promise<Pick<import('../../core/plan/today.js').Day, 'grades' | 'begun' | 'reviewed'>>}
 */
export async function getCardsOfDay(db, day) {
  const [counts] = await db.query(
    `SELECT ifnull(sum(reviews), 0) AS grades, ifnull(sum(introduced), 0) AS begun,
      (SELECT count(*) FROM card WHERE graded_at >= ?2 AND graded_at < ?3 AND +introduced_at < CAST(?2 AS INTEGER)) AS reviewed
      FROM day_tally WHERE day = ?1`,
    [day, startOfDay(day), startOfDay(day, 1)],
  );
  return counts;
}

/** The days among some on which anything was studied. @param {Database} db @param {string} from @param {string} to */
export async function getDaysStudied(db, from, to) {
  const [steps, reviews, sections] = await Promise.all([
    getSteps(db, from, to),
    db.query('SELECT day FROM day_tally WHERE day BETWEEN ? AND ? AND reviews > 0', [from, to]),
    db.query('SELECT finished_at FROM exam_section WHERE finished_at >= ? AND finished_at < ?', [
      startOfDay(from),
      startOfDay(to, 1),
    ]),
  ]);
  const days = [...steps.filter(({ step }) => step !== 'skipped'), ...reviews].map(
    ({ day }) => day,
  );
  return [...new Set([...days, ...sections.map((section) => dayOf(section.finished_at))])];
}
