// Makes packages as Anki does, in its older schema or its modern one, for the tests and the benchmark.
import { zipSync } from 'fflate';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zstdCompressSync } from 'node:zlib';
import { DatabaseSync } from '../sqlite/nodeDatabase.js';

/**
 * @typedef {Record<string, any>} Row In Anki's own columns. A card may also have its `reviews`.
 *
 * @typedef {object} Contents
 * @property {boolean} isModern
 * @property {number} createdAt
 * @property {string[]} decks Numbered from 1, as the note types are.
 * @property {{ name: string, fields: string[], questions: string[] }[]} types
 * @property {{ type?: number, fields: string[], cards?: Row[] }[]} notes
 */

const TABLES = `
  CREATE TABLE col (crt, models, decks, conf);
  CREATE TABLE notes (id integer PRIMARY KEY, mid integer, flds text);
  CREATE TABLE cards (id integer PRIMARY KEY, nid, did, ord, type, queue, due, ivl, factor, reps, lapses, odue, odid, data);
  CREATE TABLE revlog (id integer PRIMARY KEY, cid integer, ease integer, ivl, lastIvl, time, type);
  CREATE INDEX ix_revlog_cid ON revlog (cid);`;
const MODERN_TABLES = `
  CREATE TABLE notetypes (id integer PRIMARY KEY, name text COLLATE nocase );
  CREATE TABLE fields (ntid integer, ord integer, name text COLLATE nocase , PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE TABLE templates (ntid integer, ord integer, config blob, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE TABLE decks (id integer PRIMARY KEY, name text COLLATE nocase );
  CREATE TABLE config (KEY text PRIMARY KEY, val blob) WITHOUT ROWID;`;

const NEW_CARD = {
  did: 1,
  type: 0,
  queue: 0,
  due: 1,
  ivl: 0,
  factor: 0,
  reps: 0,
  lapses: 0,
  odue: 0,
  odid: 0,
  data: '',
};
const TOKYO = -540;

/** @param {Contents} contents */
function collection({ isModern, createdAt, types, decks, notes }) {
  const folder = mkdtempSync(join(tmpdir(), 'kotoba-anki-'));
  const db = new DatabaseSync(join(folder, 'collection'));
  db.exec(
    `PRAGMA journal_mode = ${isModern ? 'WAL' : 'DELETE'}; BEGIN; ${TABLES} ${isModern ? MODERN_TABLES : ''}`,
  );
  const statements = new Map();
  /** @param {string} table @param {Row} row */
  function insert(table, row) {
    const sql = `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => '?')})`;
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    statements.get(sql).run(...Object.values(row));
  }
  /** @template T @param {T[]} list @param {(one: T) => object} shape */
  const byId = (list, shape) =>
    JSON.stringify(isModern ? {} : Object.fromEntries(list.map((one, at) => [at + 1, shape(one)])));
  insert('col', {
    crt: createdAt / 1000,
    models: byId(types, ({ name, fields, questions }) => ({
      name,
      flds: fields.map((field) => ({ name: field })),
      tmpls: questions.map((qfmt) => ({ qfmt })),
    })),
    decks: byId(decks, (name) => ({ name })),
    conf: JSON.stringify(isModern ? {} : { creationOffset: TOKYO }),
  });
  if (isModern) {
    insert('config', { key: 'creationOffset', val: Buffer.from(`${TOKYO}`) });
    decks.forEach((name, at) =>
      insert('decks', { id: at + 1, name: name.replaceAll('::', '\x1f') }),
    );
    types.forEach(({ name, fields, questions }, at) => {
      insert('notetypes', { id: at + 1, name });
      fields.forEach((field, ord) => insert('fields', { ntid: at + 1, ord, name: field }));
      questions.forEach((text, ord) =>
        insert('templates', {
          ntid: at + 1,
          ord,
          config: Buffer.from([10, text.length, ...Buffer.from(text)]),
        }),
      );
    });
  }
  notes.forEach(({ type = 1, fields, cards = [{}] }, at) => {
    insert('notes', { id: at + 1, mid: type, flds: fields.join('\x1f') });
    cards.forEach(({ reviews = [], ...card }, ord) => {
      const id = 10 * (at + 1) + ord;
      insert('cards', { id, nid: at + 1, ord, ...NEW_CARD, ...card });
      for (const review of reviews) insert('revlog', { cid: id, time: 4000, type: 1, ...review });
    });
  });
  db.exec('COMMIT');
  db.close();
  const bytes = readFileSync(join(folder, 'collection'));
  rmSync(folder, { recursive: true });
  // Node's SQLite cannot make Anki's own collation, so its name is put in afterwards.
  return Buffer.from(
    bytes.toString('latin1').replaceAll('COLLATE nocase ', 'COLLATE unicase'),
    'latin1',
  );
}

/** @param {Contents} contents */
export function ankiPackage(contents) {
  const stub = collection({
    ...contents,
    isModern: false,
    notes: [{ fields: ['Please update Anki', ''] }],
  });
  const files = contents.isModern
    ? { meta: Buffer.from([8, 3]), 'collection.anki21b': zstdCompressSync(collection(contents)) }
    : { 'collection.anki21': collection(contents) };
  const all = { 0: Buffer.alloc(300_000, 'a sound'), ...files, 'collection.anki2': stub };
  return Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(all).map(([name, bytes]) => [name, new Uint8Array(bytes)])),
    ),
  );
}
