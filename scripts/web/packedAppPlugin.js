import _ from 'lodash';
import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';

/** No server takes this ending as a cue to unpack the file on the way. */
export const PACKED_APP_ENDING = '.js.bin';

/** @param {{ fileName: string }} app */
const packedNameOf = ({ fileName }) => fileName.replace(/\.js$/, PACKED_APP_ENDING);

/** @param {import('vite').Rolldown.OutputBundle} bundle */
function scriptsIn(bundle) {
  const chunks = Object.values(bundle).filter((file) => file.type === 'chunk');
  const [[main], [app, ...others]] = _.partition(chunks, 'isEntry');
  // Another script would import the plain one, and so start the app twice.
  if (others.length > 0 || app.code.includes('import.meta')) {
    throw new Error('The app must be one script, with no import() and no import.meta.');
  }
  return { main, app };
}

/**
 * Adds the gzipped copy of the app's script that web/firstVisit.js runs. Later visits take the plain
 * script from the service worker, since the browser keeps that one compiled.
 * @returns {import('vite').Plugin}
 */
export function packedAppPlugin() {
  return {
    name: 'packed-app',
    generateBundle: {
      // Until then, Vite's own plugins may still edit the script.
      order: 'post',
      handler(_options, bundle) {
        const { main, app } = scriptsIn(bundle);
        // The copy runs inside the page, so its import starts from the page's address.
        const code = app.code.replace(`"./${basename(main.fileName)}"`, `"./${main.fileName}"`);
        const source = gzipSync(code, { level: 9 });
        this.emitFile({ type: 'asset', fileName: packedNameOf(app), source });
      },
    },
    transformIndexHtml: (_html, { bundle = {} }) => [
      {
        tag: 'meta',
        attrs: { name: 'packed-app', content: packedNameOf(scriptsIn(bundle).app) },
        injectTo: 'head',
      },
    ],
  };
}
