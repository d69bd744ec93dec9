import { addDays, dayOf } from '../../core/days.js';
import { schedulerOf } from '../../core/review/scheduler.js';
import { restCard } from '../../data/learner/cards.js';
import { saveReview, undoReview } from '../../data/learner/reviews.js';
import { changeItems } from '../deck/deckActions.js';
import { inTurn } from '../store/inTurn.js';
import { saveChange } from '../store/saveChange.js';
import { nextInQueue, recount } from './recount.js';
import { cardGraded, gradeUndone, reviewLeft, reviewOpened, streakNoted } from './reviewSlice.js';
import { changeStreak, recordStudy } from './streakActions.js';

/** From here on the queue keeps to today's cards, even past midnight. */
export const openReview = () =>
  inTurn(async (dispatch) => {
    await dispatch(leaveReview());
    dispatch(reviewOpened(Date.now()));
  });

export const leaveReview = () =>
  inTurn(async (dispatch, getState) => {
    dispatch(reviewLeft());
    if (getState().review.counts?.day !== dayOf(Date.now())) await dispatch(recount());
  });

/**
 * @param {import('../../core/review/schedule.js').Grade} grade
 * @param {{ turn: number, cardId: number }} shown What was on screen: a second tap on it is ignored.
 */
export const gradeCard = (grade, shown) =>
  saveChange(['cards', 'reviews'], async (dispatch, getState, { databases }) => {
    const { turn, current, undone } = getState().review;
    if (turn !== shown.turn || current?.card.id !== shown.cardId) return;
    const now = Date.now();
    const scheduler = schedulerOf(getState().settings.values);
    const review = await saveReview(databases.learner, current.card, grade, now, scheduler);
    // A grade that is only corrected still counts for its own day.
    if (undone) await dispatch(recordStudy(undone.at));
    // The next card does not wait for the streak, which a launch can make good from the logs.
    dispatch(cardGraded({ queue: await dispatch(nextInQueue({})), review }));
    dispatch(streakNoted(await dispatch(recordStudy(now))));
  });

export const undoGrade = () =>
  saveChange(['cards', 'reviews'], async (dispatch, getState, { databases }) => {
    const { lastGrade: review, streakBefore } = getState().review;
    if (!review || !streakBefore) return;
    await undoReview(databases.learner, review);
    // After midnight the day could not be earned again.
    if (review.day === dayOf(Date.now())) await dispatch(changeStreak(() => streakBefore));
    const queue = await dispatch(nextInQueue({ owed: review.before }));
    dispatch(gradeUndone({ queue, undone: review }));
  });

export const REST_DAYS = 7;

/** Puts off a card that keeps being forgotten, with no grade. @param {import('../../core/review/card.js').Card} card */
export const giveRest = ({ id, deckId }) =>
  changeItems([deckId], (learner) => restCard(learner, id, addDays(Date.now(), REST_DAYS)));
