import { retryDownloads } from '../../platform/download';
import { logError } from '../../platform/log.js';
import { downloadFullContent } from '../../platform/sqlite';
import { recount } from '../review/recount.js';
import { api } from '../store/api.js';
import { inTurn } from '../store/inTurn.js';
import { openContentDatabase } from './contentDatabase.js';
import { downloadMoved } from './downloadSlice.js';
import { launchMoved } from './launchSlice.js';

/** @import { Thunk } from '../store/store.js' */

/** Whether a starter dictionary only stands in, or is all that this build has. */
export const canGetFullContent = downloadFullContent !== null;

/**
 * The starter stays open, so that a read which is under way ends on the dictionary that it began on.
 * @param {Awaited<ReturnType<typeof openContentDatabase>>} content
 */
const moveTo = ({ db, info }) =>
  inTurn(async (dispatch, getState, { databases }) => {
    if (getState().launch.phase !== 'ready') return;
    databases.content = db;
    dispatch(launchMoved({ phase: 'ready', content: info }));
    dispatch(api.util.invalidateTags(['content']));
    await dispatch(recount());
  });

/**
 * Downloads the full dictionary behind an app that runs on the starter, and moves to it.
 * @returns {Thunk}
 */
export const bringFullContent = () => async (dispatch, getState) => {
  const { launch, download } = getState();
  const isOnStarter = launch.phase === 'ready' && launch.content.kind === 'starter';
  if (!downloadFullContent || !isOnStarter || download.isUnderWay) return;

  dispatch(downloadMoved({ progress: 0, trouble: null, isUnderWay: true }));
  try {
    await downloadFullContent((state) => dispatch(downloadMoved(state)));
    await dispatch(moveTo(await openContentDatabase(() => {})));
  } catch (error) {
    logError('opening the full dictionary', error);
    dispatch(downloadMoved({ trouble: 'unreadable' }));
  }
  dispatch(downloadMoved({ isUnderWay: false }));
};

/** @returns {Thunk} */
export const retryDownload = () => (dispatch) => {
  retryDownloads();
  return dispatch(bringFullContent());
};
