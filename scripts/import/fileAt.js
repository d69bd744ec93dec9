import { openAsBlob, statSync } from 'node:fs';
import { basename } from 'node:path';

/** A file on the disk, as the app has one that was chosen. @param {string} path */
export async function fileAt(path) {
  const { size } = statSync(path);
  const blob = await openAsBlob(path);
  /** @param {number} at @param {number} length */
  const read = async (at, length) =>
    new Uint8Array(await blob.slice(at, at + length).arrayBuffer());
  return { name: basename(path), size, read };
}
