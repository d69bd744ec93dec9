import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fingerprint } from './fingerprint.js';

const BUILD_SCRIPT = 'scripts/content/build.js';
/** Read as files, and so not among the imports. */
const PICTURES = 'node_modules/openmoji/package.json';
const IMPORT = /^(?:import|\}).* from '([^':]+)';$/gm;

/** A workspace may hoist a library to the folder above. @param {string} name */
function manifestOf(name) {
  const library = name.split('/', name.startsWith('@') ? 2 : 1);
  const path = join('node_modules', ...library, 'package.json');
  return existsSync(path) ? path : join('..', path);
}

/**
 * A module and all that it imports. A library stands as its package.json, which has its version.
 * @param {string} path
 * @param {Set<string>} found
 */
export function codeBehind(path, found = new Set()) {
  if (found.has(path)) return found;
  found.add(path);
  for (const [, name] of readFileSync(path, 'utf8').matchAll(IMPORT)) {
    if (name.startsWith('.')) codeBehind(join(dirname(path), name), found);
    else found.add(manifestOf(name));
  }
  return found;
}

/**
 * A hash of our own part in a build: its code, and every file of the content folder but its manual.
 * @param {string} contentDir
 */
export function projectHash(contentDir) {
  const names = globSync('**/*.*', { cwd: contentDir })
    .filter((name) => !name.endsWith('.md'))
    .sort();
  const paths = [...codeBehind(BUILD_SCRIPT), ...names.map((name) => join(contentDir, name))];
  return fingerprint([...paths, PICTURES], names);
}
