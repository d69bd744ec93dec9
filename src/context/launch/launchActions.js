import { dayOf } from '../../core/days.js';
import { isDamage, isStorageRefusal, messageOf } from '../../core/faults.js';
import { logError } from '../../platform/log.js';
import { inTurn } from '../store/inTurn.js';
import { NewerFormatError } from '../../data/learner/migrations.js';
import { becomeSoleInstance } from '../../platform/soleInstance';
import { prepareDatabases } from '../../platform/sqlite';
import { openContentDatabase } from './contentDatabase.js';
import { bringFullContent } from './downloadActions.js';
import { downloadMoved } from './downloadSlice.js';
import { launchMoved } from './launchSlice.js';
import { backUpOnlyCurrentFile, setLearnerFileAside } from './learnerDatabase.js';
import { openLearnerEvenIfFull } from './learnerWhenFull.js';
import { api } from '../store/api.js';
import { notify } from '../host/notices.js';
import { recount } from '../review/recount.js';
import { sittingRestarted } from '../review/reviewSlice.js';
import { saveChange } from '../store/saveChange.js';
import { loadSettings } from '../settings/settingsActions.js';
import { catchUpStudy } from '../review/streakActions.js';

/**
 * @import { Problem } from './launchSlice.js'
 * @import { Thunk } from '../store/store.js'
 */

/** @param {Problem} step @param {unknown} error */
function failure(step, error) {
  logError(`opening the ${step}`, error);
  let problem = step;
  if (error instanceof NewerFormatError) problem = 'learnerNewer';
  else if (step === 'learner' && isDamage(error)) problem = 'learnerDamaged';
  else if (step === 'learner' && !isStorageRefusal(error)) problem = 'learnerFault';
  return launchMoved({ phase: 'failed', problem, detail: messageOf(error) });
}

/** It can wait for a later try, and if the file cannot be read the recount says so. @returns {Thunk} */
const catchUpStudyIfPossible = () => (dispatch) =>
  dispatch(catchUpStudy()).catch((error) => logError('catching up with the clock', error));

/** @returns {Thunk} */
const openEverything = () =>
  inTurn(async (dispatch, getState, { databases }) => {
    /** @type {Problem} */
    let step = 'storage';
    try {
      dispatch(launchMoved({ phase: 'opening' }));
      // First for the theme, and again in case another tab changed them while this one waited.
      await Promise.all([
        dispatch(loadSettings()),
        becomeSoleInstance(() => dispatch(launchMoved({ phase: 'openElsewhere' }))),
      ]);
      await Promise.allSettled(Object.values(databases).map((db) => db.close()));
      await Promise.all([
        dispatch(loadSettings()),
        prepareDatabases((download) => {
          dispatch(downloadMoved(download));
          dispatch(launchMoved({ phase: 'downloading' }));
        }),
      ]);

      step = 'learner';
      const learner = await openLearnerEvenIfFull((error) => dispatch(failure('learner', error)));
      databases.learner = learner.db;
      await backUpOnlyCurrentFile();
      await dispatch(catchUpStudyIfPossible());

      step = 'content';
      const { db, info } = await openContentDatabase((progress) =>
        dispatch(launchMoved({ phase: 'copying', progress })),
      );
      databases.content = db;

      dispatch(sittingRestarted(Date.now()));
      dispatch(api.util.resetApiState());
      await dispatch(recount());
      if (getState().launch.phase === 'failed') return;
      dispatch(launchMoved({ phase: 'ready', content: info }));
      if (learner.isFull) {
        notify('Storage is full. You can look things up, but saving needs free space.');
      } else if (getState().settings.source === 'unreadable') {
        notify('Your settings could not be read, so the defaults apply. Your cards are safe.');
      }
    } catch (error) {
      dispatch(failure(step, error));
    }
  });

/** @returns {Thunk} */
export const launch = () => async (dispatch) => {
  await dispatch(openEverything());
  dispatch(bringFullContent());
};

/** @returns {Thunk} */
export const startWithEmptyDeck = () => async (dispatch) => {
  if (await dispatch(saveChange([], setLearnerFileAside))) await dispatch(launch());
};

/**
 * For a return to the app, midnight, and the minutes until a missed card is back.
 * @returns {Thunk}
 */
export const catchUpWithClock = () =>
  inTurn(async (dispatch, getState) => {
    const countedAt = getState().review.counts?.now;
    await dispatch(catchUpStudyIfPossible());
    await dispatch(recount());
    // Which cards are due changes with the day, and no write says so.
    if (countedAt && dayOf(countedAt) !== dayOf(Date.now())) {
      dispatch(api.util.invalidateTags(['cards']));
    }
  });
