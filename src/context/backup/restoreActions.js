import { countHoldings } from '../../data/learner/backupTables.js';
import { logError } from '../../platform/log.js';
import { writeValue } from '../../platform/storage';
import { notify } from '../host/notices.js';
import { launch } from '../launch/launchActions.js';
import { launchMoved } from '../launch/launchSlice.js';
import {
  backUpOnlyCurrentFile,
  openLearnerDatabase,
  readPlacesAtHand,
} from '../launch/learnerDatabase.js';
import { readPlaces, writePlaces } from '../launch/learnerPlaces.js';
import { recount } from '../review/recount.js';
import { sittingRestarted } from '../review/reviewSlice.js';
import { loadSettings } from '../settings/settingsActions.js';
import { TOPICS } from '../store/api.js';
import { saveChange } from '../store/saveChange.js';
import { backupMoved } from './backupSlice.js';
import { discardIfPossible } from './openBackup.js';

/**
 * @import { Place } from '../launch/learnerPlaces.js'
 * @import { Thunk } from '../store/store.js'
 */

/** Takes up the data that is now current, and leaves the screens where they are. @returns {Thunk} */
const reopen =
  () =>
  async (dispatch, _, { databases }) => {
    const before = databases.learner;
    databases.learner = await openLearnerDatabase(({ message }) =>
      dispatch(launchMoved({ phase: 'failed', problem: 'learnerDamaged', detail: message })),
    );
    await before.close();
    await backUpOnlyCurrentFile();
    await dispatch(loadSettings());
    dispatch(sittingRestarted(Date.now()));
    await dispatch(recount());
  };

/**
 * Its one write is the whole change. What was in use is kept, in place of what was kept before.
 * @param {Place} place
 * @returns {Thunk}
 */
const switchTo =
  ({ fileNumber, settingsKey }) =>
  async (dispatch, getState, { databases }) => {
    const places = await readPlaces();
    // A damaged file is only set aside: there is no going back to it.
    const isOpen = getState().launch.phase === 'ready';
    const replaced = isOpen
      ? { ...places.current, at: Date.now(), holdings: await countHoldings(databases.learner) }
      : places.replaced;
    await writePlaces({ current: { fileNumber, settingsKey }, replaced });

    dispatch(backupMoved({ step: 'idle' }));
    if (!isOpen) return dispatch(launch());
    await dispatch(reopen()).catch((error) => {
      logError('opening the restored file', error);
      return dispatch(launch());
    });
    if (places.replaced && places.replaced.fileNumber !== fileNumber) {
      await discardIfPossible(places.replaced);
    }
  };

/** Puts the backup on offer in place of the learner's data. */
export const restoreBackup = () =>
  saveChange(TOPICS, async (dispatch, getState) => {
    const { backup } = getState();
    if (backup.step !== 'asking') return;
    const { place, settings } = backup.offer;
    if (settings) await writeValue(place.settingsKey, JSON.stringify(settings));
    // A backup without settings leaves the present ones in use.
    const { settingsKey } = settings ? place : (await readPlaces()).current;
    await dispatch(switchTo({ ...place, settingsKey }));
    notify('The backup has been restored.');
  });

/** Swaps the data in use with what it replaced, so that this can be taken back too. */
export const bringBackReplaced = () =>
  saveChange(TOPICS, async (dispatch) => {
    const { replaced } = await readPlacesAtHand();
    if (!replaced) return;
    await dispatch(switchTo(replaced));
    notify('Your earlier data is back.');
  });
