import { isDamage } from '../data/database.js';
import { NewerFormatError } from '../data/learner/migrations.js';
import { becomeSoleInstance } from '../platform/soleInstance';
import { openContentDatabase } from './contentDatabase.js';
import { launchMoved } from './launchSlice.js';
import { openLearnerDatabase, setLearnerFileAside } from './learnerDatabase.js';
import { notify } from './notices.js';
import { recount } from './reviewActions.js';
import { sittingEnded } from './reviewSlice.js';
import { saving } from './saving.js';
import { settingsRead } from './settingsSlice.js';
import { readSettings } from './storedSettings.js';
import { catchUpStreak } from './streakActions.js';

/**
 * @import { Problem } from './launchSlice.js'
 * @import { Thunk } from './store.js'
 */

/** @param {Problem} step @param {unknown} error */
function failure(step, error) {
  let problem = step;
  if (error instanceof NewerFormatError) problem = 'learnerNewer';
  else if (step === 'learner' && isDamage(error)) problem = 'learnerDamaged';
  return launchMoved({ phase: 'failed', problem, detail: /** @type {Error} */ (error).message });
}

/** @returns {Thunk} */
export const launch =
  () =>
  (dispatch, getState, { databases, inTurn }) =>
    inTurn(async () => {
      /** @type {Problem} */
      let step = 'storage';
      try {
        dispatch(launchMoved({ phase: 'opening' }));
        // First for the theme, and again in case another tab changed them while this one waited.
        dispatch(settingsRead(await readSettings()));
        await becomeSoleInstance(() => dispatch(launchMoved({ phase: 'openElsewhere' })));
        dispatch(settingsRead(await readSettings()));
        await Promise.allSettled(Object.values(databases).map((db) => db.close()));

        step = 'learner';
        databases.learner = await openLearnerDatabase((error) =>
          dispatch(failure('learner', error)),
        );
        await dispatch(catchUpStreak());

        step = 'content';
        const { db, info } = await openContentDatabase((progress) =>
          dispatch(launchMoved({ phase: 'copying', progress })),
        );
        databases.content = db;

        dispatch(sittingEnded());
        await dispatch(recount({ keepShownCard: false }));
        if (getState().launch.phase === 'failed') return;
        dispatch(launchMoved({ phase: 'ready', content: info }));
        if (getState().settings.source === 'unreadable') {
          notify('Your settings could not be read, so the defaults apply. Your cards are safe.');
        }
      } catch (error) {
        dispatch(failure(step, error));
      }
    });

/** @returns {Thunk} */
export const startWithEmptyDeck = () => async (dispatch) => {
  if (await dispatch(saving(setLearnerFileAside))) await dispatch(launch());
};

/**
 * For a return to the app, midnight, and the minutes until a missed card is back.
 * @returns {Thunk}
 */
export const catchUpWithClock =
  () =>
  (dispatch, _, { inTurn }) =>
    inTurn(async () => {
      // If the file cannot be read, the recount says so.
      await dispatch(catchUpStreak()).catch(() => {});
      await dispatch(recount({ keepShownCard: true }));
    });
