import { writeBackup } from '../../data/learner/backupTables.js';
import { saveFile, seesSaveEnd } from '../../platform/files';
import { reportError } from '../host/errors.js';
import { notify } from '../host/notices.js';
import { changeSettings, loadSettings } from '../settings/settingsActions.js';
import { inTurn } from '../store/inTurn.js';
import { backupMoved, isFree, showProgress } from './backupSlice.js';

/** @import { Thunk } from '../store/store.js' */

/** In one turn, so that no grade falls between two tables. @param {number} savedAt */
const makeFile = (savedAt) =>
  inTurn(async (dispatch, getState, { databases }) => {
    if (getState().settings.source === 'unreadable') await dispatch(loadSettings());
    const { source, values } = getState().settings;
    // Otherwise memory holds only the defaults, which a restore would put in place of real ones.
    const settings = source === 'stored' ? { ...values, lastBackupAt: savedAt } : null;
    return writeBackup(databases.learner, { savedAt, settings }, (progress) =>
      dispatch(showProgress('saving', progress)),
    );
  });

/** Counts a backup as made. @param {number} savedAt @returns {Thunk} */
export const confirmBackup = (savedAt) => async (dispatch, getState) => {
  const { source } = getState().settings;
  notify(
    source === 'unreadable'
      ? 'Backup saved with your cards and progress only: your settings and streak could not be read.'
      : 'Backup saved. Keep a copy away from this device.',
  );
  // Stored settings would pass for an answer to Welcome.
  if (source === 'stored') await dispatch(changeSettings({ lastBackupAt: savedAt }));
  dispatch(backupMoved({ step: 'idle' }));
};

/** @returns {Thunk} */
export const saveBackup = () => async (dispatch, getState) => {
  if (!isFree(getState().backup)) return;
  dispatch(backupMoved({ step: 'saving', progress: 0 }));
  try {
    const savedAt = Date.now();
    const isSaved = await saveFile(await dispatch(makeFile(savedAt)));
    if (!isSaved) dispatch(backupMoved({ step: 'idle' }));
    else if (seesSaveEnd) await dispatch(confirmBackup(savedAt));
    // A download may have been cancelled, and only the learner knows.
    else dispatch(backupMoved({ step: 'downloaded', savedAt }));
  } catch (error) {
    reportError('save the backup', error);
    dispatch(backupMoved({ step: 'idle' }));
  }
};
