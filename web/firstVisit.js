/* global PACKS */
// Keeps the line and SQLite's worker busy while the rest of the app's script starts.
import { startDownloads } from '../src/platform/contentDownload.web.js';
import { logError } from '../src/platform/log.js';
import { startSqlite } from '../src/platform/sqliteCalls.web.js';

if (navigator.serviceWorker?.controller === null) {
  startDownloads([...PACKS.engine, ...PACKS.starter.parts]);
  // The launch tries again, and reports the cause.
  startSqlite().catch((error) => logError('starting SQLite', error));
}
