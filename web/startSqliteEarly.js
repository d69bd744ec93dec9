import { logError } from '../src/platform/log.js';
import { startSqlite } from '../src/platform/sqliteCalls.web.js';

/** Starts it ahead of the launch, which tries again after a failure and reports the cause. */
export const startSqliteEarly = () =>
  startSqlite().catch((error) => logError('starting SQLite', error));
