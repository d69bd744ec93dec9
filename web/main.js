// A small script of its own, so that SQLite's worker starts while the app's script is still loading.
import { startSqliteEarly } from './startSqliteEarly.js';

// On a first visit the app's script should have the line to itself, and firstVisit.js follows it.
if (navigator.serviceWorker?.controller) startSqliteEarly();

import('./app.js');
