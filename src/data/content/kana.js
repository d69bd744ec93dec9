import { findKana } from '../../core/kana/kana.js';
import { selectIn } from '../database.js';

/**
 * @param {import('../database.js').Database} db
 * @param {string[]} keys
 * @returns {Promise<import('../../core/kana/kana.js').TaughtKana[]>} In order, without what is on no chart.
 */
export async function getKana(db, keys) {
  const rows = await selectIn(db, 'SELECT kana, aid FROM kana_aid WHERE kana', keys);
  const aids = new Map(rows.map(({ kana, aid }) => [kana, aid]));
  return keys
    .flatMap((key) => findKana(key) ?? [])
    .map((kana) => ({ ...kana, aid: aids.get(kana.key) ?? null }));
}
