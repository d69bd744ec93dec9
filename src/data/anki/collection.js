// Reads Anki's own SQLite file, in its older schema or its modern one.
import attempt from 'lodash/attempt.js';
import { daysOf, instantOf, scheduleOf, wholeIn } from '../../core/anki/cards.js';
import { dayAtOffset, dayOf } from '../../core/days.js';

/**
 * @import { AnkiCard } from '../../core/anki/cards.js'
 * @import { Database } from '../database.js'
 *
 * @typedef {{ name: string, fields: string[], questions: string[] }} NoteType
 * @typedef {{ types: Map<number, NoteType>, decks: Map<number, string>, offset: unknown }} Setup
 * @typedef {{ type: NoteType, fields: string[], cards: AnkiCard[] }} Note
 * @typedef {{ cardId: number, grade: number, at: number, state: string, before: number, after: number, tookMs: number }} AnkiReview
 */

const ROWS_A_READ = 5000;
const FIELD_BREAK = '\x1f';
const IS_GRADE = 'ease BETWEEN 1 AND 4';
const STATE_OF_REVIEW = ['learning', 'review', 'relearning'];

/** @param {Database} db @param {string} select It has a WHERE, and gives `id`. */
async function* pagesOf(db, select) {
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const rows = await db.query(`${select} AND id > ? ORDER BY id LIMIT ${ROWS_A_READ}`, [after]);
    if (rows.length === 0) return;
    yield rows;
    after = rows[rows.length - 1].id;
  }
}

/** A template's settings are protobuf, whose first field is its front. @param {string} hex */
function questionIn(hex) {
  const bytes = Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  let [at, length] = [1, 0];
  do length += (bytes[at] & 0x7f) * 128 ** (at - 1);
  while (bytes[at++] > 0x7f);
  return new TextDecoder().decode(bytes.subarray(at, at + length));
}

/** @param {Database} db @returns {Promise<Setup>} */
async function readModernSetup(db) {
  const fields = await db.query('SELECT ntid, name FROM fields ORDER BY ntid, ord');
  const templates = await db.query(
    'SELECT ntid, hex(config) AS hex FROM templates ORDER BY ntid, ord',
  );
  const types = (await db.query('SELECT id, name FROM notetypes')).map(({ id, name }) => [
    id,
    {
      name,
      fields: fields.filter(({ ntid }) => ntid === id).map((field) => field.name),
      questions: templates.filter(({ ntid }) => ntid === id).map(({ hex }) => questionIn(hex)),
    },
  ]);
  const decks = await db.query('SELECT id, name FROM decks');
  const [offset] = await db.query(
    "SELECT CAST(val AS TEXT) AS value FROM config WHERE key = 'creationOffset'",
  );
  return {
    types: new Map(/** @type {[number, NoteType][]} */ (types)),
    decks: new Map(decks.map(({ id, name }) => [id, name])),
    offset: offset && Number(offset.value),
  };
}

/** @param {Database} db @returns {Promise<Setup>} */
async function readOlderSetup(db) {
  const [{ models, decks, conf }] = await db.query('SELECT models, decks, conf FROM col');
  /** @param {string} json @returns {[number, any][]} */
  const byId = (json) => Object.entries(JSON.parse(json)).map(([id, value]) => [Number(id), value]);
  const types = byId(models).map(([id, { name, flds, tmpls }]) => [
    id,
    {
      name,
      fields: flds.map((/** @type {any} */ field) => field.name),
      questions: tmpls.map((/** @type {any} */ template) => template.qfmt),
    },
  ]);
  return {
    types: new Map(/** @type {[number, NoteType][]} */ (types)),
    decks: new Map(byId(decks).map(([id, { name }]) => [id, name])),
    offset: JSON.parse(conf).creationOffset,
  };
}

/**
 * @param {Database} db @param {number} now
 * @returns {Promise<Note[]>} Those that have a card, each with its cards in the order of their templates.
 */
export async function readNotes(db, now) {
  const isModern = await db.query("SELECT 1 FROM sqlite_master WHERE name = 'notetypes'");
  const { types, decks, offset } = await (isModern.length
    ? readModernSetup(db)
    : readOlderSetup(db));
  const [{ crt }] = await db.query('SELECT crt FROM col');
  // Anki's offset is in minutes west.
  const firstDay = Number.isFinite(offset)
    ? dayAtOffset(1000 * crt, -Number(offset))
    : dayOf(1000 * crt);

  /** @type {Map<number, Note>} */
  const notes = new Map();
  for await (const rows of pagesOf(db, 'SELECT id, mid, flds FROM notes WHERE 1')) {
    for (const { id, mid, flds } of rows) {
      const type = types.get(mid) ?? { name: '', fields: [], questions: [] };
      notes.set(id, { type, fields: String(flds).split(FIELD_BREAK), cards: [] });
    }
  }
  const logged = (/** @type {string} */ what) =>
    `(SELECT ${what} FROM revlog WHERE cid = cards.id AND ${IS_GRADE})`;
  const select = `SELECT id, nid, did, ord, type, queue, due, ivl, factor, reps, lapses, odue, odid, data,
    ${logged('count(*)')} AS reviews, ${logged('min(id)')} AS firstAt, ${logged('max(id)')} AS lastAt FROM cards WHERE 1`;
  const cards = [];
  for await (const rows of pagesOf(db, select)) cards.push(...rows);
  for (const row of cards.sort((a, b) => a.ord - b.ord)) {
    const note = notes.get(row.nid);
    note?.cards.push({
      id: row.id,
      deck: (decks.get(row.odid || row.did) ?? 'Default').replace(/::|\x1f/g, ' / '), // eslint-disable-line no-control-regex
      question: note.type.questions[row.ord] ?? '',
      reviews: row.reviews,
      ...scheduleOf(
        { ...row, data: (row.data && attempt(JSON.parse, row.data)) || {} },
        firstDay,
        now,
      ),
    });
  }
  return [...notes.values()].filter((note) => note.cards.length > 0);
}

/** @param {number[]} row @returns {AnkiReview} */
const reviewOf = ([id, cardId, grade, interval, lastInterval, tookMs, type]) => ({
  cardId,
  grade,
  at: instantOf(id),
  state: STATE_OF_REVIEW[type] ?? 'review',
  before: daysOf(lastInterval),
  after: daysOf(interval),
  tookMs: wholeIn(tookMs, 0, 1e9),
});

/** The oldest first. A date that was changed by hand is no review. @param {Database} db @returns {AsyncGenerator<AnkiReview[]>} */
export async function* readReviews(db) {
  // A page comes as one text, since handing over millions of cells takes longer than storing them.
  const select = `SELECT max(id) AS lastId,
      group_concat(printf('[%d,%d,%d,%d,%d,%d,%d]', id, cid, ease, ivl, lastIvl, time, type)) AS page
    FROM (SELECT * FROM revlog WHERE ${IS_GRADE} AND id > ? ORDER BY id LIMIT ${ROWS_A_READ})`;
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const [{ lastId, page }] = await db.query(select, [after]);
    if (!page) return;
    yield JSON.parse(`[${page}]`).map(reviewOf);
    after = lastId;
  }
}
