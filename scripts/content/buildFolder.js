import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.js';
import { writeAtomically } from './writeAtomically.js';

/**
 * What went into a build.
 * @typedef {object} Inputs
 * @property {'full' | 'starter'} kind
 * @property {string} project A hash of the build's code and the course.
 * @property {string} sources A hash of the source files.
 */

/** @param {string} outDir */
export const buildPaths = (outDir) => ({
  database: join(outDir, 'content.db'),
  manifest: join(outDir, 'content.json'),
  stamp: join(outDir, 'content.stamp.json'),
});

/**
 * The inputs of the build in a folder, or null unless its files are as that build left them.
 * @param {string} outDir
 * @returns {Inputs | null}
 */
export function readBuildInputs(outDir) {
  const { database, manifest, stamp } = buildPaths(outDir);
  try {
    const { inputs, output } = JSON.parse(readFileSync(stamp, 'utf8'));
    return fingerprint([database, manifest]) === output ? inputs : null;
  } catch {
    // A missing or damaged file means no more than that the build must be made again.
    return null;
  }
}

/**
 * Replaces the build in a folder, unless `writeDatabase` throws.
 * @param {string} outDir
 * @param {Inputs} inputs
 * @param {(path: string) => string} writeDatabase Returns the database's version.
 */
export async function saveBuild(outDir, inputs, writeDatabase) {
  const paths = buildPaths(outDir);
  const { manifest, manifestJson, output } = await writeAtomically(paths.database, (draft) => {
    const version = writeDatabase(draft);
    const manifest = { version, kind: inputs.kind, bytes: statSync(draft).size };
    const manifestJson = `${JSON.stringify(manifest)}\n`;
    return { manifest, manifestJson, output: fingerprint([draft], [manifestJson]) };
  });
  const stampJson = JSON.stringify({ inputs, output });
  await writeAtomically(paths.manifest, (draft) => writeFileSync(draft, manifestJson));
  await writeAtomically(paths.stamp, (draft) => writeFileSync(draft, stampJson));
  return manifest;
}
