import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/**
 * The SHA-256 of the files' bytes and then the facts, in hex.
 * @param {(string | Buffer)[]} files Their paths, or their bytes.
 * @param {string[]} facts
 */
export function fingerprint(files, facts = []) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(typeof file === 'string' ? readFileSync(file) : file);
  return hash.update(facts.join('\n')).digest('hex');
}
