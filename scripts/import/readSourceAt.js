import { mkdtempSync, openAsBlob, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { readSource } from '../../src/context/import/readSource.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';

/** @param {Uint8Array} bytes */
async function openBytes(bytes) {
  const folder = mkdtempSync(join(tmpdir(), 'kotoba-import-'));
  writeFileSync(join(folder, 'collection.db'), bytes);
  const db = openNodeDatabase(join(folder, 'collection.db'), { readOnly: true });
  return { ...db, close: () => db.close().then(() => rmSync(folder, { recursive: true })) };
}

/** Reads a list or a package from the disk, as the app reads one that was chosen. @param {string} path */
export async function readSourceAt(path) {
  const { size } = statSync(path);
  const blob = await openAsBlob(path);
  /** @param {number} at @param {number} length */
  const read = async (at, length) =>
    new Uint8Array(await blob.slice(at, at + length).arrayBuffer());
  return readSource({ name: basename(path), size, read }, openBytes);
}
