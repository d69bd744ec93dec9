/** @import { Inputs } from './buildFolder.js' */
/** @import { SourceFile } from './sources/catalogue.js' */
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { buildPaths, readBuildInputs, saveBuild } from './buildFolder.js';
import { ContentError } from './ContentError.js';
import { fingerprint } from './fingerprint.js';
import { loadContent } from './loadContent.js';
import { projectHash } from './projectHash.js';
import { downloadSources } from './sources/downloadSources.js';
import { verifySources } from './sources/readSources.js';
import { writeDatabase } from './writeDatabase.js';

/**
 * @typedef {object} BuildOptions
 * @property {string} outDir
 * @property {string} contentDir
 * @property {SourceFile[]} sources
 * @property {{ dir: string, download: boolean } | null} origin The folder that holds the sources,
 *   or that caches their downloads. Null asks for the starter dictionary.
 * @property {boolean} [ifStale] Leave a current build alone, and do not look for a newer JMdict.
 * @property {boolean} [release] Refuse the starter dictionary.
 * @property {(line: string) => void} report
 */

const HOW_TO_GET_IT =
  'run "npm run content" while online, or with CONTENT_SOURCES set to a folder that holds the sources (see docs/content.md).';

/** @param {string | null} sourcesDir @param {BuildOptions} options */
async function buildFrom(sourcesDir, options) {
  const { outDir, contentDir, sources, ifStale, release, report } = options;
  if (sourcesDir) verifySources(sourcesDir, sources);
  else if (release) {
    throw new ContentError(
      `A release needs the full dictionary, not the starter. To get it, ${HOW_TO_GET_IT}`,
    );
  }

  /** @type {Inputs} */
  const inputs = {
    kind: sourcesDir ? 'full' : 'starter',
    project: projectHash(contentDir),
    sources: fingerprint(sourcesDir ? sources.map(({ name }) => join(sourcesDir, name)) : []),
  };
  const { database } = buildPaths(outDir);
  if ((ifStale || !sourcesDir) && isDeepStrictEqual(readBuildInputs(outDir), inputs)) {
    report(`${database} is up to date.`);
  } else {
    report(sourcesDir ? `Reading the course and ${sourcesDir}` : 'Reading the course');
    const content = await loadContent(sourcesDir, { contentDir, sources });
    const { version, bytes } = await saveBuild(outDir, inputs, (path) =>
      writeDatabase(path, content, report),
    );
    report(`Wrote ${database}: ${(bytes / 1e6).toFixed(1)} MB, version ${version}.`);
  }
  if (!sourcesDir) {
    report(
      `This is the starter dictionary, with the words of the course only. For the full one, ${HOW_TO_GET_IT}`,
    );
  }
}

/**
 * After a failed download an earlier full dictionary stays. With none, the starter stands in.
 * @param {string[]} failures
 * @param {BuildOptions} options
 */
async function recoverFromFailedDownload(failures, options) {
  const { outDir, contentDir, ifStale, release, report } = options;
  const earlier = readBuildInputs(outDir);
  if (earlier?.kind !== 'full') {
    failures.forEach((failure) => report(failure));
    return buildFrom(null, options);
  }
  const message = [...failures, 'The full dictionary built earlier stays.'].join('\n');
  // An app that is only being started can run on it, but a release must match today's code.
  const willDo = ifStale && (!release || earlier.project === projectHash(contentDir));
  if (!willDo) throw new ContentError(message);
  report(message);
}

/**
 * Builds content.db and content.json. When it throws, the files of the last build are untouched.
 * @param {BuildOptions} options
 */
export async function buildContent(options) {
  const { sources, origin, ifStale, report } = options;
  if (origin?.download) {
    const failures = await downloadSources(sources, origin.dir, { refresh: !ifStale, report });
    if (failures.length) return recoverFromFailedDownload(failures, options);
  }
  return buildFrom(origin?.dir ?? null, options);
}
