import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fingerprint } from './fingerprint.js';
import { lessonFileNames } from './readCourse.js';

const BUILD_SCRIPT = 'scripts/content/build.js';
const IMPORT = /^(?:import|\}).* from '([^':]+)';$/gm;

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
    else
      found.add(
        join('node_modules', ...name.split('/', name.startsWith('@') ? 2 : 1), 'package.json'),
      );
  }
  return found;
}

/**
 * A hash of our own part in a build: its code and the course.
 * @param {string} courseDir
 */
export function recipeHash(courseDir) {
  const lessons = lessonFileNames(courseDir);
  const paths = [...codeBehind(BUILD_SCRIPT), ...lessons.map((name) => join(courseDir, name))];
  return fingerprint(paths, lessons);
}
