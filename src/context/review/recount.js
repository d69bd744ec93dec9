import isEqual from 'lodash/isEqual.js';
import { dayOf } from '../../core/days.js';
import { waysInUse } from '../../core/review/ways.js';
import { openFurtherCards } from '../../data/learner/furtherCards.js';
import { logError } from '../../platform/log.js';
import { hasJapaneseVoice } from '../../platform/speech';
import { readQueue } from './readQueue.js';
import { queueRead, sittingRestarted } from './reviewSlice.js';

/** @import { Thunk } from '../store/store.js' */

/** After a break this long, due cards come first again, face down, and the last grade stands. */
const SITTING_BREAK_MS = 60 * 60_000;

/**
 * The queue for the sitting as it stands. It never rejects: it follows writes, and a failure here
 * must not pass for a failure of the write.
 * @param {Parameters<typeof readQueue>[2]} options
 * @returns {Thunk<import('./reviewSlice.js').Queue>}
 */
export const nextInQueue =
  (options) =>
  (_, getState, { databases }) => {
    const { settings, review } = getState();
    return readQueue(databases, settings.values, {
      ways: review.counts?.ways,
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
 * Resolves with the ways that are asked now. A further card cannot come on the day of its sibling's
 * grade, so making them once a day, and when a way is switched on, is soon enough.
 * @param {number} now
 * @returns {Thunk<import('../../core/review/ways.js').Way[]>}
 */
const openWays =
  (now) =>
  async (_, getState, { databases }) => {
    const {
      settings: { values },
      review: { counts },
    } = getState();
    const ways = waysInUse(values, values.asksListen && (await hasJapaneseVoice()));
    const isAsBefore =
      counts &&
      dayOf(counts.now) === dayOf(now) &&
      counts.newPerDay === values.newPerDay &&
      isEqual(counts.ways, ways);
    if (!isAsBefore) {
      await openFurtherCards(databases.learner, ways, values.newPerDay, now).catch((error) =>
        logError('making further cards', error),
      );
    }
    return ways;
  };

/**
 * For a thunk that already has its turn.
 * @returns {Thunk}
 */
export const recount = () => async (dispatch, getState) => {
  const now = Date.now();
  if (isSittingOver(getState().review, now)) dispatch(sittingRestarted(now));
  const ways = await dispatch(openWays(now));
  const { sittingDay, current, undone, isFresh } = getState().review;
  const frontId = sittingDay !== null && !isFresh ? current?.card.id : undefined;
  dispatch(queueRead(await dispatch(nextInQueue({ ways, frontId, owed: undone?.before }))));
};
