import { resolve } from 'node:path';
import { build } from 'vite';
import buildStarter from '../content/buildStarter.cjs';
import { newsPlugin } from '../news/newsPlugin.js';
import { FIRST_VISIT_FOLDER, writeFirstVisitDictionary } from './firstVisitDictionary.js';
import { fontPlugin } from './fontPlugin.js';
import { offlinePlugin } from './offlinePlugin.js';
import { packedAppPlugin } from './packedAppPlugin.js';

/** Where `buildStarter` writes. */
export const STARTER_FOLDER = 'build/test';

export const APP = {
  contentFolder: 'build',
  outFolder: 'build/web',
  newsUrl: process.env.NEWS_URL,
};

/**
 * Writes the browser app as a static folder.
 * @param {{ contentFolder: string, outFolder: string, newsUrl?: string }} options
 */
export async function buildWeb({ contentFolder, outFolder, newsUrl }) {
  // A first visit runs on the starter until the full dictionary has come.
  if (contentFolder !== STARTER_FOLDER) {
    buildStarter();
    await writeFirstVisitDictionary({
      starterFolder: STARTER_FOLDER,
      contentFolder,
      outFolder: FIRST_VISIT_FOLDER,
    });
  }
  await build({
    configFile: false,
    root: 'web',
    // Relative addresses let the folder be served from any path.
    base: './',
    logLevel: 'warn',
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: ['.web.js', '.mjs', '.js', '.json'],
    },
    worker: { format: 'es' },
    build: {
      outDir: resolve(outFolder),
      emptyOutDir: true,
      // docs/browser.md promises these, so they must not move with Vite's default.
      target: ['chrome111', 'edge111', 'firefox114', 'safari16.4', 'ios16.4'],
      // The app is one script, all of it needed offline.
      chunkSizeWarningLimit: Infinity,
      // React Native code, ours and the libraries', has JSX in .js files.
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        // Libraries' 'use client' lines mean nothing without a server.
        onwarn: (warning, warn) => warning.code !== 'MODULE_LEVEL_DIRECTIVE' && warn(warning),
        checks: { pluginTimings: false },
      },
    },
    plugins: [
      newsPlugin(newsUrl),
      fontPlugin(),
      packedAppPlugin(),
      offlinePlugin({ contentFolder, starterFolder: FIRST_VISIT_FOLDER }),
    ],
  });
}
