// A small script of its own, so that SQLite's worker starts while the app's script is still loading.
import { logError } from '../src/platform/log.js';
import { startSqlite } from '../src/platform/sqliteCalls.web.js';

// On a first visit that script should have the line to itself. The launch reports any failure.
if (navigator.serviceWorker?.controller) {
  startSqlite().catch((error) => logError('starting SQLite', error));
}

import('./app.js');
