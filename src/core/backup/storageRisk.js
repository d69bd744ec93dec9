import { dayOf, daysBetween } from '../days.js';

/** Safari may erase a site's storage after this long, too. */
const BACKUP_LASTS_DAYS = 7;

/**
 * One from the future is from a wrong clock, and must not keep the warning away for ever.
 * @param {number | null} lastBackupAt @param {number} now
 */
export const needsBackup = (lastBackupAt, now) =>
  lastBackupAt === null ||
  Math.abs(daysBetween(dayOf(lastBackupAt), dayOf(now))) >= BACKUP_LASTS_DAYS;
