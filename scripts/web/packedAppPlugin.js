import _ from 'lodash';
import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';

/** No server takes this ending as a cue to unpack the file on the way. */
export const PACKED_APP_ENDING = '.js.bin';

/** @param {{ fileName: string }} script */
const packedNameOf = ({ fileName }) => fileName.replace(/\.js$/, PACKED_APP_ENDING);

/** @param {import('vite').Rolldown.OutputBundle} bundle */
function scriptsIn(bundle) {
  const chunks = Object.values(bundle).filter((file) => file.type === 'chunk');
  const [[main], [app, ...others]] = _.partition(chunks, 'isEntry');
  // Another script would import the plain one, and so start the app twice.
  if (others.length > 0 || app.code.includes('import.meta')) {
    throw new Error('The app must be one script, with no import() and no import.meta.');
  }
  const worker = /** @type {import('vite').Rolldown.OutputAsset} */ (
    Object.values(bundle).find(({ fileName }) => fileName.includes('sqliteWorker'))
  );
  return { main, app, worker };
}

/**
 * Adds the gzipped copies of the app's script and of SQLite's worker that web/firstVisit.js runs. Later
 * visits take the plain scripts from the service worker, since the browser keeps those compiled.
 * @returns {import('vite').Plugin}
 */
export function packedAppPlugin() {
  return {
    name: 'packed-app',
    generateBundle: {
      // Until then, Vite's own plugins may still edit the script.
      order: 'post',
      handler(_options, bundle) {
        const { main, app, worker } = scriptsIn(bundle);
        /** @param {{ fileName: string }} script @param {string | Uint8Array} code */
        const addCopy = (script, code) =>
          this.emitFile({
            type: 'asset',
            fileName: packedNameOf(script),
            source: gzipSync(code, { level: 9 }),
          });
        // The copy runs inside the page, so its import starts from the page's address.
        addCopy(app, app.code.replace(`"./${basename(main.fileName)}"`, `"./${main.fileName}"`));
        addCopy(worker, worker.source);
      },
    },
    transformIndexHtml: (_html, { bundle = {} }) =>
      /** @type {const} */ (['app', 'worker']).map((name) => ({
        tag: 'meta',
        attrs: { name: `packed-${name}`, content: packedNameOf(scriptsIn(bundle)[name]) },
        injectTo: 'head',
      })),
  };
}
