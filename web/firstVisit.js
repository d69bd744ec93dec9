/* global PACKS */
// Keeps the line and SQLite's worker busy while the rest of the app's script starts.
import { startDownloads } from '../src/platform/contentDownload.web.js';
import { startSqliteEarly } from './startSqliteEarly.js';

if (navigator.serviceWorker?.controller === null) {
  startDownloads([...PACKS.engine, ...PACKS.starter.parts]);
  startSqliteEarly();
}
