// A small script of its own, so that SQLite's worker starts while the app's script is still loading.
import { logError } from '../src/platform/log.js';
import { startFirstVisit } from './firstVisit.js';
import { startSqliteEarly } from './startSqliteEarly.js';

const loadApp = () => import('./app.js').catch((error) => logError('loading the app', error));
const controller = navigator.serviceWorker?.controller;

if (controller) startSqliteEarly();
if (controller === null) startFirstVisit(loadApp);
else loadApp();
