/** @import { Lesson } from '../../core/lessons/lesson.js' */
/** @import { Track } from '../../core/lessons/tracks.js' */
/** @import { Database } from '../database.js' */
/** @import { Start } from '../../core/placement/placementTest.js' */
import { KINDS, kindTaughtBy } from '../../core/kinds.js';

const LESSONS = 'SELECT id, type, track, number, title, preview, keys FROM lesson';

/** Parts the previews and the keys, neither of which can hold it. */
export const LIST_BREAK = '\t';

/** @param {Omit<Lesson, 'preview' | 'items'> & { preview: string, keys: string }} row @returns {Lesson} */
function toLesson({ id, type, track, number, title, preview, keys }) {
  const kind = kindTaughtBy(type);
  const items = keys.split(LIST_BREAK).map((key) => ({ kind, key }));
  return { id, type, track, number, title, preview: preview.split(LIST_BREAK), items };
}

/**
 * Some of a track's lessons, in order.
 * @param {Database} db
 * @param {Track} track
 * @param {{ after: number, count: number }} part So many, after the lesson of this number.
 */
export async function getSomeLessons(db, track, { after, count }) {
  const rows = await db.query(`${LESSONS} WHERE track = ? AND number > ? ORDER BY number LIMIT ?`, [
    track,
    after,
    count,
  ]);
  return rows.map(toLesson);
}

/** A track's lessons in order. @param {Database} db @param {Track} track */
export const getLessons = (db, track) => getSomeLessons(db, track, { after: 0, count: -1 });

/**
 * @param {Database} db
 * @param {string} id
 * @param {Track} [track] Where to take it from, if it stands in two.
 */
export async function getLesson(db, id, track = 'N5') {
  const [row] = await db.query(
    `${LESSONS} WHERE id = ? ORDER BY track <> ?, track = 'JFT' LIMIT 1`,
    [id, track],
  );
  return row ? toLesson(row) : null;
}

/** @param {Database} db @param {Track} track @returns {Promise<string[]>} In order. */
export async function getLessonIds(db, track) {
  const rows = await db.query('SELECT id FROM lesson WHERE track = ? ORDER BY number', [track]);
  return rows.map(({ id }) => id);
}

/** The lessons of N5 to N1, in order. @param {Database} db */
export const getCourse = async (db) =>
  (await db.query(`${LESSONS} WHERE track <> 'JFT' ORDER BY track DESC, number`)).map(toLesson);

/**
 * The lessons of a start's kind that come before it. An easier level has a later name. If the start's
 * own lesson has been retired, none of its level counts.
 */
const BEFORE_START = `FROM lesson WHERE type = ?1 AND track >= ?2 AND (track > ?2 OR ?3 = ''
  OR number < (SELECT number FROM lesson WHERE track = ?2 AND id = ?3))`;

/** @param {Start} start */
const paramsOf = ({ kind, track, lessonId }) => [KINDS[kind].lessonType, track, lessonId ?? ''];

/** @param {Database} db @param {Start} start @returns {Promise<string[]>} */
export const getLessonIdsBefore = async (db, start) =>
  (await db.query(`SELECT id ${BEFORE_START}`, paramsOf(start))).map(({ id }) => id);

/** @param {Database} db @param {Start} start @returns {Promise<string[]>} */
export async function getKeysBefore(db, start) {
  const sql = `SELECT group_concat(keys, ?4) AS keys ${BEFORE_START}`;
  const [{ keys }] = await db.query(sql, [...paramsOf(start), LIST_BREAK]);
  return keys?.split(LIST_BREAK) ?? [];
}
