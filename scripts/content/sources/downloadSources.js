/** @import { SourceFile } from './catalogue.js' */
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { writeAtomically } from '../writeAtomically.js';
import { findFault, readWhole } from './verifySource.js';

const SILENCE_LIMIT_MS = 10_000;

/**
 * Gives up on a host that falls silent, but not on a slow one.
 * @param {string} url
 * @param {string} path
 * @param {number} silenceLimitMs
 */
async function fetchTo(url, path, silenceLimitMs) {
  const aborter = new AbortController();
  const silence = new Error(`no answer for ${silenceLimitMs / 1000} s`);
  const timer = setTimeout(() => aborter.abort(silence), silenceLimitMs);
  try {
    const { ok, status, body } = await fetch(url, { signal: aborter.signal });
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    const chunks = async function* () {
      for await (const chunk of body) {
        timer.refresh();
        yield chunk;
      }
    };
    await pipeline(chunks, createWriteStream(path));
  } finally {
    clearTimeout(timer);
    aborter.abort();
  }
}

/** @param {SourceFile} source @param {string} path @param {number} silenceLimitMs */
const download = (source, path, silenceLimitMs) =>
  writeAtomically(path, async (draft) => {
    await fetchTo(source.url, draft, silenceLimitMs);
    const fault = findFault(source, draft);
    if (fault) throw new Error(fault);
    if (source.atLeast) await readWhole(source, draft);
  });

/**
 * Fills the cache. A file replaces its cached copy only after it has been checked.
 * @param {SourceFile[]} sources
 * @param {string} cacheDir
 * @param {object} options
 * @param {boolean} options.refresh Whether to fetch unpinned sources that the cache already has.
 * @param {(line: string) => void} options.report
 * @param {number} [options.silenceLimitMs]
 * @returns {Promise<string[]>} A message for each source that the cache still lacks.
 */
export async function downloadSources(sources, cacheDir, options) {
  const { refresh, report, silenceLimitMs = SILENCE_LIMIT_MS } = options;
  const failures = await Promise.all(
    sources.map(async (source) => {
      const path = join(cacheDir, source.name);
      const cached = !findFault(source, path);
      if (cached && (source.sha256 || !refresh)) return [];
      report(`Downloading ${source.name}`);
      try {
        await download(source, path, silenceLimitMs);
        return [];
      } catch (error) {
        // fetch says only "fetch failed" and keeps the reason in the cause.
        const { message, cause } = /** @type {Error & { cause?: Error }} */ (error);
        const failure = `Could not download ${source.name} from ${source.url}: ${cause?.message || message}.`;
        if (!cached) return [failure];
        report(`${failure} Using the copy downloaded earlier.`);
        return [];
      }
    }),
  );
  return failures.flat();
}
