import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

const SUB_PATH = '/apps/kotoba/';
/** @type {Record<string, string>} */
const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.png': 'image/png',
};

/**
 * Answers with true if it has taken the reply over.
 * @typedef {(file: string, bytes: Buffer, response: import('node:http').ServerResponse) => unknown} Intercept
 */

/**
 * The plainest of file servers, under a sub-path: no fallback page and no special headers.
 * @param {string} folder
 */
export async function startFileServer(folder) {
  const site = { folder, intercept: /** @type {Intercept} */ (() => false) };
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(String(request.url), 'http://127.0.0.1');
    const file = pathname.startsWith(SUB_PATH) && (pathname.slice(SUB_PATH.length) || 'index.html');
    const bytes = file && (await readFile(join(site.folder, file)).catch(() => null));
    if (!file || !bytes) return response.writeHead(404).end();
    response.setHeader('content-type', TYPES[extname(file)] ?? 'application/octet-stream');
    if (!site.intercept(file, bytes, response)) response.end(bytes);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', () => resolve(null)));
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
  return Object.assign(site, {
    url: `http://127.0.0.1:${port}${SUB_PATH}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
