import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/**
 * An interrupted build leaves its draft behind. A recent one may be another build's, at work.
 * @param {string} path
 */
function removeAbandonedDrafts(path) {
  for (const name of readdirSync(dirname(path))) {
    if (!name.startsWith(`${basename(path)}.`) || !name.endsWith('.tmp')) continue;
    const draft = join(dirname(path), name);
    const written = statSync(draft, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (Date.now() - written > ABANDONED_AFTER_MS) rmSync(draft, { force: true });
  }
}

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
  removeAbandonedDrafts(path);
  try {
    const result = await write(draft);
    renameSync(draft, path);
    return result;
  } finally {
    rmSync(draft, { force: true });
  }
}
