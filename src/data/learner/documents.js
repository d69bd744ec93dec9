/** @import { NewDocument } from '../../core/documents/readDocument.js' */
/** @import { Database, Statement } from '../database.js' */
import { percentOf } from '../../core/text/wording.js';
import { forgetPlace } from './readingPlaces.js';

/** @param {Database} db @param {string} id @param {number} section @returns {Promise<string>} */
export async function getSectionBody(db, id, section) {
  const sql = 'SELECT body FROM document_section WHERE document_id = ? AND position = ?';
  return (await db.query(sql, [id, section]))[0]?.body ?? '';
}

/** @param {Database} db @param {NewDocument} document @returns {Promise<string | null>} */
async function findSame(db, { title, sections }) {
  for (const { id } of await db.query('SELECT id FROM document WHERE title = ?', [title])) {
    // One more than it has, which must not be there.
    const bodies = [...sections.map(({ body }) => body), ''];
    let at = 0;
    while (at < bodies.length && (await getSectionBody(db, id, at)) === bodies[at]) at++;
    if (at === bodies.length) return String(id);
  }
  return null;
}

/**
 * Resolves with its id. A file that is chosen again is the document that it was, with its place.
 * @param {Database} db @param {NewDocument} document @param {number} now
 */
export async function addDocument(db, document, now) {
  const same = await findSame(db, document);
  if (same) return same;
  const { title, author, format, sections } = document;
  const [{ id }] = await db.query('SELECT coalesce(max(id), 0) + 1 AS id FROM document');
  /** @type {Statement[]} */
  const bodies = sections.map((section, position) => [
    'INSERT INTO document_section (document_id, position, title, characters, body) VALUES (?, ?, ?, ?, ?)',
    [id, position, section.title, section.characters, section.body],
  ]);
  await db.batch([
    [
      'INSERT INTO document (id, title, author, format, added_at) VALUES (?, ?, ?, ?, ?)',
      [id, title, author, format, now],
    ],
    ...bodies,
  ]);
  return String(id);
}

/** @param {Database} db @param {string} id */
export const removeDocument = (db, id) =>
  db.batch([
    ['DELETE FROM document_section WHERE document_id = ?', [id]],
    ['DELETE FROM document WHERE id = ?', [id]],
    forgetPlace({ source: 'document', id }),
  ]);

/**
 * @param {Database} db @param {string} id
 * @returns {Promise<import('../../core/documents/document.js').Document | null>}
 */
export async function getDocument(db, id) {
  const [[document], sections] = await Promise.all([
    db.query('SELECT title, author, format FROM document WHERE id = ?', [id]),
    db.query(
      'SELECT title, characters FROM document_section WHERE document_id = ? ORDER BY position',
      [id],
    ),
  ]);
  return document ? { ...document, sections } : null;
}

/** A place is the top of the screen, and so never the very end. */
const LAST_PAGE = 500;

/**
 * A document's date is that of its last reading.
 * @param {Database} db @returns {Promise<import('../../core/news/article.js').Listing[]>}
 */
export async function listDocuments(db) {
  const rows = await db.query(
    `SELECT document.id AS id, document.title AS title, author,
        coalesce(opened_at, added_at) AS publishedAt, sum(characters) AS characters,
        coalesce(sum(characters * (document_section.position < section)) + place.position, 0) AS done
      FROM document JOIN document_section ON document_id = document.id
        LEFT JOIN reading_place AS place ON source = 'document' AND place.id = CAST(document.id AS TEXT)
      GROUP BY document.id`,
  );
  return rows.map(({ id, characters, done, ...row }) => ({
    ...row,
    source: 'document',
    id: String(id),
    level: null,
    percentRead: done && percentOf(Math.min(done, characters), characters),
    read: done > 0 && characters - done <= Math.min(LAST_PAGE, characters / 3),
  }));
}
