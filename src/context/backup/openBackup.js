import { BackupError } from '../../core/backup/BackupError.js';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MB, readBackup } from '../../core/backup/backupFile.js';
import { countHoldings, fillFromBackup } from '../../data/learner/backupTables.js';
import { LEARNER_FORMAT } from '../../data/learner/migrations.js';
import { withChosenFile } from '../../platform/files';
import { logError } from '../../platform/log.js';
import { reportError } from '../host/errors.js';
import { clearNextPlace, discardFileAt, openFileAt } from '../launch/learnerDatabase.js';
import { readPlaces } from '../launch/learnerPlaces.js';
import { inTurn } from '../store/inTurn.js';
import { backupMoved, isFree, showProgress } from './backupSlice.js';

/** @import { Thunk } from '../store/store.js' */

/**
 * Reads a backup into a new file. The learner's own is not touched, and may even be damaged.
 * @param {Uint8Array | null} bytes @param {(progress: number) => void} onProgress
 * @returns {Promise<import('./backupSlice.js').Offer>}
 */
async function prepareOffer(bytes, onProgress) {
  if (!bytes) throw new BackupError('large', `the limit is ${MAX_BACKUP_MB} MB`);
  const backup = readBackup(bytes, LEARNER_FORMAT);
  const place = await clearNextPlace(await readPlaces());
  try {
    const db = await openFileAt(place);
    const holdings = await fillFromBackup(db, backup, onProgress)
      .then(() => countHoldings(db))
      .finally(db.close);
    const { savedAt, settings } = backup.header;
    return { savedAt, settings, holdings, place };
  } catch (error) {
    await discardFileAt(place);
    throw error;
  }
}

/** @param {import('../../platform/files.js').ChosenFile} file */
const readWhole = async ({ name, size, read }) => ({
  name,
  bytes: size > MAX_BACKUP_BYTES ? null : await read(0, size),
});

/** Has the learner choose a file, and checks all of it. @returns {Thunk} */
export const openBackup = () => async (dispatch, getState) => {
  /** @param {number} progress */
  const onProgress = (progress) => dispatch(showProgress('reading', progress));
  const file = await withChosenFile(readWhole).catch((error) =>
    reportError('open the file', error),
  );
  if (!file || !isFree(getState().backup)) return;
  onProgress(0);
  try {
    dispatch(backupMoved({ step: 'asking', offer: await prepareOffer(file.bytes, onProgress) }));
  } catch (error) {
    if (error instanceof BackupError) {
      logError('reading a backup', error);
      dispatch(backupMoved({ step: 'refused', fileName: file.name, reason: error.message }));
    } else {
      reportError('read the backup', error);
      dispatch(backupMoved({ step: 'idle' }));
    }
  }
};

/** Forgets a file that was refused or is not wanted. In turn, or it could delete one being restored. */
export const dismissBackup = () =>
  inTurn(async (dispatch, getState) => {
    const { backup } = getState();
    if (backup.step === 'asking') await discardIfPossible(backup.offer.place);
    else if (backup.step !== 'refused') return;
    dispatch(backupMoved({ step: 'idle' }));
  });

/** A file that stays only takes up room. @param {import('../launch/learnerPlaces.js').Place} place */
export const discardIfPossible = (place) =>
  discardFileAt(place).catch((error) => logError('deleting a learner file', error));
