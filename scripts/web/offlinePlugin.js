import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** @param {string} folder */
async function listFiles(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .sort();
}

/**
 * Adds the packed dictionary to a finished build, and the service worker that lists the build.
 * @param {string} contentFolder
 * @returns {import('vite').Plugin}
 */
export function offlinePlugin(contentFolder) {
  return {
    name: 'offline',
    async writeBundle({ dir = '' }) {
      const manifest = JSON.parse(await readFile(join(contentFolder, 'content.json'), 'utf8'));
      const content = `content-${manifest.version}.bin`;
      const files = await listFiles(dir);
      const hash = createHash('sha256');
      for (const file of files) hash.update(await readFile(join(dir, file)));
      const release = { version: hash.digest('hex').slice(0, 12), files, content };

      const database = await readFile(join(contentFolder, 'content.db'));
      await writeFile(join(dir, content), await promisify(gzip)(database));
      const worker = await readFile('web/serviceWorker.js', 'utf8');
      await writeFile(
        join(dir, 'serviceWorker.js'),
        `const RELEASE = ${JSON.stringify(release)};\n${worker}`,
      );
    },
  };
}
