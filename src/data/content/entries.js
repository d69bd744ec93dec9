/** @import { Entry } from '../../core/dictionary/entry.js' */
/** @import { Database } from '../database.js' */
import { bucketOfId } from '../../core/search/indexKeys.js';
import { postingsInBucket } from '../../core/search/postings.js';
import { readLists, readRows } from './dictionaryTables.js';
import { unpackEntry } from './packedEntry.js';

/**
 * @param {Database} db
 * @param {readonly number[]} ids
 * @returns {Promise<Entry[]>} In the order of `ids`, without those that the dictionary lacks.
 */
export async function getEntries(db, ids) {
  const buckets = [...new Set(ids)].map(bucketOfId);
  const lists = await readLists(
    db,
    buckets.map(({ key }) => key),
  );
  const postings = buckets.flatMap(({ key, fingerprint }) =>
    postingsInBucket(lists.get(key) ?? '', fingerprint),
  );
  const rows = new Map((await readRows(db, postings)).map((row) => [row.id, row]));
  return ids.flatMap((id) => rows.get(id) ?? []).map(unpackEntry);
}
