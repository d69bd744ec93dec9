import { readFile } from 'node:fs/promises';
import { globSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'vite';
import { buildPaths } from '../content/buildFolder.js';
import { PACKED_APP_ENDING } from './packedAppPlugin.js';
import { packFile, packTightly, PARTS_FOLDER, sha256 } from './packFile.js';

const ENGINE = 'node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm';

/** Every file but the packed ones, as Workbox lists them. @param {string} folder */
function listFiles(folder) {
  const urls = globSync('**/*.*', { cwd: folder, exclude: (name) => name === PARTS_FOLDER })
    .filter((name) => !name.endsWith(PACKED_APP_ENDING))
    .map((name) => name.replaceAll(sep, '/'))
    .sort();
  return Promise.all(
    urls.map(async (url) => {
      const bytes = await readFile(join(folder, url));
      // A revision also makes Workbox pass by the HTTP cache, which may hold a wrong reply.
      return {
        url,
        revision: sha256(bytes, 'hex'),
        integrity: `sha256-${sha256(bytes, 'base64')}`,
      };
    }),
  );
}

/**
 * Adds SQLite and the dictionaries to the build in parts, tells the app of them as PACKS, and
 * writes the service worker.
 * @param {{ contentFolder: string, starterFolder: string }} folders The second is not read in a build
 *   on the starter alone.
 * @returns {Promise<import('vite').Plugin>}
 */
export async function offlinePlugin({ contentFolder, starterFolder }) {
  /** @type {Map<string, Buffer>} */
  const files = new Map();
  /** @param {ReturnType<typeof packFile>} packing */
  const add = async (packing) =>
    (await packing).map(({ part, packed }) => {
      files.set(part.file, packed);
      return part;
    });
  /** @param {string} folder */
  async function packDictionary(folder) {
    const { manifest, database } = buildPaths(folder);
    const facts = JSON.parse(await readFile(manifest, 'utf8'));
    const pack = facts.kind === 'starter' ? packTightly : packFile;
    return { ...facts, parts: await add(pack(database)) };
  }

  const content = await packDictionary(contentFolder);
  const starter = content.kind === 'starter' ? content : await packDictionary(starterFolder);
  const PACKS = JSON.stringify({ engine: await add(packTightly(ENGINE)), starter, content });

  return {
    name: 'offline',
    config: () => ({ define: { PACKS } }),
    generateBundle(_, bundle) {
      for (const name of Object.keys(bundle)) if (name.endsWith('.wasm')) delete bundle[name];
      for (const [fileName, source] of files) this.emitFile({ type: 'asset', fileName, source });
    },
    async writeBundle({ dir = '' }) {
      const FILES = JSON.stringify(await listFiles(dir));
      await build({
        configFile: false,
        logLevel: 'warn',
        define: { PACKS, FILES },
        build: {
          outDir: dir,
          emptyOutDir: false,
          rolldownOptions: {
            input: 'web/serviceWorker.js',
            // Installed apps look for new versions under this name, so it can never change.
            output: { format: 'iife', entryFileNames: 'serviceWorker.js' },
          },
        },
      });
    },
  };
}
