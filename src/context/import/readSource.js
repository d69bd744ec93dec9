import { unpackCollection } from '../../core/anki/collectionFile.js';
import { isZip } from '../../core/files/zip.js';
import {
  checkCells,
  checkLength,
  checkName,
  ListError,
  MAX_BYTES,
  textOfFile,
} from '../../core/import/listText.js';
import { readList, sheetOf } from '../../core/import/readList.js';
import { readNotes } from '../../data/anki/collection.js';

/**
 * @import { Database } from '../../data/database.js'
 *
 * What the learner chose or pasted. A package's collection stays open, since its reviews are read
 * only when they are stored.
 * @typedef {{ name: string, sheets: import('../../core/import/readList.js').Sheet[], collection?: Database }} ListSource
 */

const NO_COLLECTION =
  'This file holds no Anki collection, or is cut short. Export a package from Anki, or save a spreadsheet as CSV.';

/** One sheet for each note type. @param {import('../../data/anki/collection.js').Note[]} notes */
function sheetsOf(notes) {
  if (notes.length === 0) throw new ListError('This package has no notes in it.');
  const rows = notes.map(({ fields }) => fields);
  checkLength(rows);
  checkCells(rows);
  const cardsOf = new Map(notes.map(({ fields, cards }) => [fields, cards]));
  return [...new Set(notes.map(({ type }) => type))].map((type) => ({
    ...sheetOf({
      name: type.name,
      names: type.fields,
      rows: notes.filter((note) => note.type === type).map(({ fields }) => fields),
      isHtml: true,
      ankiColumns: [],
    }),
    cardsOf,
  }));
}

/**
 * @param {{ name: string } & import('../../core/anki/collectionFile.js').ReadableFile} file
 * @param {(bytes: Uint8Array) => Promise<Database>} openBytes
 * @param {import('./importReads.js').OnProgress} [onProgress]
 * @returns {Promise<ListSource>}
 */
export async function readSource(file, openBytes, onProgress) {
  const { name, size } = file;
  checkName(name);
  if (!isZip(await file.read(0, 4))) {
    const bytes = size > MAX_BYTES ? null : await file.read(0, size);
    return { name, sheets: readList(textOfFile(bytes)) };
  }
  /** @type {Database | undefined} */
  let collection;
  try {
    const bytes = await unpackCollection(file, onProgress);
    if (!bytes) throw new ListError(NO_COLLECTION);
    collection = await openBytes(bytes);
    return { name, collection, sheets: sheetsOf(await readNotes(collection, Date.now())) };
  } catch (cause) {
    await collection?.close();
    if (cause instanceof ListError) throw cause;
    throw new ListError('This package is damaged or cut short. Export it from Anki again.', {
      cause,
    });
  }
}
