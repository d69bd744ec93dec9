import { finishReport } from '../../core/lessons/finishReport.js';
import { notInDeck } from '../../data/learner/items.js';
import { saveFinishedLesson, saveLessonPosition } from '../../data/learner/progress.js';
import { countNewCards, countQueue } from '../../data/learner/queue.js';
import { recount } from '../review/recount.js';
import { undoWithdrawn } from '../review/reviewSlice.js';
import { recordStudy } from '../review/streakActions.js';
import { saveChange } from '../store/saveChange.js';
import { readCourseProgress } from './lessonStatus.js';

/** @param {string} lessonId @param {import('../store/store.js').AppState} state */
const visitTo = (lessonId, { settings }) => ({
  lessonId,
  target: settings.values.targetLevel,
  now: Date.now(),
});

/** @param {string} lessonId @param {number} position */
export const moveInLesson = (lessonId, position) =>
  saveChange(['lessons'], (_, getState, { databases }) =>
    saveLessonPosition(databases.learner, visitTo(lessonId, getState()), position),
  );

/**
 * Resolves with a report for the learner. Only the first finish adds cards, so that one which was
 * removed since stays removed.
 * @param {Pick<import('../../core/lessons/lesson.js').Lesson, 'id' | 'type'>} lesson
 * @param {import('../../core/review/card.js').NewCard[]} cards
 */
export const finishLesson = ({ id, type }, cards) =>
  saveChange(['lessons', 'cards'], async (dispatch, getState, { databases: { learner } }) => {
    const visit = visitTo(id, getState());
    const wasFinished = (await readCourseProgress(learner)).get(id)?.isFinished;
    const earned = wasFinished ? [] : cards;
    const added = await notInDeck(learner, earned);
    await saveFinishedLesson(learner, visit, earned);
    // Undoing an earlier grade would now take back a day of streak that the lesson has earned.
    dispatch(undoWithdrawn());
    await dispatch(recordStudy(visit.now));
    await dispatch(recount());

    const counts = await countQueue(learner, visit.now, getState().settings.values.newPerDay);
    const newCards = await countNewCards(learner);
    return { report: finishReport(type, { ...counts, added: added.length, newCards }) };
  });
