import { APP, buildWeb } from './buildWeb.js';
import { serveFolder } from './serveFolder.js';

const DEFAULT_PORT = 5173;

await buildWeb(APP);
try {
  const { url } = await serveFolder(APP.outFolder, Number(process.env.PORT || DEFAULT_PORT));
  console.log(`Kotoba Note is running at ${url}`);
} catch (error) {
  console.error(`${/** @type {Error} */ (error).message}. Set PORT to a free port number.`);
  process.exitCode = 1;
}
