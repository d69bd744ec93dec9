import { preview } from 'vite';

/**
 * Serves a built folder on loopback.
 * @param {string} folder
 * @param {number} port 0 takes any free one.
 */
export async function serveFolder(folder, port) {
  const server = await preview({
    configFile: false,
    logLevel: 'warn',
    appType: 'mpa',
    build: { outDir: folder },
    // The learner's data belongs to the address, so a taken port must not be swapped for another.
    preview: { host: '127.0.0.1', port, strictPort: true },
  });
  return {
    url: /** @type {string} */ (server.resolvedUrls?.local[0]),
    close: () => server.close(),
  };
}
