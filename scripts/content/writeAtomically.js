import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

/**
 * Has `write` fill a draft, which replaces `path` only if it succeeds. Readers and other builds
 * never see half a file.
 * @template T
 * @param {string} path
 * @param {(draft: string) => T | Promise<T>} write
 * @returns {Promise<T>}
 */
export async function writeAtomically(path, write) {
  const draft = `${path}.${randomUUID()}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  try {
    const result = await write(draft);
    renameSync(draft, path);
    return result;
  } finally {
    rmSync(draft, { force: true });
  }
}
