import { PLACED_KINDS } from '../../core/placement/ladder.js';
import { insertRows } from '../database.js';

/**
 * @import { Start } from '../../core/placement/placementTest.js'
 * @import { Database } from '../database.js'
 */

/** Empty where there is no placement. @param {Database} db @returns {Promise<Start[]>} */
export async function getStarts(db) {
  const rows = await db.query(
    `SELECT kind, track, lesson_id AS lessonId, known_items AS knownItems FROM placement
      WHERE track <> 'JFT' ORDER BY id DESC`,
  );
  return PLACED_KINDS.flatMap((kind) => rows.find((row) => row.kind === kind) ?? []);
}

/** Takes the place of any earlier placement. @param {Database} db @param {Start[]} starts @param {number} now */
export const saveStarts = (db, starts, now) =>
  db.batch([
    ['DELETE FROM placement'],
    ...insertRows(
      'placement',
      ['kind', 'track', 'lesson_id', 'known_items', 'taken_at'],
      starts.map(({ kind, track, lessonId, knownItems }) => [
        kind,
        track,
        lessonId,
        knownItems,
        now,
      ]),
    ),
  ]);
