import { dayOf } from '../../core/days.js';
import { logError } from '../../platform/log.js';
import { readQueue } from './readQueue.js';
import { queueRead, sittingRestarted } from './reviewSlice.js';

/** @import { Thunk } from '../store/store.js' */

/** After a break this long, due cards come first again, face down, and the last grade stands. */
const SITTING_BREAK_MS = 60 * 60_000;

/**
 * The queue for the sitting as it stands. It never rejects: it follows writes, and a failure here
 * must not pass for a failure of the write.
 * @param {Partial<Parameters<typeof readQueue>[1]>} options
 * @returns {Thunk<import('./reviewSlice.js').Queue>}
 */
export const nextInQueue =
  (options) =>
  (_, getState, { databases }) => {
    const { settings, review } = getState();
    const { newPerDay } = settings.values;
    return readQueue(databases, {
      newPerDay,
      day: review.sittingDay ?? undefined,
      ...options,
    }).catch((error) => {
      logError('counting the cards', error);
      return { counts: null, current: null };
    });
  };

/** @param {import('./reviewSlice.js').ReviewState} review @param {number} now */
function isSittingOver({ activeAt, sittingDay, current, tally }, now) {
  const isIdle = current === null && tally.reviews === 0;
  const hasDayTurned = sittingDay !== null && sittingDay !== dayOf(now);
  return Math.abs(now - activeAt) > SITTING_BREAK_MS || (isIdle && hasDayTurned);
}

/**
 * For a thunk that already has its turn.
 * @returns {Thunk}
 */
export const recount = () => async (dispatch, getState) => {
  const now = Date.now();
  if (isSittingOver(getState().review, now)) dispatch(sittingRestarted(now));
  const { sittingDay, current, undone, isFresh } = getState().review;
  const frontId = sittingDay !== null && !isFresh ? current?.card.id : undefined;
  dispatch(queueRead(await dispatch(nextInQueue({ frontId, owed: undone?.before }))));
};
