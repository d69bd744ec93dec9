/** @import { BuildOptions } from '../buildContent.js' */
import { resolve } from 'node:path';
import { SOURCES } from './catalogue.js';

const CACHE_DIR = '.cache/sources';

/**
 * Where the sources come from.
 * @param {string | undefined} setting CONTENT_SOURCES: "none", a folder, a mirror's address, or
 *   nothing for the publishers.
 * @returns {Pick<BuildOptions, 'sources' | 'origin'>}
 */
export function chooseSources(setting) {
  const cache = { dir: CACHE_DIR, download: true };
  if (!setting) return { sources: SOURCES, origin: cache };
  if (setting === 'none') return { sources: SOURCES, origin: null };
  if (/^https?:\/\//.test(setting)) {
    const mirror = setting.replace(/\/$/, '');
    const sources = SOURCES.map((source) => ({ ...source, url: `${mirror}/${source.name}` }));
    return { sources, origin: cache };
  }
  return { sources: SOURCES, origin: { dir: resolve(setting), download: false } };
}
