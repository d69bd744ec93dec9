import { join } from 'node:path';
import { openNodeDatabase } from '../../scripts/sqlite/nodeDatabase.js';
import { buildContent } from '../../scripts/content/buildContent.js';
import { buildPaths } from '../../scripts/content/buildFolder.js';
import { makeSources, TINY_COURSE } from './makeSources.js';

/**
 * Builds the tiny sources in a folder, and opens the result.
 * @param {string} outDir
 * @param {{ jmdict?: string, starter?: boolean }} [options]
 */
export async function buildTiny(outDir, { jmdict, starter } = {}) {
  const dir = join(outDir, 'sources');
  const sources = makeSources(dir, { jmdict });
  const origin = starter ? null : { dir, download: false };
  await buildContent({ outDir, contentDir: TINY_COURSE, sources, origin, report() {} });
  return openNodeDatabase(buildPaths(outDir).database, { readOnly: true });
}
