/* global PACKS */
// A small script of its own, so that the line and SQLite's worker are busy while the app's loads.
import { startDownloads } from '../src/platform/contentDownload.web.js';
import { logError } from '../src/platform/log.js';
import { startSqlite } from '../src/platform/sqliteCalls.web.js';

const isFirstVisit = navigator.serviceWorker?.controller === null;
if (isFirstVisit) startDownloads([...PACKS.engine, ...PACKS.starter.parts]);

// The launch tries again, and reports the cause.
startSqlite().catch((error) => logError('starting SQLite', error));

import('./app.js');
