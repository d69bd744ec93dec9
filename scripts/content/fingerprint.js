import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/**
 * The SHA-256 of the files' bytes and then the facts, in hex.
 * @param {string[]} paths
 * @param {string[]} facts
 */
export function fingerprint(paths, facts = []) {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(readFileSync(path));
  return hash.update(facts.join('\n')).digest('hex');
}
