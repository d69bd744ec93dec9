import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSource } from '../../src/context/import/readSource.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { fileAt } from './fileAt.js';

/** @param {Uint8Array} bytes */
async function openBytes(bytes) {
  const folder = mkdtempSync(join(tmpdir(), 'kotoba-import-'));
  writeFileSync(join(folder, 'collection.db'), bytes);
  const db = openNodeDatabase(join(folder, 'collection.db'), { readOnly: true });
  return { ...db, close: () => db.close().then(() => rmSync(folder, { recursive: true })) };
}

/** Reads a list or a package from the disk, as the app reads one that was chosen. @param {string} path */
export const readSourceAt = async (path) => readSource(await fileAt(path), openBytes);
